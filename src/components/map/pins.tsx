import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useColors } from '@/hooks/use-colors';

/** `heading` is in radians, counterclockwise from +x. */
export function OwnPositionPin({ heading }: { heading?: number }): ReactNode {
  const colors = useColors();
  return (
    <View pointerEvents="none" style={{ transform: [{ rotate: `${-(heading ?? 0)}rad` }] }}>
      <Svg width={48} height={48} viewBox="-24 -24 48 48">
        <Circle r={20} fill={colors.info} opacity={0.16} />
        {heading !== undefined && <Path d="M21 0 9-8V8Z" fill={colors.info} />}
        <Circle r={8.5} fill={colors.info} stroke={colors.card} strokeWidth={3} />
      </Svg>
    </View>
  );
}

/** A chosen spot or a destination. Its tip is on the point. */
export function TargetPin(): ReactNode {
  const colors = useColors();
  return (
    <View pointerEvents="none">
      <Svg width={36} height={88} viewBox="-18 -44 36 88">
        <Path
          d="M0 0C-6-9-15-16-15-26a15 15 0 0 1 30 0C15-16 6-9 0 0Z"
          fill={colors.primary}
          stroke={colors.ink}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-26} r={5} fill={colors.ink} />
      </Svg>
    </View>
  );
}

export function IconPin({ icon }: { icon: IconName }): ReactNode {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full border border-border bg-card"
      style={FLOATING_SHADOW}
    >
      <Icon name={icon} size={19} />
    </View>
  );
}

/** A cluster's size, a marker's number or a corner's index. */
export function NumberPin({ value, size = 38 }: { value: number; size?: number }): ReactNode {
  return (
    <View
      pointerEvents="none"
      className="items-center justify-center rounded-full border-2 border-card bg-foreground px-1"
      style={{ minWidth: size, height: size }}
    >
      <Text variant={size < 30 ? 'micro' : 'strong'} color="background" isNumeric allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}
