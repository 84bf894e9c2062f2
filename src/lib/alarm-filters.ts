import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { LOWEST_URGENT_PRIORITY } from './alarm-events';
import type { QueryOf } from './api/types';

export type AlarmListName = 'open' | 'shelved' | 'history';

export type AlarmFilters = {
  searchText: string;
  isUrgentOnly: boolean;
  /** Applies to the open list. */
  state: 'active' | 'unacknowledged' | null;
  /** Applies to the history. Calendar days, today included. */
  dayCount: number | null;
};

export const EMPTY_FILTERS: AlarmFilters = {
  searchText: '',
  isUrgentOnly: false,
  state: null,
  dayCount: null,
};

export function buildEventQuery(
  listName: AlarmListName,
  { searchText, isUrgentOnly, state, dayCount }: AlarmFilters,
  currentTime: number,
): QueryOf<'/alarm-events'> {
  const query = {
    q: searchText.trim() || undefined,
    max_priority: isUrgentOnly ? LOWEST_URGENT_PRIORITY : undefined,
  };
  if (listName === 'open') return { ...query, state: state ?? 'open' };
  if (dayCount === null) return query;
  return { ...query, start_time: startOfDay(subDays(currentTime, dayCount - 1)).toISOString() };
}

export function hasFilters({ state = 'open', ...query }: QueryOf<'/alarm-events'>): boolean {
  return state !== 'open' || Object.values(query).some((value) => value !== undefined);
}
