import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/sheet';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import type { OwnPosition } from '@/stores/position-store';

import { PositionSharingSwitch } from './position-sharing-switch';

export function OwnPositionSheet({
  position,
  onClose,
}: {
  position: OwnPosition;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const duration = useDateFormat().formatDuration(useCurrentTime() - position.recordedAt);
  return (
    <Sheet
      isOpen
      isModal={false}
      title={t('map.position.title')}
      subtitle={t('map.ago', { duration })}
      onClose={onClose}
    >
      <PositionSharingSwitch />
    </Sheet>
  );
}
