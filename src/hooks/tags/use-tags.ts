import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

type Tag = Schemas['Tag'];

const invalidates = ['tags', 'alarms', 'alarm-events', 'sources', 'home'];

export function useTags(query: QueryOf<'/tags'>): PagedQuery<Tag> {
  return usePagedQuery({
    queryKey: ['tags', query],
    fetchPage: (cursor) => callApi((api) => api.GET('/tags', { params: { query: { ...query, cursor } } })),
  });
}

export function useTag(id: string | null | undefined): UseQueryResult<Tag | null> {
  return useQuery({
    queryKey: ['tags', id],
    queryFn: () => (id ? callApi((api) => api.GET('/tags/{id}', { params: { path: { id } } })) : null),
  });
}

export function useUpdateTag(id: string): UseMutationResult<Tag, Error, Schemas['PatchedTagRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/tags/{id}', { params: { path: { id } }, body })),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteTag(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/tags/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
