import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '@/components/ui/action-tile';

type WorkOrderTileProps = { deviceId?: string; alarmEventId?: string; priority?: number };

/** Opens a new work order with these fields filled in. */
export function WorkOrderTile(params: WorkOrderTileProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="wrench"
      label={t('tags.newWorkOrder')}
      onPress={() => navigation.navigate('WorkOrderEditor', params)}
    />
  );
}
