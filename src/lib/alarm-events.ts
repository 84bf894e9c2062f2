import type { Schemas } from './api/types';
import { DAY_MS, HOUR_MS, type TimeRange } from './time-range';

type AlarmEvent = Schemas['AlarmEvent'];

export const LOWEST_URGENT_PRIORITY = 2;

/** Active before cleared, then by priority, then newest first. Acknowledging moves no row. */
export function sortByUrgency(events: readonly AlarmEvent[]): AlarmEvent[] {
  return [...events].sort(
    (first, second) =>
      Number(first.cleared_at !== null) - Number(second.cleared_at !== null) ||
      first.priority - second.priority ||
      Date.parse(second.triggered_at) - Date.parse(first.triggered_at),
  );
}

/** Returns the range in which a chart shows `event`: the last 24 hours, unless it had cleared by then. */
export function getEventRange(event: AlarmEvent, currentTime: number): TimeRange {
  if (!event.cleared_at || Date.parse(event.cleared_at) > currentTime - DAY_MS + HOUR_MS) return DAY_MS;
  return {
    startTime: Date.parse(event.triggered_at) - 3 * HOUR_MS,
    endTime: Date.parse(event.cleared_at) + 3 * HOUR_MS,
  };
}
