import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ProcedureField } from '@/components/procedures/procedure-field';
import { DeviceField } from '@/components/tags/device-field';
import { PeopleField } from '@/components/team/people-field';
import { DateTimeField } from '@/components/ui/date-time-field';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { FormSkeleton } from '@/components/ui/skeleton';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import { PriorityField } from '@/components/work/priority-field';
import { RateField } from '@/components/work/rate-field';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCreateWorkOrder, useUpdateWorkOrder, useWorkOrder } from '@/hooks/work/use-work-orders';
import { getChangedValues } from '@/lib/form-changes';
import { enqueueCard } from '@/lib/messages/sending';
import type { WorkOrder } from '@/lib/work/queries';
import { rateText } from '@/lib/work/rates';

const END_OF_DAY_SHIFT = { hours: 16, minutes: 0, seconds: 0, milliseconds: 0 };

const workOrderSchema = z
  .object({
    procedure_id: z.string().nullable().pipe(z.string('required')),
    assignee_ids: z.array(z.string()),
    due_at: z.string(),
    priority: z.number(),
    device_id: z.string().nullable(),
    rate_per_hour: rateText,
    description: z.string().trim().max(2000, 'max_length'),
    is_draft: z.boolean(),
  })
  .refine((values) => values.is_draft || values.assignee_ids.length > 0, {
    path: ['assignee_ids'],
    error: 'assignee_required',
  });

/** Without `workOrderId`, the other parameters prefill a new order. */
type EditorParams = {
  workOrderId?: string;
  procedureId?: string;
  deviceId?: string;
  alarmEventId?: string;
  priority?: number;
  description?: string;
  /** The conversation that the order came from, which receives its card. */
  conversationId?: string;
};

export function WorkOrderEditorScreen({ route }: StaticScreenProps<EditorParams>): ReactNode {
  const workOrderId = route.params?.workOrderId;
  return workOrderId ? <ExistingOrderEditor id={workOrderId} /> : <WorkOrderForm params={route.params} />;
}

function ExistingOrderEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('work.editWorkOrder')} query={useWorkOrder(id)} skeleton={<FormSkeleton />}>
      {({ workOrder }) => <WorkOrderForm workOrder={workOrder} />}
    </QueryScreen>
  );
}

function getInitialValues(workOrder?: WorkOrder, params?: EditorParams): z.input<typeof workOrderSchema> {
  return {
    procedure_id: workOrder?.procedure_id ?? params?.procedureId ?? null,
    assignee_ids: workOrder?.assignee_ids ?? [],
    due_at: workOrder?.due_at ?? set(addDays(Date.now(), 1), END_OF_DAY_SHIFT).toISOString(),
    priority: workOrder?.priority ?? params?.priority ?? 3,
    device_id: workOrder?.device_id ?? params?.deviceId ?? null,
    rate_per_hour: workOrder?.rate_per_hour ?? '',
    description: workOrder?.description ?? params?.description ?? '',
    is_draft: workOrder?.state === 'draft',
  };
}

function WorkOrderForm({ workOrder, params }: { workOrder?: WorkOrder; params?: EditorParams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useNewId();
  const [initialValues] = useState(() => getInitialValues(workOrder, params));
  const createWorkOrder = useCreateWorkOrder();
  const updateWorkOrder = useUpdateWorkOrder(workOrder?.id ?? newId);
  const form = useValidatedForm({
    schema: workOrderSchema,
    defaultValues: initialValues,
    onSubmit: async (values) => {
      if (!workOrder) {
        const { title } = await createWorkOrder.mutateAsync({
          id: newId,
          alarm_event_id: params?.alarmEventId,
          ...values,
        });
        if (params?.conversationId)
          await enqueueCard(params.conversationId, { kind: 'work_order', id: newId, title });
        return navigation.dispatch(StackActions.replace('WorkOrder', { workOrderId: newId }));
      }
      await updateWorkOrder.mutateAsync(getChangedValues(values, initialValues));
      navigation.goBack();
    },
  });
  const createLabel = t(form.values.is_draft ? 'work.saveDraft' : 'work.assign');

  return (
    <FormScreen
      title={t(workOrder ? 'work.editWorkOrder' : 'work.newWorkOrder')}
      subtitle={workOrder && `${workOrder.reference} · ${workOrder.title}`}
      form={form}
      submitLabel={workOrder ? t('common.save') : createLabel}
    >
      {(!workOrder || workOrder.state === 'draft') && (
        <ProcedureField label={t('work.procedure')} {...form.getFieldProps('procedure_id')} />
      )}
      <PeopleField label={t('work.assignees')} {...form.getFieldProps('assignee_ids')} />
      <DateTimeField label={t('work.due')} {...form.getFieldProps('due_at')} />
      <PriorityField {...form.getFieldProps('priority')} />
      <DeviceField label={t('work.device')} {...form.getFieldProps('device_id')} />
      <RateField {...form.getFieldProps('rate_per_hour')} />
      <TextField kind="multiline" label={t('work.description')} {...form.getFieldProps('description')} />
      {!workOrder && (
        <SwitchField
          label={t('work.isDraft')}
          hint={t('work.isDraftHint')}
          {...form.getFieldProps('is_draft')}
        />
      )}
    </FormScreen>
  );
}
