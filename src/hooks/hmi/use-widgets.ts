import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import type { Widget } from '@/lib/hmi/widgets';

const invalidates = ['hubs', 'widgets', 'map'];

export function useAnchoredWidgets(
  filter: { site_id: string } | { device_id: string },
): UseQueryResult<Widget[]> {
  return useQuery({
    queryKey: ['widgets', filter],
    queryFn: () =>
      fetchAllPages((page) =>
        callApi((api) => api.GET('/widgets', { params: { query: { ...filter, ...page } } })),
      ),
    meta: { isPersisted: true },
  });
}

export function useWidget(id: string | undefined): UseQueryResult<Widget | null> {
  return useQuery({
    queryKey: ['widgets', id],
    queryFn: () => (id ? callApi((api) => api.GET('/widgets/{id}', { params: { path: { id } } })) : null),
    // An editor must start from the stored widget, never from an older copy.
    gcTime: 0,
  });
}

export function useSaveWidget(
  id: string | undefined,
  { isErrorInline = true } = {},
): UseMutationResult<Widget, Error, Schemas['WidgetRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id ? api.PATCH('/widgets/{id}', { params: { path: { id } }, body }) : api.POST('/widgets', { body }),
      ),
    meta: { invalidates, isErrorInline },
  });
}

export function useDeleteWidget(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/widgets/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}

/** A mutation, because the suggestion is needed once for each choice of a tag and never refetched. */
export function useFetchDefaultScale(): UseMutationResult<Schemas['Scale'], Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.GET('/tags/{id}/default-scale', { params: { path: { id } } })),
  });
}
