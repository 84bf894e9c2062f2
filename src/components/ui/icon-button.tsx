import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';

import { CountBadge } from './count-badge';
import { Icon } from './icon';
import { Touchable } from './touchable';

const BACKGROUND_CLASSES = {
  card: 'bg-card',
  fill: 'bg-fill',
  primary: 'bg-primary',
  plain: 'bg-transparent',
};

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_CLASSES;
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-12 w-12 items-center justify-center rounded-full ${BACKGROUND_CLASSES[variant]} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon name={icon} color={variant === 'primary' ? 'ink' : 'foreground'} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}
