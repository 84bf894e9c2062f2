import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

export const PRIORITIES = [1, 2, 3, 4] as const;

// Square, triangle, diamond and circle, so that priority does not depend on colour vision.
const SHAPES = {
  1: { path: 'M6 6H26V26H6Z', textColor: 'paper', textOffset: 0 },
  2: { path: 'M16 4 29 27H3Z', textColor: 'ink', textOffset: 0.1 },
  3: { path: 'M16 3 29 16 16 29 3 16Z', textColor: 'ink', textOffset: 0 },
  4: { path: 'M4.5 16a11.5 11.5 0 1 0 23 0a11.5 11.5 0 1 0-23 0', textColor: 'paper', textOffset: 0 },
} as const;

export function PriorityBadge({ priority, size = 34 }: { priority: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const level = PRIORITIES.find((candidate) => candidate === priority) ?? 1;
  const color = useColors()[`priority-${level}`];
  const { path, textColor, textOffset } = SHAPES[level];

  return (
    <View
      accessible
      role="img"
      aria-label={t('alarms.priorityLabel', { priority })}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 32 32" style={{ position: 'absolute' }}>
        <Path d={path} fill={color} stroke={color} strokeWidth={level === 1 ? 7 : 4} strokeLinejoin="round" />
      </Svg>
      <Text
        variant="strong"
        color={textColor}
        allowFontScaling={false}
        style={{ fontSize: size * 0.47, lineHeight: size * 0.6, top: size * textOffset }}
      >
        {level}
      </Text>
    </View>
  );
}
