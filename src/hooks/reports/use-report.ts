import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useReport(dayCount: number): UseQueryResult<Schemas['Report']> {
  return useQuery({
    queryKey: ['reports', dayCount],
    queryFn: () => callApi((api) => api.GET('/reports', { params: { query: { day_count: dayCount } } })),
  });
}
