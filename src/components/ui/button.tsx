import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'ink' },
  secondary: { className: 'bg-fill', color: 'foreground' },
  destructive: { className: 'bg-error-fill', color: 'error' },
  plain: { className: 'bg-transparent', color: 'foreground' },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 48 high, for cards; otherwise 56. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const colors = useColors();
  const appearance = VARIANTS[isDisabled && variant !== 'plain' ? 'secondary' : variant];
  const color = isDisabled ? 'muted' : appearance.color;
  const sizeClass = isCompact ? 'min-h-12 rounded-[14px]' : 'min-h-14 rounded-card';
  const paddingClass = variant === 'plain' ? 'px-1' : 'px-4';

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={`flex-row items-center justify-center gap-2 py-2 ${sizeClass} ${paddingClass} ${appearance.className} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} isCentered className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
