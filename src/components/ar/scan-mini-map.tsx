import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';
import type { Point } from '@/lib/map/geometry';
import type { Coverage } from '@/lib/scan/coverage';

const MARGIN_M = 4;

function toPathData(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${-y}`).join('L')}`;
}

/** Polygons that wind the same way merge where they overlap; opposite windings would leave holes. */
function toPolygonData(polygon: Point[]): string {
  const signedArea = polygon.reduce((sum, from, index) => {
    const to = polygon[(index + 1) % polygon.length] ?? from;
    return sum + from.x * to.y - to.x * from.y;
  }, 0);
  return `${toPathData(signedArea < 0 ? [...polygon].reverse() : polygon)}Z`;
}

function getRange(values: number[]): { start: number; length: number } {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), values[0] ?? 0);
  const max = values.reduce((highest, value) => Math.max(highest, value), min);
  return { start: min - MARGIN_M, length: max - min + 2 * MARGIN_M };
}

type ScanMiniMapProps = { coverage: Coverage; markers: Point[]; className: string };

/** What a scan has found so far, fitted to the view. The dot is where the walk ends. */
export function ScanMiniMap({ coverage, markers, className }: ScanMiniMapProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const positions = coverage.paths.flat();
  const position = positions.at(-1);
  const xRange = getRange(positions.map(({ x }) => x));
  const yRange = getRange(positions.map(({ y }) => -y));
  const unit = Math.max(xRange.length, yRange.length) / 100;

  return (
    <View
      role="img"
      aria-label={t('ar.scan.miniMap')}
      className={`overflow-hidden rounded-card bg-background ${className}`}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${xRange.start} ${yRange.start} ${xRange.length} ${yRange.length}`}
      >
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path d={coverage.floors.map(toPolygonData).join('')} fill={colors.border} />
          <Path
            d={coverage.obstacles.map(toPolygonData).join('')}
            fill={colors.muted}
            stroke={colors.muted}
            strokeWidth={unit * 1.2}
          />
          <Path
            d={coverage.paths.map(toPathData).join('')}
            fill="none"
            stroke={colors.info}
            strokeWidth={unit}
          />
        </G>
        {markers.map(({ x, y }) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={-y}
            r={unit * 2.4}
            fill={colors.primary}
            stroke={colors.ink}
            strokeWidth={unit * 0.6}
          />
        ))}
        {position && (
          <Circle
            cx={position.x}
            cy={-position.y}
            r={unit * 2.8}
            fill={colors.info}
            stroke={colors.card}
            strokeWidth={unit}
          />
        )}
      </Svg>
    </View>
  );
}
