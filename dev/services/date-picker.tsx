import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';

import { TextField } from '@/components/ui/text-field';
import type { DatePickerProps, DatePickerService } from '@/services/date-picker';

const PATTERN = 'yyyy-MM-dd HH:mm';

function TypedPicker({ value, onChange, label }: DatePickerProps): ReactNode {
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  const changeText = (text: string) => {
    const date = parse(text, PATTERN, value);
    const isComplete = isValid(date) && text.length === PATTERN.length;
    setIncompleteText(isComplete ? null : text);
    if (isComplete) onChange(date);
  };

  return (
    <TextField
      label={label}
      hint={PATTERN}
      value={incompleteText ?? format(value, PATTERN)}
      onChange={changeText}
    />
  );
}

export const standInDatePicker: DatePickerService = { presentation: 'inline', Picker: TypedPicker };
