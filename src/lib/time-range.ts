export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export type Interval = { startTime: number; endTime: number };

/** A duration in milliseconds that ends now, or a fixed interval. */
export type TimeRange = number | Interval;

export function resolveRange(range: TimeRange, currentTime = Date.now()): Interval {
  return typeof range === 'number' ? { startTime: currentTime - range, endTime: currentTime } : range;
}

export function buildRangeQuery(range: TimeRange): { start_time: string; end_time: string } {
  const { startTime, endTime } = resolveRange(range);
  return { start_time: new Date(startTime).toISOString(), end_time: new Date(endTime).toISOString() };
}
