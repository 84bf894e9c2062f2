import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTagHistory } from '@/hooks/tags/use-tag-history';
import { useColors } from '@/hooks/use-colors';
import { getValueDomain, splitIntoRuns, type TrendPoint } from '@/lib/trend';

const STROKE_WIDTH = 1.5;

type SparklineProps = { tagId: string; durationMs: number; height: number };

/** The shape of a tag's last `durationMs`, as wide as its parent. Decorative: it has no axes. */
export function Sparkline({ tagId, durationMs, height }: SparklineProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { data: trend } = useTagHistory(tagId, durationMs);
  const runs = trend ? splitIntoRuns(trend) : [];
  const getX = scaleLinear([trend?.startTime ?? 0, trend?.endTime ?? 0], [0, width]);
  const getY = scaleLinear(getValueDomain(runs.flat().map((point) => point.mean)), [
    height - STROKE_WIDTH,
    STROKE_WIDTH,
  ]);
  const drawRun = line<TrendPoint>(
    (point) => getX(point.time),
    (point) => getY(point.mean),
  );

  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Path
            d={runs.map((run) => drawRun(run)).join('')}
            fill="none"
            stroke={colors.muted}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
