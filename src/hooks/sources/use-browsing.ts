import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

/** `query.cursor` is that of the first page. A null `query` reads nothing. */
export function useBrowsedNodes(
  id: string,
  query: QueryOf<'/datasources/{id}/browse'> | null,
): PagedQuery<Schemas['BrowsedNode']> {
  return usePagedQuery({
    queryKey: ['source-nodes', id, query],
    enabled: query !== null,
    fetchPage: (cursor = query?.cursor) =>
      callApi((api) =>
        api.GET('/datasources/{id}/browse', { params: { path: { id }, query: { ...query, cursor } } }),
      ),
  });
}

export function useImportTags(
  id: string,
  { isErrorInline = false } = {},
): UseMutationResult<Schemas['ImportedTags'], Error, Schemas['TagImportRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/datasources/{id}/tags', { params: { path: { id } }, body })),
    meta: { invalidates: ['sources', 'source-nodes', 'tags', 'home'], isErrorInline },
  });
}
