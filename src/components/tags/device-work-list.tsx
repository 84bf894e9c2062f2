import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { WorkOrderCard } from '@/components/work/work-order-card';
import { useWorkOrders } from '@/hooks/work/use-work-orders';

export function DeviceWorkList({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useWorkOrders({ device_id: deviceId })}
      renderItem={(workOrder) => <WorkOrderCard workOrder={workOrder} />}
      emptyState={<EmptyState icon="work" title={t('tags.noWorkTitle')} body={t('tags.noWorkBody')} />}
    />
  );
}
