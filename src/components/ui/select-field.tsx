import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldProps } from '@/hooks/use-validated-form';

import { Button } from './button';
import type { FieldLabels } from './field';
import { OptionRow, type Option } from './option-row';
import { PickerField } from './picker-field';
import { SearchField } from './search-field';
import { Text } from './text';

const SEARCHABLE_OPTION_COUNT = 10;
const MAX_LISTED_OPTION_COUNT = 50;

type OptionListProps<Value> = {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
};

export function OptionList<Value>({
  options,
  selectedValues,
  onSelect,
  isMultiple,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    <View>
      {options.length >= SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      )}
      {matches.slice(0, MAX_LISTED_OPTION_COUNT).map(({ value, ...option }) => (
        <OptionRow
          key={String(value)}
          {...option}
          isMultiple={isMultiple}
          isSelected={selectedValues.includes(value)}
          onPress={() => onSelect(value)}
        />
      ))}
      {(matches.length === 0 || matches.length > MAX_LISTED_OPTION_COUNT) && (
        <Text color="muted" isCentered className="py-6">
          {t(matches.length === 0 ? 'common.noOptions' : 'common.searchForMore')}
        </Text>
      )}
    </View>
  );
}

type SelectProps<Value> = FieldLabels & { options: readonly Option<Value>[]; placeholder?: string };

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectProps<Value> & FieldProps<Value>): ReactNode {
  const selectedOption = options.find((option) => option.value === value);
  return (
    <PickerField {...props} summary={selectedOption?.label} leading={selectedOption?.leading}>
      {(closeSheet) => (
        <OptionList
          options={options}
          selectedValues={[value]}
          onSelect={(selectedValue) => {
            onChange(selectedValue);
            closeSheet();
          }}
        />
      )}
    </PickerField>
  );
}

export function MultiSelectField<Value>({
  options,
  value: values,
  onChange,
  ...props
}: SelectProps<Value> & FieldProps<Value[]>): ReactNode {
  const { t } = useTranslation();
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);

  return (
    <PickerField {...props} summary={selectedLabels.join(t('common.listSeparator'))}>
      {(closeSheet) => (
        <>
          <OptionList isMultiple options={options} selectedValues={values} onSelect={toggleValue} />
          <Button label={t('common.done')} onPress={closeSheet} />
        </>
      )}
    </PickerField>
  );
}
