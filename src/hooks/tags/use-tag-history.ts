import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { buildRangeQuery, resolveRange, type TimeRange } from '@/lib/time-range';
import type { Trend } from '@/lib/trend';

const BUCKET_COUNT = 180;
const REFETCH_INTERVAL_MS = 20_000;
const SAMPLE_PAGE_SIZE = 10;

/** A range that ends now is refetched while it is on screen. */
export function createTagHistoryQuery(id: string, range: TimeRange): UseQueryOptions<Trend> {
  return {
    queryKey: ['tag-history', id, range],
    queryFn: async () => {
      const interval = resolveRange(range);
      const query = { ...buildRangeQuery(interval), bucket_count: BUCKET_COUNT };
      const history = await callApi((api) =>
        api.GET('/tags/{id}/history', { params: { path: { id }, query } }),
      );
      return { ...history, ...interval };
    },
    refetchInterval: typeof range === 'number' && REFETCH_INTERVAL_MS,
  };
}

export function useTagHistory(id: string, range: TimeRange): UseQueryResult<Trend> {
  return useQuery(createTagHistoryQuery(id, range));
}

/** Every change of a tag in `range`, newest first. */
export function useTagSamples(id: string, range: TimeRange): PagedQuery<Schemas['Sample']> {
  return usePagedQuery({
    queryKey: ['tag-samples', id, range],
    fetchPage: (cursor) => {
      const query = { ...buildRangeQuery(range), cursor, page_size: SAMPLE_PAGE_SIZE };
      return callApi((api) => api.GET('/tags/{id}/samples', { params: { path: { id }, query } }));
    },
    refetchInterval: typeof range === 'number' && REFETCH_INTERVAL_MS,
  });
}
