import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Trend } from '@/lib/trend';

const BUCKET_COUNT = 180;
const REFETCH_INTERVAL_MS = 20_000;

/** The last `durationMs` of a tag, refetched while it is on screen. */
export function useTagHistory(id: string, durationMs: number): UseQueryResult<Trend> {
  return useQuery({
    queryKey: ['tag-history', id, durationMs],
    queryFn: async () => {
      const endTime = Date.now();
      const startTime = endTime - durationMs;
      const query = {
        start_time: new Date(startTime).toISOString(),
        end_time: new Date(endTime).toISOString(),
        bucket_count: BUCKET_COUNT,
      };
      const history = await callApi((api) =>
        api.GET('/tags/{id}/history', { params: { path: { id }, query } }),
      );
      return { ...history, startTime, endTime };
    },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
