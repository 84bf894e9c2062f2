import { scaleLinear, scaleTime } from 'd3-scale';
import { area, curveLinear, curveStep, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useDateFormat } from '@/hooks/use-date-format';
import { isolateLeftToRight } from '@/lib/numbers';
import { formatBareValue, formatValue, type TagFormat } from '@/lib/tag-values';
import { DAY_MS, type Interval } from '@/lib/time-range';
import { findNearestPoint, getValueDomain, splitIntoRuns, type Trend, type TrendPoint } from '@/lib/trend';

export const CHART_HEIGHT = 190;
const MARGIN = { top: 24, right: 6, bottom: 24 };
const LABEL_CHARACTER_WIDTH = 7;
const MIN_HIGHLIGHT_WIDTH = 2;

/** An alarm's threshold, and the value at which it clears. */
export type ChartLimit = { threshold: number; clearValue: number };

type TrendChartProps = {
  trend: Trend;
  tag: TagFormat;
  limit?: ChartLimit;
  /** Marks the last point as the current value. */
  isLive?: boolean;
  /** Periods in alarm. */
  highlights?: Interval[];
  workPeriod?: Interval;
};

/** The mean as a line over the min–max band. Touching it reads a value. It never mirrors. */
export function TrendChart({
  trend,
  tag,
  limit,
  isLive = false,
  highlights = [],
  workPeriod,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTimestamp } = useDateFormat();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchedPoint, setTouchedPoint] = useState<TrendPoint>();

  const runs = splitIntoRuns(trend);
  const points = runs.flat();
  const limitValues = limit ? [limit.threshold, limit.clearValue] : [];
  const isBoolean = tag.data_type === 'bool';
  const valueDomain = getValueDomain([...points.flatMap(({ min, max }) => [min, max]), ...limitValues]);
  const valueRange = [CHART_HEIGHT - MARGIN.bottom, MARGIN.top];
  const getY = isBoolean
    ? scaleLinear([-0.15, 1.15], valueRange)
    : scaleLinear(valueDomain, valueRange).nice(4);
  const valueTicks = isBoolean ? [0, 1] : getY.ticks(4);
  const labelLength = Math.max(...valueTicks.map((tick) => formatBareValue(tick, tag).length));
  const plotLeft = 14 + LABEL_CHARACTER_WIDTH * labelLength;
  const plotRight = width - MARGIN.right;
  const getX = scaleTime([trend.startTime, trend.endTime], [plotLeft, plotRight]);
  const getLineValue = (point: TrendPoint) => (isBoolean ? Math.round(point.mean) : point.mean);
  const curve = isBoolean ? curveStep : curveLinear;
  const drawMean = line<TrendPoint>(
    (point) => getX(point.time),
    (point) => getY(getLineValue(point)),
  ).curve(curve);
  const drawBand = area<TrendPoint>(
    (point) => getX(point.time),
    (point) => getY(point.min),
    (point) => getY(point.max),
  ).curve(curve);
  const bands = [
    ...highlights.map((interval) => ({ ...interval, color: colors['priority-2'] })),
    ...(workPeriod ? [{ ...workPeriod, color: colors.primary }] : []),
  ];
  const timePattern = trend.endTime - trend.startTime > 2 * DAY_MS ? 'd MMM' : 'HH:mm';
  const markedPoint = touchedPoint ?? (isLive ? points.at(-1) : undefined);
  const describePoint = ({ min, max, time }: TrendPoint) => {
    const values = new Set([min, max].map((value) => formatValue(value, tag)));
    return `${[...values].join(' – ')} · ${formatTimestamp(time)}`;
  };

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
                x1={plotLeft}
                x2={plotRight}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.fill}
              />
            ))}
            {bands.map(({ startTime, endTime, color }) => (
              <Rect
                key={startTime}
                x={Math.max(plotLeft, getX(startTime))}
                width={Math.max(MIN_HIGHLIGHT_WIDTH, getX(endTime) - getX(startTime))}
                y={MARGIN.top}
                height={CHART_HEIGHT - MARGIN.top - MARGIN.bottom}
                fill={color}
                opacity={0.35}
              />
            ))}
            {limit && (
              <G>
                <Rect
                  x={plotLeft}
                  width={plotRight - plotLeft}
                  y={getY(Math.max(...limitValues))}
                  height={Math.abs(getY(limit.threshold) - getY(limit.clearValue))}
                  fill={colors['priority-1']}
                  opacity={0.16}
                />
                <Line
                  x1={plotLeft}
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
                <Path d={drawBand(run) ?? ''} fill={colors.muted} stroke={colors.muted} opacity={0.45} />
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
                cy={getY(getLineValue(markedPoint))}
                r={4}
                fill={colors.foreground}
              />
            )}
          </Svg>
          <ChartLabel x={0} y={0} text={isolateLeftToRight(tag.unit)} />
          {valueTicks.map((tick) => (
            <ChartLabel
              key={tick}
              x={0}
              y={getY(tick) - 8}
              text={isolateLeftToRight(formatBareValue(tick, tag))}
            />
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
              x={plotLeft + 4}
              y={getY(Math.max(...limitValues)) - 17}
              text={t('tags.limit', { value: formatValue(limit.threshold, tag) })}
            />
          )}
          {touchedPoint && (
            <Text variant="label" isCentered className="absolute inset-x-0 top-0">
              {describePoint(touchedPoint)}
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
