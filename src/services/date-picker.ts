import type { ComponentType } from 'react';

import type { ColorScheme } from '@/constants/colors';

export type DatePickerProps = {
  value: Date;
  onChange: (value: Date) => void;
  label: string;
  language: string;
  scheme: ColorScheme;
};

/** Picks a date and a time of day. iOS draws its picker inline; Android opens dialogs. */
export type DatePickerService =
  | { presentation: 'inline'; Picker: ComponentType<DatePickerProps> }
  | { presentation: 'dialog'; pickDateTime(initialValue: Date): Promise<Date | null> };
