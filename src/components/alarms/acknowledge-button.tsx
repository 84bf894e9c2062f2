import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useAcknowledgeEvents } from '@/hooks/alarms/use-alarm-events';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import type { FieldProps } from '@/hooks/use-validated-form';
import { showToast } from '@/lib/toast';

const MAX_NOTE_LENGTH = 1000;

type AcknowledgeButtonProps = {
  eventIds: string[];
  note?: string;
  label?: string;
  isCompact?: boolean;
  className?: string;
  onAcknowledged?: () => void;
};

export function AcknowledgeButton({
  eventIds,
  note = '',
  label,
  onAcknowledged,
  ...buttonProps
}: AcknowledgeButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate, isPending } = useAcknowledgeEvents();

  const acknowledgeEvents = () => {
    if (isOffline) showToast({ title: t('alarms.acknowledgeOffline'), isError: true });
    else mutate({ event_ids: eventIds, note }, { onSuccess: onAcknowledged });
  };

  return (
    <Button
      {...buttonProps}
      variant={isOffline ? 'secondary' : 'primary'}
      icon={isOffline ? 'offline' : 'check'}
      label={label ?? t('alarms.acknowledge')}
      isLoading={isPending}
      isDisabled={eventIds.length === 0}
      onPress={acknowledgeEvents}
    />
  );
}

export function NoteField(props: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('alarms.note')}
      placeholder={t('alarms.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      {...props}
    />
  );
}
