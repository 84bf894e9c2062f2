import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAcknowledgeEvent } from '@/hooks/alarms/use-alarm-events';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { showToast } from '@/lib/toast';

type AcknowledgeButtonProps = { eventId: string; isCompact?: boolean; className?: string };

export function AcknowledgeButton({ eventId, ...buttonProps }: AcknowledgeButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useAcknowledgeEvent();

  const acknowledgeEvent = () => {
    if (isOffline) showToast({ title: t('alarms.acknowledgeOffline'), isError: true });
    else mutate(eventId);
  };

  return (
    <Button
      {...buttonProps}
      variant={isOffline ? 'secondary' : 'primary'}
      icon={isOffline ? 'offline' : 'check'}
      label={t('alarms.acknowledge')}
      isLoading={isPending}
      onPress={acknowledgeEvent}
    />
  );
}
