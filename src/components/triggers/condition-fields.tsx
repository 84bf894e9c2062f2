import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TagField } from '@/components/tags/tag-field';
import { DateTimeField } from '@/components/ui/date-time-field';
import type { FieldLabels } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker-field';
import { SearchOptions } from '@/components/ui/search-options';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { useAlarm, useAlarms } from '@/hooks/alarms/use-alarms';
import type { FieldProps, ValidatedForm } from '@/hooks/use-validated-form';
import { describeTag } from '@/lib/tag-values';
import { CALENDAR_UNITS, METER_UNITS, type TriggerValues } from '@/lib/triggers/form';

/** The fields that say when a trigger of the form's kind creates an order. */
export function ConditionFields({ form }: { form: ValidatedForm<TriggerValues> }): ReactNode {
  const { t } = useTranslation();
  const { kind, interval_unit } = form.values;

  if (kind === 'alarm') {
    return (
      <AlarmField
        label={t('alarms.alarm')}
        hint={t('triggers.alarmHint')}
        {...form.getFieldProps('alarm_id')}
      />
    );
  }
  const units: readonly TriggerValues['interval_unit'][] = kind === 'meter' ? METER_UNITS : CALENDAR_UNITS;
  return (
    <>
      <TextField kind="integer" label={t('triggers.interval')} {...form.getFieldProps('interval')} />
      <SegmentedControl
        options={units.map((value) => ({ value, label: t(`triggers.units.${value}`) }))}
        value={interval_unit}
        onChange={form.getFieldProps('interval_unit').onChange}
      />
      {kind === 'meter' ? (
        <TagField
          label={t('tags.tag')}
          hint={t(`triggers.meterHints.${interval_unit === 'counts' ? 'counts' : 'run_hours'}`)}
          {...form.getFieldProps('tag_id')}
        />
      ) : (
        <DateTimeField
          label={t('triggers.startsAt')}
          hint={t('triggers.startsAtHint')}
          {...form.getFieldProps('starts_at')}
        />
      )}
    </>
  );
}

function AlarmField({ value, onChange, ...labels }: FieldLabels & FieldProps<string | null>) {
  'use no memo'; // React Compiler does not compile a component that passes a hook.
  const { t } = useTranslation();
  const { data: selectedAlarm } = useAlarm(value ?? undefined);

  return (
    <PickerField {...labels} summary={selectedAlarm?.name}>
      {(closeSheet) => (
        <SearchOptions
          useItems={useAlarms}
          describeItem={({ name, tag }) => ({ label: name, description: describeTag(tag) })}
          selectedId={value}
          emptyText={t('alarms.noRulesBody')}
          onSelect={(alarm) => {
            onChange(alarm.id);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}
