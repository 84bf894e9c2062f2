import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useTags } from '@/hooks/tags/use-tags';
import type { PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type DataSource = Schemas['DataSource'];

// A change of status arrives over the socket; the count of unreadable tags does not.
const POLL_INTERVAL_MS = 3000;

export function useSources(): UseQueryResult<DataSource[]> {
  return useQuery({
    queryKey: ['sources'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/datasources', { params: { query } }))),
  });
}

export function useSource(
  id: string | undefined,
  { isPolled = false } = {},
): UseQueryResult<DataSource | null> {
  return useQuery({
    queryKey: ['sources', id],
    refetchInterval: isPolled && POLL_INTERVAL_MS,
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

/** The list loads again whenever the number of unreadable tags changes. */
export function useSourceTags(
  source: DataSource,
  { isUnreadableOnly = false } = {},
): PagedQuery<Schemas['Tag']> {
  const query = { source_id: source.id, is_unreadable: isUnreadableOnly || undefined };
  const tags = useTags(query);
  const refetchTags = useEffectEvent(() => tags.refetch({ cancelRefetch: false }));
  useEffect(() => void refetchTags(), [source.unreadable_tag_count]);
  return tags;
}
