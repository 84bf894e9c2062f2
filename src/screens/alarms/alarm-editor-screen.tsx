import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AlarmReplay } from '@/components/alarms/alarm-replay';
import { AlarmRuleFields } from '@/components/alarms/alarm-rule-fields';
import { EscalationFields } from '@/components/alarms/escalation-fields';
import { PRIORITIES, PriorityBadge } from '@/components/alarms/priority-badge';
import { TagField } from '@/components/tags/tag-field';
import { GroupsField, PeopleField } from '@/components/team/people-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { SelectField } from '@/components/ui/select-field';
import { FormSkeleton } from '@/components/ui/skeleton';
import { SwitchField } from '@/components/ui/switch-field';
import { TextField } from '@/components/ui/text-field';
import { RESPONDER_ROLES } from '@/constants/roles';
import { useAlarm, useDeleteAlarm, useSaveAlarm } from '@/hooks/alarms/use-alarms';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useNewId } from '@/hooks/use-new-id';
import { useValidatedForm } from '@/hooks/use-validated-form';
import type { Schemas } from '@/lib/api/types';
import { decimalText, requiredText } from '@/lib/form-schemas';

const MAX_ON_DELAY_SECONDS = 86_400;

const ruleSchema = z.object({
  tag_id: z.string().nullable().pipe(z.string('required')),
  condition: z.enum(['gt', 'lt', 'eq', 'bad_quality']),
  threshold: decimalText,
  deadband: decimalText.pipe(z.number().min(0, 'deadband_negative')),
  on_delay_seconds: decimalText.pipe(
    z.int('on_delay_invalid').min(0, 'on_delay_invalid').max(MAX_ON_DELAY_SECONDS, 'on_delay_invalid'),
  ),
});

const alarmSchema = ruleSchema.extend({
  name: requiredText,
  priority: z.number(),
  corrective_action: z.string(),
  escalation_group_id: z.string().nullable(),
  escalation_delay_minutes: z.number(),
  recipient_ids: z.array(z.string()),
  group_ids: z.array(z.string()),
  enabled: z.boolean(),
});

export function AlarmEditorScreen({
  route,
}: StaticScreenProps<{ alarmId?: string; tagId?: string }>): ReactNode {
  const { t } = useTranslation();
  const title = t(route.params?.alarmId ? 'alarms.editAlarm' : 'alarms.newAlarm');
  return (
    <QueryScreen title={title} query={useAlarm(route.params?.alarmId)} skeleton={<FormSkeleton />}>
      {(alarm) => <AlarmForm title={title} alarm={alarm} tagId={route.params?.tagId} />}
    </QueryScreen>
  );
}

function AlarmForm({
  title,
  alarm,
  tagId,
}: {
  title: string;
  alarm: Schemas['Alarm'] | null;
  tagId?: string;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const newId = useNewId();
  const saveAlarm = useSaveAlarm(alarm?.id);
  const deleteAlarm = useDeleteAlarm();
  const form = useValidatedForm({
    schema: alarmSchema,
    defaultValues: {
      name: alarm?.name ?? '',
      tag_id: alarm?.tag_id ?? tagId ?? null,
      condition: alarm?.condition ?? 'gt',
      threshold: String(alarm?.threshold ?? ''),
      deadband: String(alarm?.deadband ?? 0),
      on_delay_seconds: String(alarm?.on_delay_seconds ?? 0),
      priority: alarm?.priority ?? 2,
      corrective_action: alarm?.corrective_action ?? '',
      escalation_group_id: alarm?.escalation_group_id ?? null,
      escalation_delay_minutes: alarm?.escalation_delay_minutes ?? 15,
      recipient_ids: alarm?.recipient_ids ?? [user.id],
      group_ids: alarm?.group_ids ?? [],
      enabled: alarm?.enabled ?? true,
    },
    onSubmit: async (values) => {
      await saveAlarm.mutateAsync({ id: newId, ...values });
      navigation.goBack();
    },
  });
  const priorityOptions = PRIORITIES.map((priority) => ({
    value: priority as number,
    label: t(`alarms.priorities.${priority}`),
    description: t(priority <= 2 ? 'alarms.notifiesAtOnce' : 'alarms.notifiesLater'),
    leading: <PriorityBadge priority={priority} size={28} />,
  }));
  const { data: rule } = ruleSchema.safeParse(form.values);
  const hasRecipients = form.values.recipient_ids.length + form.values.group_ids.length > 0;

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('alarms.saveAlarm')}
      isDeleting={deleteAlarm.isPending}
      actions={
        alarm && (
          <DeleteButton
            id={alarm.id}
            name={alarm.name}
            consequence={t('alarms.deleteBody')}
            mutation={deleteAlarm}
          />
        )
      }
    >
      <TextField
        label={t('common.name')}
        placeholder={t('alarms.namePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <TagField label={t('tags.tag')} {...form.getFieldProps('tag_id')} />
      <AlarmRuleFields
        tagId={form.values.tag_id}
        isNewTag={form.values.tag_id !== alarm?.tag_id}
        condition={form.getFieldProps('condition')}
        threshold={form.getFieldProps('threshold')}
        deadband={form.getFieldProps('deadband')}
      />
      <TextField
        kind="integer"
        label={t('alarms.onDelay')}
        hint={t('alarms.onDelayHint')}
        suffix={t('alarms.seconds')}
        {...form.getFieldProps('on_delay_seconds')}
      />
      {rule && <AlarmReplay key={rule.tag_id} {...rule} />}
      <Section title={t('alarms.sections.response')} />
      <SelectField
        label={t('alarms.priority')}
        options={priorityOptions}
        {...form.getFieldProps('priority')}
      />
      <PeopleField
        label={t('alarms.notifyPeople')}
        roles={RESPONDER_ROLES}
        {...form.getFieldProps('recipient_ids')}
      />
      <GroupsField label={t('alarms.notifyGroups')} {...form.getFieldProps('group_ids')} />
      {!hasRecipients && <Notice tone="warning" icon="bellOff" text={t('alarms.noRecipients')} />}
      <EscalationFields
        group={form.getFieldProps('escalation_group_id')}
        delay={form.getFieldProps('escalation_delay_minutes')}
      />
      <TextField
        kind="multiline"
        label={t('alarms.correctiveAction')}
        hint={t('alarms.correctiveActionHint')}
        placeholder={t('alarms.correctiveActionPlaceholder')}
        {...form.getFieldProps('corrective_action')}
      />
      <SwitchField
        label={t('alarms.enabled')}
        hint={t('alarms.enabledHint')}
        {...form.getFieldProps('enabled')}
      />
    </FormScreen>
  );
}
