import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useTag } from '@/hooks/tags/use-tags';
import type { FieldProps } from '@/hooks/use-validated-form';
import { getAlarmLimit } from '@/lib/alarm-limits';
import type { Schemas } from '@/lib/api/types';
import { parseDecimal } from '@/lib/numbers';
import { formatValue } from '@/lib/tag-values';

type Condition = Schemas['Alarm']['condition'];

const CONDITIONS_BY_DATA_TYPE: Record<Schemas['Tag']['data_type'], Condition[]> = {
  number: ['gt', 'lt', 'eq', 'bad_quality'],
  bool: ['eq', 'bad_quality'],
  string: ['bad_quality'],
};

type AlarmRuleFieldsProps = {
  tagId: string | null;
  /** False while the tag is the saved one, whose rule must stay as it is. */
  isNewTag: boolean;
  condition: FieldProps<Condition>;
  threshold: FieldProps<string>;
  deadband: FieldProps<string>;
};

/** The condition, and the inputs that it needs for the tag's data type. */
export function AlarmRuleFields({
  tagId,
  isNewTag,
  condition,
  threshold,
  deadband,
}: AlarmRuleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { data: tag } = useTag(tagId);
  const dataType = tag?.data_type ?? 'number';
  const conditionOptions = [...new Set([...CONDITIONS_BY_DATA_TYPE[dataType], condition.value])].map(
    (value) => ({
      value,
      label: t(`alarms.conditions.${value}`),
    }),
  );
  const hasThreshold = condition.value !== 'bad_quality';

  const selectCondition = (value: Condition) => {
    condition.onChange(value);
    // Hidden inputs must hold valid values.
    if (value === 'bad_quality') threshold.onChange('0');
    if (value === 'bad_quality' || dataType === 'bool') deadband.onChange('0');
  };

  const adaptRuleToDataType = useEffectEvent(() => {
    if (!isNewTag || dataType === 'number') return;
    selectCondition(dataType === 'bool' ? 'eq' : 'bad_quality');
    if (dataType === 'bool') threshold.onChange('1');
  });
  useEffect(() => adaptRuleToDataType(), [dataType]);

  const thresholdValue = parseDecimal(threshold.value);
  const limit =
    thresholdValue === null
      ? undefined
      : getAlarmLimit({
          condition: condition.value,
          threshold: thresholdValue,
          deadband: parseDecimal(deadband.value) ?? 0,
        });

  return (
    <>
      <SelectField
        label={t('alarms.condition')}
        options={conditionOptions}
        {...condition}
        onChange={selectCondition}
      />
      {hasThreshold && dataType === 'bool' && (
        <SelectField
          label={t('alarms.state')}
          options={[
            { value: '1', label: t('tags.on') },
            { value: '0', label: t('tags.off') },
          ]}
          {...threshold}
        />
      )}
      {hasThreshold && dataType !== 'bool' && (
        <View className="gap-1.5">
          <View className="flex-row gap-3">
            <View className="flex-1">
              <TextField kind="decimal" label={t('alarms.threshold')} suffix={tag?.unit} {...threshold} />
            </View>
            <View className="flex-1">
              <TextField kind="decimal" label={t('alarms.deadband')} suffix={tag?.unit} {...deadband} />
            </View>
          </View>
          <Text variant="caption" color="muted">
            {tag && limit
              ? t('alarms.clearsAt', { value: formatValue(limit.clearValue, tag) })
              : t('alarms.deadbandHint')}
          </Text>
        </View>
      )}
    </>
  );
}
