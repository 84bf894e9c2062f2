import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { WorkOrder } from '@/lib/work/queries';

export function useWorkTrends({
  id,
  started_at,
  completed_at,
}: WorkOrder): UseQueryResult<Schemas['WorkTrends']> {
  return useQuery({
    queryKey: ['work-order-trends', id, started_at, completed_at],
    queryFn: () => callApi((api) => api.GET('/work-orders/{id}/trends', { params: { path: { id } } })),
  });
}
