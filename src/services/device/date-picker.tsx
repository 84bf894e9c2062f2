import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DatePickerProps, DatePickerService } from '@/services/date-picker';

function InlinePicker({ value, onChange, label, language, scheme }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="inline"
      value={value}
      locale={language}
      themeVariant={scheme}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function openDialog(mode: 'date' | 'time', value: Date): Promise<Date | null> {
  return new Promise((resolve) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
    }),
  );
}

async function pickDateTime(initialValue: Date): Promise<Date | null> {
  const date = await openDialog('date', initialValue);
  return date && openDialog('time', date);
}

export const deviceDatePicker: DatePickerService =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: InlinePicker }
    : { presentation: 'dialog', pickDateTime };
