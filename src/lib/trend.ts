import type { Schemas } from './api/types';

export type Trend = Schemas['History'] & { startTime: number; endTime: number };

export type TrendPoint = { time: number; min: number; max: number; mean: number };

/** Returns the runs of adjacent buckets, each point at its bucket's centre. A chart leaves gaps between runs. */
export function splitIntoRuns({ buckets, bucket_seconds }: Schemas['History']): TrendPoint[][] {
  const bucketMs = bucket_seconds * 1000;
  const runs: TrendPoint[][] = [];
  let previousTime = -Infinity;
  for (const { ts, min, max, mean, has_gap } of buckets) {
    const point = { time: Date.parse(ts) + bucketMs / 2, min, max, mean };
    if (point.time - previousTime < 1.5 * bucketMs) runs.at(-1)?.push(point);
    else runs.push([point]);
    previousTime = has_gap ? -Infinity : point.time;
  }
  return runs;
}

/** Ends `trend` with the live `value`, which the last bucket's mean trails. */
export function appendLiveValue(trend: Trend, value: number): Trend {
  const ts = new Date(trend.endTime - (trend.bucket_seconds * 1000) / 2).toISOString();
  const bucket = { ts, min: value, max: value, mean: value, sample_count: 1, has_gap: false };
  return { ...trend, buckets: [...trend.buckets, bucket] };
}

/** Buckets are of equal duration, so `mean` weights a steady hour like a busy one. */
export function summarizeTrend({ buckets }: Schemas['History']): Omit<TrendPoint, 'time'> | undefined {
  if (buckets.length === 0) return undefined;
  return {
    min: Math.min(...buckets.map((bucket) => bucket.min)),
    max: Math.max(...buckets.map((bucket) => bucket.max)),
    mean: buckets.reduce((sum, bucket) => sum + bucket.mean / buckets.length, 0),
  };
}

/** Returns a value axis that holds every one of `values` and is never of zero height. */
export function getValueDomain(values: number[]): [number, number] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const margin = (maximum - minimum) * 0.05 || Math.abs(maximum) * 0.1 || 1;
  return [minimum - margin, maximum + margin];
}

export function findNearestPoint(points: TrendPoint[], time: number): TrendPoint | undefined {
  const getDistance = (point: TrendPoint) => Math.abs(point.time - time);
  return points.reduce<TrendPoint | undefined>(
    (nearest, point) => (nearest && getDistance(nearest) <= getDistance(point) ? nearest : point),
    undefined,
  );
}
