import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useHome(): UseQueryResult<Schemas['Home']> {
  return useQuery({
    queryKey: ['home'],
    queryFn: () => callApi((api) => api.GET('/home')),
    meta: { isPersisted: true },
  });
}
