import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { selectListItem, type ItemQuery } from '@/lib/api/list-items';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type Marker = Schemas['Marker'];

const invalidates = ['markers'];

/** Every marker of the organization, placed or not. */
export function useMarkers(): UseQueryResult<Marker[]> {
  return useQuery({
    queryKey: ['markers'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/markers', { params: { query } }))),
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}

export function useMarker(id: string): ItemQuery<Marker> {
  return selectListItem(useMarkers(), id);
}

export function useCreateMarkerSheets(): UseMutationResult<Schemas['Media'], Error, string[]> {
  return useMutation({
    mutationFn: (markerIds) =>
      callApi((api) => api.POST('/markers/sheets', { body: { marker_ids: markerIds } })),
  });
}

export function useCreateMarker(): UseMutationResult<Marker, Error, void> {
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/markers', { body: {} })),
    meta: { invalidates },
  });
}

export function useUpdateMarker(
  id: string,
): UseMutationResult<Marker, Error, Schemas['PatchedMarkerRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/markers/{id}', { params: { path: { id } }, body })),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteMarker(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/markers/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
