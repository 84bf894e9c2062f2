import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { Text } from './text';

export const TONES = {
  neutral: { className: 'bg-fill', color: 'foreground' },
  info: { className: 'bg-info-fill', color: 'info' },
  success: { className: 'bg-success-fill', color: 'success' },
  warning: { className: 'bg-warning-fill', color: 'warning' },
  error: { className: 'bg-error-fill', color: 'error' },
} as const;

export type Tone = keyof typeof TONES;

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TONES[tone].className}`}>
      <Text variant="micro" color={TONES[tone].color} className="uppercase">
        {label}
      </Text>
    </View>
  );
}

export function IconTile({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-xl ${TONES[tone].className}`}>
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}
