import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export type Option<Value> = { value: Value; label: string; description?: string | null; leading?: ReactNode };

type OptionRowProps = Omit<Option<unknown>, 'value'> & {
  isSelected: boolean;
  isMultiple?: boolean;
  onPress: () => void;
};

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  isMultiple = false,
  onPress,
}: OptionRowProps): ReactNode {
  const shapeClass = isMultiple ? 'rounded-lg' : 'rounded-full';
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {description ? (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        ) : null}
      </View>
      <View
        className={`h-7 w-7 items-center justify-center ${shapeClass} ${isSelected ? 'bg-primary' : 'border-2 border-input-border'}`}
      >
        {isSelected && <Icon name="check" size={18} color="ink" />}
      </View>
    </Touchable>
  );
}
