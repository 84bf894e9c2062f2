import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheetButton } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCancelWorkOrder } from '@/hooks/work/use-work-orders';
import { getErrorMessage } from '@/lib/api/errors';
import { isBillable, isOpen } from '@/lib/work/due-groups';
import type { WorkOrder } from '@/lib/work/queries';

/** What a manager can do to a work order, apart from its main action. */
export function WorkOrderMenu({ workOrder }: { workOrder: WorkOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCancelling, setIsCancelling] = useState(false);
  const params = { workOrderId: workOrder.id };
  const isEditable = isOpen(workOrder) || workOrder.state === 'draft';

  return (
    <>
      <ActionSheetButton
        title={workOrder.reference}
        actions={[
          isEditable && {
            icon: 'edit',
            label: t('work.editOrReassign'),
            onPress: () => navigation.navigate('WorkOrderEditor', params),
          },
          isBillable(workOrder) &&
            !workOrder.invoiced_at && {
              icon: 'clock',
              label: t('work.correctTimes'),
              onPress: () => navigation.navigate('TimeCorrection', params),
            },
          isBillable(workOrder) && {
            icon: 'mail',
            label: t('work.deliveries'),
            onPress: () => navigation.navigate('Records', params),
          },
          isEditable && {
            icon: 'close',
            label: t('work.cancelWorkOrder'),
            isDestructive: true,
            onPress: () => setIsCancelling(true),
          },
        ]}
      />
      <Sheet isOpen={isCancelling} onClose={() => setIsCancelling(false)} title={t('work.cancelWorkOrder')}>
        <CancellationForm workOrderId={workOrder.id} onCancelled={() => setIsCancelling(false)} />
      </Sheet>
    </>
  );
}

function CancellationForm({ workOrderId, onCancelled }: { workOrderId: string; onCancelled: () => void }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const cancelWorkOrder = useCancelWorkOrder(workOrderId);

  return (
    <>
      <Text color="muted">{t('work.cancelBody')}</Text>
      <TextField label={t('work.reason')} maxLength={500} value={reason} onChange={setReason} />
      {cancelWorkOrder.error && <Notice tone="error" text={getErrorMessage(cancelWorkOrder.error)} />}
      <Button
        variant="destructive"
        label={t('work.cancelWorkOrder')}
        isLoading={cancelWorkOrder.isPending}
        onPress={() => cancelWorkOrder.mutate({ reason }, { onSuccess: onCancelled })}
      />
    </>
  );
}
