import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';
import type { Guidance } from '@/lib/routing/guidance';

const SIDES = {
  left: { className: 'items-start', rotation: 0 },
  right: { className: 'items-end', rotation: 180 },
  behind: { className: 'items-center', rotation: -90 },
};

/** An overlay that points to the route. Left and right are physical, so it is never mirrored. */
export function OffScreenPointer({ side }: { side: Guidance['offScreenSide'] }): ReactNode {
  if (!side) return null;
  const { className, rotation } = SIDES[side];
  return (
    <View testID={`ar-pointer-${side}`} className={`w-full px-5 ${className}`} style={{ direction: 'ltr' }}>
      <Svg width={72} height={72} viewBox="-36 -36 72 72" aria-hidden>
        <Circle r={36} fill={LIGHT_COLORS.primary} />
        <Path
          d="M15 0H-14M-2-13-15 0-2 13"
          transform={`rotate(${rotation})`}
          fill="none"
          stroke={LIGHT_COLORS.ink}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
