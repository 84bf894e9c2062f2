import type { ReactNode } from 'react';

import { CARD_SHADOW } from '@/constants/colors';
import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = { label: string; onPress: () => void; icon?: IconName; isSelected?: boolean };

/** A toggle when `isSelected` is given; otherwise a button. */
export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-1.5 rounded-full px-4 ${isSelected ? 'bg-foreground' : 'bg-card'}`}
      style={CARD_SHADOW}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
