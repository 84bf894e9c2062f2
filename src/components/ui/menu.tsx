import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_SHADOW } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** A card of rows with dividers. */
export function Menu({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="rounded-card bg-card px-4" style={CARD_SHADOW}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-fill' : ''}>
          {row}
        </View>
      ))}
    </View>
  );
}

type MenuItemProps = {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
  isDestructive?: boolean;
};

export function MenuItem({ icon, label, value, onPress, isDestructive = false }: MenuItemProps): ReactNode {
  const color = isDestructive ? 'error' : 'foreground';
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 py-2">
      <Icon name={icon} color={color} />
      <Text variant="strong" color={color} className="flex-1">
        {label}
      </Text>
      {value ? <Text color="muted">{value}</Text> : null}
      {!isDestructive && <Icon name="forward" size={18} color="muted" />}
    </Touchable>
  );
}
