import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES } from './status-pill';
import { Text } from './text';

const AVATAR_TONES = [TONES.info, TONES.warning, TONES.success] as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? TONES.info;
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${tone.className}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant="strong"
        color={tone.color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
