import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { projectParts } from '@/lib/models/projection';
import { DEFAULT_ORBIT, type ModelPart, type Orbit } from '@/lib/models/scene';

const FRAME_INTERVAL_MS = 80;

/** Draws `parts` as vector graphics that fill the parent, so a hub of many assets needs no GL context. */
export function MeshView({ parts, orbit = DEFAULT_ORBIT }: { parts: ModelPart[]; orbit?: Orbit }): ReactNode {
  const spinRate = parts.find((part) => part.spinRate)?.spinRate ?? 0;
  const turnCount = useTurnCount(spinRate);

  return (
    <Svg width="100%" height="100%" viewBox="-62 -62 124 124">
      {projectParts(parts, orbit, turnCount).map(({ path, color, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill={color}
          fillOpacity={opacity}
          // The stroke closes the hairline between adjacent faces.
          stroke={opacity === 1 ? color : undefined}
          strokeWidth={0.4}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

function useTurnCount(spinRate: number): number {
  const [turnCount, setTurnCount] = useState(0);
  const isReducedMotion = useReducedMotion();
  const isSpinning = useIsFocused() && spinRate > 0 && !isReducedMotion;

  useEffect(() => {
    if (!isSpinning) return;
    const turnsPerFrame = (spinRate * FRAME_INTERVAL_MS) / 1000;
    const timer = setInterval(() => setTurnCount((count) => count + turnsPerFrame), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSpinning, spinRate]);

  return turnCount;
}
