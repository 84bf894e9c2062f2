import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useDateFormat } from '@/hooks/use-date-format';
import { formatNumber } from '@/lib/numbers';
import { formatValue, type TagFormat } from '@/lib/tag-values';
import { findNearestPoint, getValueDomain, splitIntoRuns, type Trend, type TrendPoint } from '@/lib/trend';

export const CHART_HEIGHT = 190;
const MARGIN = { top: 24, right: 6, bottom: 24, left: 36 };
const TWO_DAYS_MS = 48 * 3_600_000;

/** An alarm's threshold, and the value at which it clears. */
export type ChartLimit = { threshold: number; clearValue: number };

type TrendChartProps = { trend: Trend; tag: TagFormat; limit?: ChartLimit };

/** The mean as a line over the min–max band. Touching it reads a value. It never mirrors. */
export function TrendChart({ trend, tag, limit }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useDateFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchedPoint, setTouchedPoint] = useState<TrendPoint>();

  const runs = splitIntoRuns(trend);
  const points = runs.flat();
  const limitValues = limit ? [limit.threshold, limit.clearValue] : [];
  const plotRight = width - MARGIN.right;
  const getX = scaleTime([trend.startTime, trend.endTime], [MARGIN.left, plotRight]);
  const valueDomain = getValueDomain([...points.flatMap(({ min, max }) => [min, max]), ...limitValues]);
  const getY = scaleLinear(valueDomain, [CHART_HEIGHT - MARGIN.bottom, MARGIN.top]).nice(4);
  const drawMean = line<TrendPoint>(
    (point) => getX(point.time),
    (point) => getY(point.mean),
  );
  const drawBand = area<TrendPoint>(
    (point) => getX(point.time),
    (point) => getY(point.min),
    (point) => getY(point.max),
  );
  const valueTicks = getY.ticks(4);
  const timePattern = trend.endTime - trend.startTime > TWO_DAYS_MS ? 'd MMM' : 'HH:mm';
  const markedPoint = touchedPoint ?? points.at(-1);

  const readValue = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchedPoint(findNearestPoint(points, getX.invert(nativeEvent.locationX).getTime()));

  return (
    <View
      accessible
      role="img"
      aria-label={t('tags.chartLabel', {
        min: formatValue(Math.min(...points.map((point) => point.min)), tag),
        max: formatValue(Math.max(...points.map((point) => point.max)), tag),
      })}
      style={{ height: CHART_HEIGHT, direction: 'ltr', pointerEvents: 'box-only' }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={readValue}
      onResponderMove={readValue}
      onResponderRelease={() => setTouchedPoint(undefined)}
      onResponderTerminate={() => setTouchedPoint(undefined)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={CHART_HEIGHT}>
            {valueTicks.map((tick) => (
              <Line
                key={tick}
                x1={MARGIN.left}
                x2={plotRight}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.fill}
              />
            ))}
            {limit && (
              <G>
                <Rect
                  x={MARGIN.left}
                  width={plotRight - MARGIN.left}
                  y={getY(Math.max(...limitValues))}
                  height={Math.abs(getY(limit.threshold) - getY(limit.clearValue))}
                  fill={colors['priority-1']}
                  opacity={0.16}
                />
                <Line
                  x1={MARGIN.left}
                  x2={plotRight}
                  y1={getY(limit.threshold)}
                  y2={getY(limit.threshold)}
                  stroke={colors['priority-1']}
                  strokeDasharray="4 3"
                />
              </G>
            )}
            {runs.map((run) => (
              <G key={run[0]?.time}>
                <Path d={drawBand(run) ?? ''} fill={colors.muted} stroke={colors.muted} opacity={0.3} />
                <Path
                  d={drawMean(run) ?? ''}
                  fill="none"
                  stroke={colors.foreground}
                  strokeWidth={1.75}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </G>
            ))}
            {markedPoint && (
              <Circle
                cx={getX(markedPoint.time)}
                cy={getY(markedPoint.mean)}
                r={4}
                fill={colors.foreground}
              />
            )}
          </Svg>
          <ChartLabel x={0} y={0} text={tag.unit} />
          {valueTicks.map((tick) => (
            <ChartLabel key={tick} x={0} y={getY(tick) - 8} text={formatNumber(tick)} />
          ))}
          {getX.ticks(4).map((tick) => (
            <ChartLabel
              key={+tick}
              x={Math.min(getX(tick) - 16, width - 36)}
              y={CHART_HEIGHT - 16}
              text={formatDate(tick, timePattern)}
            />
          ))}
          {limit && (
            <ChartLabel
              isAlert
              x={MARGIN.left + 4}
              y={getY(Math.max(...limitValues)) - 17}
              text={t('tags.limit', { value: formatValue(limit.threshold, tag) })}
            />
          )}
          {touchedPoint && (
            <Text variant="label" isCentered className="absolute inset-x-0 top-0">
              {formatValue(touchedPoint.mean, tag)} · {formatTimestamp(touchedPoint.time)}
            </Text>
          )}
        </>
      )}
    </View>
  );
}

function ChartLabel({
  x,
  y,
  text,
  isAlert = false,
}: {
  x: number;
  y: number;
  text: string;
  isAlert?: boolean;
}) {
  return (
    <Text
      variant="micro"
      color={isAlert ? 'error' : 'muted'}
      allowFontScaling={false}
      style={{ position: 'absolute', left: x, top: y, fontWeight: isAlert ? '700' : '400' }}
    >
      {text}
    </Text>
  );
}
