import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type Group = Schemas['Group'];

export function useGroups(): UseQueryResult<Group[]> {
  return useQuery({
    queryKey: ['groups'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/groups', { params: { query } }))),
  });
}

export function useGroup(id: string | undefined): UseQueryResult<Group | null> {
  return useQuery({
    queryKey: ['groups', id],
    queryFn: () => (id ? callApi((api) => api.GET('/groups/{id}', { params: { path: { id } } })) : null),
  });
}

export function useSaveGroup(
  id: string | undefined,
): UseMutationResult<Group, Error, Schemas['GroupRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id ? api.PATCH('/groups/{id}', { params: { path: { id } }, body }) : api.POST('/groups', { body }),
      ),
    meta: { invalidates: ['groups'], isErrorInline: true },
  });
}

export function useDeleteGroup(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/groups/{id}', { params: { path: { id } } })),
    meta: { invalidates: ['groups', 'alarms'] },
  });
}
