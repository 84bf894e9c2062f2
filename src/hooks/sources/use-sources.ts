import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type DataSource = Schemas['DataSource'];

export function useSources(): UseQueryResult<DataSource[]> {
  return useQuery({
    queryKey: ['sources'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/datasources', { params: { query } }))),
  });
}

export function useSource(id: string | undefined): UseQueryResult<DataSource | null> {
  return useQuery({
    queryKey: ['sources', id],
    queryFn: () => (id ? callApi((api) => api.GET('/datasources/{id}', { params: { path: { id } } })) : null),
  });
}

export function useSaveSource(
  id: string | undefined,
): UseMutationResult<DataSource, Error, Schemas['DataSourceRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id
          ? api.PATCH('/datasources/{id}', { params: { path: { id } }, body })
          : api.POST('/datasources', { body }),
      ),
    meta: { invalidates: ['sources', 'home'], isErrorInline: true },
  });
}

export function useDeleteSource(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/datasources/{id}', { params: { path: { id } } })),
    meta: { invalidates: ['sources', 'tags', 'alarms', 'home'] },
  });
}

export function useTestConnection(): UseMutationResult<DataSource, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.POST('/datasources/{id}/test', { params: { path: { id } } })),
    meta: { invalidates: ['sources', 'home'] },
  });
}

export function useBrowsedNodes(
  id: string,
  parentNodeId: string | undefined,
): UseQueryResult<Schemas['BrowsedNode'][]> {
  return useQuery({
    queryKey: ['source-nodes', id, parentNodeId],
    queryFn: async () => {
      const params = { path: { id }, query: { node_id: parentNodeId } };
      return (await callApi((api) => api.GET('/datasources/{id}/browse', { params }))).results;
    },
  });
}

export function useImportTags(
  id: string,
): UseMutationResult<Schemas['ImportedTags'], Error, Schemas['TagImportRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/datasources/{id}/tags', { params: { path: { id } }, body })),
    meta: { invalidates: ['sources', 'tags', 'home'] },
  });
}
