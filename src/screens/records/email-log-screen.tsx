import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryCard } from '@/components/records/delivery-card';
import { EditAddressesButton } from '@/components/records/edit-addresses-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useEmailDeliveries } from '@/hooks/records/use-email-deliveries';

export function EmailLogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<'all' | 'failed'>('all');
  const options = [
    { value: 'all', label: t('records.all') },
    { value: 'failed', label: t('records.states.failed') },
  ] as const;

  return (
    <Screen
      title={t('records.logTitle')}
      actions={<EditAddressesButton />}
      toolbar={<SegmentedControl options={options} value={filter} onChange={setFilter} />}
    >
      <ItemList
        query={useEmailDeliveries(filter === 'failed' ? { state: 'failed' } : {})}
        renderItem={(delivery) => (
          <DeliveryCard
            delivery={delivery}
            onPress={() => navigation.navigate('Records', { workOrderId: delivery.work_order_id })}
          />
        )}
        emptyState={
          filter === 'failed' ? (
            <EmptyState
              icon="checkCircle"
              title={t('records.noFailuresTitle')}
              body={t('records.noFailuresBody')}
            />
          ) : (
            <EmptyState icon="mail" title={t('records.emptyTitle')} body={t('records.emptyBody')} />
          )
        }
      />
    </Screen>
  );
}
