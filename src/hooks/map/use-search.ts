import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

const DIRECTORY_STALE_TIME_MS = 10 * 60_000;

export function useSearch(q: string): UseQueryResult<Schemas['SearchResponse']> {
  return useQuery({
    queryKey: ['search', q],
    queryFn: () => callApi((api) => api.GET('/search', { params: { query: { q } } })),
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
}

/** Every device, kept on the phone so that it can be found and walked to offline. */
export function useDeviceDirectory(): UseQueryResult<Schemas['Device'][]> {
  return useQuery({
    queryKey: ['devices', 'directory'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/devices', { params: { query } }))),
    enabled: useHasRole(EMPLOYEE_ROLES),
    staleTime: DIRECTORY_STALE_TIME_MS,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}
