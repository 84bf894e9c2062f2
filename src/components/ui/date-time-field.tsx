import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSchemeContext } from '@/hooks/use-colors';
import { useDateFormat } from '@/hooks/use-date-format';
import type { FieldProps } from '@/hooks/use-validated-form';
import { getServices } from '@/services/registry';

import { Button } from './button';
import { Field, getFieldBoxClass, type FieldLabels } from './field';
import { Icon } from './icon';
import { PickerField } from './picker-field';
import { Text } from './text';
import { Touchable } from './touchable';

/** `value` is an ISO 8601 instant, shown and edited in the phone's time zone. */
export function DateTimeField({ value, onChange, ...labels }: FieldLabels & FieldProps<string>): ReactNode {
  const { t, i18n } = useTranslation();
  const scheme = use(ColorSchemeContext);
  const summary = useDateFormat().formatDate(value, 'EEE d MMM yyyy, HH:mm');
  const { datePicker } = getServices();
  const icon = <Icon name="calendar" size={20} color="muted" />;
  const changeDate = (date: Date | null) => date && onChange(date.toISOString());

  if (datePicker.presentation === 'dialog') {
    return (
      <Field {...labels}>
        <Touchable
          aria-label={`${labels.label}: ${summary}`}
          onPress={() => datePicker.pickDateTime(new Date(value)).then(changeDate)}
          className={`${getFieldBoxClass({ hasError: Boolean(labels.error) })} py-2 pe-4`}
        >
          {icon}
          <Text className="flex-1">{summary}</Text>
        </Touchable>
      </Field>
    );
  }
  return (
    <PickerField {...labels} summary={summary} leading={icon}>
      {(closeSheet) => (
        <View className="gap-3">
          <datePicker.Picker
            value={new Date(value)}
            onChange={changeDate}
            label={labels.label}
            language={i18n.language}
            scheme={scheme}
          />
          <Button label={t('common.done')} onPress={closeSheet} />
        </View>
      )}
    </PickerField>
  );
}
