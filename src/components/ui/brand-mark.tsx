import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';

/** The drawing in assets/mark.svg, on its lime tile. */
export function BrandMark({ size }: { size: number }): ReactNode {
  const { primary, ink } = LIGHT_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={primary} />
      <Path d="M29 74A30 30 0 1 1 71 74" stroke={ink} strokeWidth={8} strokeLinecap="round" fill="none" />
      <Path d="M63 39 54 65 49 53 37 48Z" fill={ink} stroke={ink} strokeWidth={3} strokeLinejoin="round" />
    </Svg>
  );
}
