import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { selectListItem, type ItemQuery } from '@/lib/api/list-items';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type Site = Schemas['Site'];

/** What the socket event `site:changed` makes stale. */
export const SITE_RESOURCES = ['sites', 'zones', 'markers', 'devices', 'map', 'search'];

const BUILD_POLL_INTERVAL_MS = 3000;

export function useSites(): UseQueryResult<Site[]> {
  return useQuery({
    queryKey: ['sites'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/sites', { params: { query } }))),
    gcTime: Infinity,
    meta: { isPersisted: true },
    refetchInterval: ({ state }) =>
      state.data?.some((site) => site.floor_status === 'building') && BUILD_POLL_INTERVAL_MS,
  });
}

/** Reads the list of sites, so that every site is available offline. */
export function useSite(id: string): ItemQuery<Site> {
  return selectListItem(useSites(), id);
}

export function useSaveSite(id: string | undefined): UseMutationResult<Site, Error, Schemas['SiteRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id ? api.PATCH('/sites/{id}', { params: { path: { id } }, body }) : api.POST('/sites', { body }),
      ),
    meta: { invalidates: SITE_RESOURCES, isErrorInline: true },
  });
}

export function useDeleteSite(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/sites/{id}', { params: { path: { id } } })),
    meta: { invalidates: SITE_RESOURCES },
  });
}
