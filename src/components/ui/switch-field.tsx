import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import type { FieldProps } from '@/hooks/use-validated-form';

import type { FieldLabels } from './field';
import { Text } from './text';

export function SwitchField({
  label,
  hint,
  error,
  value,
  onChange,
}: FieldLabels & FieldProps<boolean>): ReactNode {
  const colors = useColors();
  const note = error ?? hint;

  return (
    <View className="min-h-14 flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {note ? (
          <Text variant="caption" color={error ? 'error' : 'muted'}>
            {note}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors['input-border'], true: colors.success }}
        thumbColor={colors.paper}
      />
    </View>
  );
}
