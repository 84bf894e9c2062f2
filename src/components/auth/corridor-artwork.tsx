import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/constants/colors';

/** A plant corridor with pipe runs, drawn as light over the dark background behind it. */
export function CorridorArtwork(): ReactNode {
  const { paper } = LIGHT_COLORS;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 380"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
      aria-hidden
    >
      <Path d="M0 20 250 170V270L0 400ZM390 70 320 170V270L390 360Z" fill={paper} opacity={0.03} />
      <Path d="M250 270H320L390 360V400H0Z" fill={paper} opacity={0.05} />
      <Path
        d="M-10 130 250 200M-10 175 250 214M400 150 320 204"
        stroke={paper}
        strokeWidth={9}
        opacity={0.06}
      />
    </Svg>
  );
}
