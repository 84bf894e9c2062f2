import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeliveryCard } from '@/components/records/delivery-card';
import { EditAddressesButton } from '@/components/records/edit-addresses-button';
import { RecordFiles } from '@/components/records/record-files';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { QueryScreen } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { useEmailDeliveries, useSendRecords } from '@/hooks/records/use-email-deliveries';
import { useWorkOrder } from '@/hooks/work/use-work-orders';

export function RecordsScreen({ route }: StaticScreenProps<{ workOrderId: string }>): ReactNode {
  const { t } = useTranslation();
  const { workOrderId } = route.params;
  const deliveries = useEmailDeliveries({ work_order_id: workOrderId });
  const sendRecords = useSendRecords();

  return (
    <QueryScreen title={t('records.title')} query={useWorkOrder(workOrderId)}>
      {({ workOrder }) => (
        <Screen
          title={t('records.title')}
          subtitle={`${workOrder.reference} · ${workOrder.title}`}
          actions={<EditAddressesButton />}
          footer={
            <Button
              className="flex-1"
              icon="mail"
              label={t(deliveries.data?.length ? 'records.resend' : 'records.send')}
              isLoading={sendRecords.isPending}
              onPress={() => sendRecords.mutate(workOrderId)}
            />
          }
        >
          <ItemList
            query={deliveries}
            header={
              <View className="gap-3">
                <Section title={t('records.files')}>
                  <RecordFiles workOrderId={workOrderId} reference={workOrder.reference} />
                </Section>
                <Section title={t('records.emails')} />
              </View>
            }
            renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
            emptyState={
              <EmptyState icon="mail" title={t('records.notSentTitle')} body={t('records.notSentBody')} />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
