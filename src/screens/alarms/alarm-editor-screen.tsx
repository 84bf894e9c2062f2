import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AlarmRuleFields } from '@/components/alarms/alarm-rule-fields';
import { PRIORITIES, PriorityBadge } from '@/components/alarms/priority-badge';
import { TagField } from '@/components/tags/tag-field';
import { GroupsField, PeopleField } from '@/components/team/people-field';
import { DeleteButton } from '@/components/ui/delete-button';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { QueryScreen } from '@/components/ui/query-state';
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

const alarmSchema = z.object({
  name: requiredText,
  tag_id: z.string().nullable().pipe(z.string('required')),
  condition: z.enum(['gt', 'lt', 'eq', 'bad_quality']),
  threshold: decimalText,
  deadband: decimalText.pipe(z.number().min(0, 'deadband_negative')),
  priority: z.number(),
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
      priority: alarm?.priority ?? 2,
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
        condition={form.getFieldProps('condition')}
        threshold={form.getFieldProps('threshold')}
        deadband={form.getFieldProps('deadband')}
      />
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
      <SwitchField
        label={t('alarms.enabled')}
        hint={t('alarms.enabledHint')}
        {...form.getFieldProps('enabled')}
      />
    </FormScreen>
  );
}
