import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './icon';
import { TONES, type Tone } from './status-pill';
import { Text } from './text';

type NoticeProps = PropsWithChildren<{ text: string; tone?: Tone; icon?: IconName }>;

/** An inline message. `children` are its actions. */
export function Notice({ text, tone = 'neutral', icon, children }: NoticeProps): ReactNode {
  const { className, color } = TONES[tone];
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} className={`gap-2 rounded-2xl px-4 py-3 ${className}`}>
      <View className="flex-row items-center gap-3">
        <Icon name={icon ?? (tone === 'error' ? 'error' : 'info')} size={20} color={color} />
        <Text variant="label" color={color} className="flex-1">
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
