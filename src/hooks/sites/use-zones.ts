import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type Zone = Schemas['Zone'];

const invalidates = ['zones', 'sites'];

export function useZones(siteId: string): UseQueryResult<Zone[]> {
  return useQuery({
    queryKey: ['zones', siteId],
    queryFn: () =>
      fetchAllPages((page) =>
        callApi((api) => api.GET('/zones', { params: { query: { ...page, site_id: siteId } } })),
      ),
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}

export function useSaveZone(id: string | undefined): UseMutationResult<Zone, Error, Schemas['ZoneRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id ? api.PATCH('/zones/{id}', { params: { path: { id } }, body }) : api.POST('/zones', { body }),
      ),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteZone(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/zones/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
