import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateTimeField } from '@/components/ui/date-time-field';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { RateField } from '@/components/work/rate-field';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCorrectTimes, useUpdateWorkOrder, useWorkOrder } from '@/hooks/work/use-work-orders';
import type { WorkOrder } from '@/lib/work/queries';
import { rateText } from '@/lib/work/rates';

const correctionSchema = z.object({
  started_at: z.string(),
  completed_at: z.string(),
  reason: z.string().trim().max(500, 'max_length'),
  rate_per_hour: rateText,
});

export function TimeCorrectionScreen({ route }: StaticScreenProps<{ workOrderId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('work.correctTimes')}
      query={useWorkOrder(route.params.workOrderId)}
      skeleton={<FormSkeleton />}
    >
      {({ workOrder }) => <CorrectionForm workOrder={workOrder} />}
    </QueryScreen>
  );
}

function CorrectionForm({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correctTimes = useCorrectTimes(workOrder.id);
  const updateWorkOrder = useUpdateWorkOrder(workOrder.id);
  const [initialValues] = useState({
    started_at: workOrder.started_at ?? workOrder.due_at,
    completed_at: workOrder.completed_at ?? workOrder.due_at,
    reason: '',
    rate_per_hour: workOrder.rate_per_hour ?? '',
  });
  const form = useValidatedForm({
    schema: correctionSchema,
    defaultValues: initialValues,
    onSubmit: async ({ rate_per_hour, ...times }) => {
      const hasNewTimes =
        times.started_at !== initialValues.started_at || times.completed_at !== initialValues.completed_at;
      await updateWorkOrder.mutateAsync({ rate_per_hour });
      if (hasNewTimes) await correctTimes.mutateAsync(times);
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t('work.correctTimes')}
      subtitle={workOrder.reference}
      form={form}
      submitLabel={t('common.save')}
    >
      <DateTimeField label={t('work.started')} {...form.getFieldProps('started_at')} />
      <DateTimeField label={t('work.completed')} {...form.getFieldProps('completed_at')} />
      <TextField label={t('work.reason')} hint={t('work.correctionHint')} {...form.getFieldProps('reason')} />
      <RateField {...form.getFieldProps('rate_per_hour')} />
    </FormScreen>
  );
}
