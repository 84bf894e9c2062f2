import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

export type ReplayRule = QueryOf<'/alarms/replay'>;

/** Keeps the previous rule's result on screen while the next one loads. */
export function useAlarmReplay(query: ReplayRule): UseQueryResult<Schemas['Replay']> {
  return useQuery({
    queryKey: ['alarm-replay', query],
    queryFn: () => callApi((api) => api.GET('/alarms/replay', { params: { query } })),
    placeholderData: keepPreviousData,
  });
}
