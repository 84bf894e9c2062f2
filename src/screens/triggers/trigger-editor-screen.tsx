import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcedureField } from '@/components/procedures/procedure-field';
import { DeviceField } from '@/components/tags/device-field';
import { PeopleField } from '@/components/team/people-field';
import { ConditionFields } from '@/components/triggers/condition-fields';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { QueryScreen } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { FormSkeleton } from '@/components/ui/skeleton';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import { PriorityField } from '@/components/work/priority-field';
import { RateField } from '@/components/work/rate-field';
import {
  useCreateTrigger,
  useDeleteTrigger,
  useTrigger,
  useUpdateTrigger,
} from '@/hooks/triggers/use-triggers';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { getChangedValues } from '@/lib/form-changes';
import { getTriggerValues, TRIGGER_KINDS, triggerSchema } from '@/lib/triggers/form';
import type { Trigger } from '@/lib/triggers/ordering';

export function TriggerEditorScreen({
  route,
}: StaticScreenProps<{ triggerId?: string; alarmId?: string }>): ReactNode {
  const { t } = useTranslation();
  const title = t(route.params?.triggerId ? 'triggers.editTrigger' : 'triggers.newTrigger');
  return (
    <QueryScreen title={title} query={useTrigger(route.params?.triggerId)} skeleton={<FormSkeleton />}>
      {(trigger) => <TriggerForm title={title} trigger={trigger} alarmId={route.params?.alarmId} />}
    </QueryScreen>
  );
}

type TriggerFormProps = { title: string; trigger: Trigger | null; alarmId?: string };

function TriggerForm({ title, trigger, alarmId }: TriggerFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const newId = useNewId();
  const [initialValues] = useState(() => getTriggerValues(trigger, alarmId));
  const createTrigger = useCreateTrigger();
  const updateTrigger = useUpdateTrigger(trigger?.id ?? newId);
  const deleteTrigger = useDeleteTrigger();
  const form = useValidatedForm({
    schema: triggerSchema,
    defaultValues: initialValues,
    onSubmit: async (values) => {
      if (trigger) await updateTrigger.mutateAsync(getChangedValues(values, initialValues));
      else await createTrigger.mutateAsync({ id: newId, ...values });
      navigation.goBack();
    },
  });
  const { kind } = form.values;

  const changeKind = (newKind: Trigger['kind']) => {
    form.getFieldProps('interval_unit').onChange(newKind === 'meter' ? 'run_hours' : 'weeks');
    form.getFieldProps('kind').onChange(newKind);
  };

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('triggers.saveTrigger')}
      isDeleting={deleteTrigger.isPending}
      actions={
        trigger && (
          <DeleteButton
            id={trigger.id}
            name={trigger.procedure_title}
            consequence={t('triggers.deleteBody')}
            mutation={deleteTrigger}
          />
        )
      }
    >
      {!trigger && (
        <SegmentedControl
          options={TRIGGER_KINDS.map((value) => ({ value, label: t(`triggers.kinds.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      <ConditionFields form={form} />
      <Section title={t('work.workOrder')} />
      <ProcedureField label={t('work.procedure')} {...form.getFieldProps('procedure_id')} />
      <PeopleField label={t('work.assignees')} {...form.getFieldProps('assignee_ids')} />
      {kind === 'calendar' && <DeviceField label={t('work.device')} {...form.getFieldProps('device_id')} />}
      {kind !== 'alarm' && <PriorityField {...form.getFieldProps('priority')} />}
      <TextField
        kind="integer"
        label={t('triggers.dueAfter')}
        suffix={t('triggers.hours')}
        {...form.getFieldProps('due_after_hours')}
      />
      <RateField {...form.getFieldProps('rate_per_hour')} />
      <SwitchField
        label={t('triggers.enabled')}
        hint={t('triggers.enabledHint')}
        {...form.getFieldProps('enabled')}
      />
    </FormScreen>
  );
}
