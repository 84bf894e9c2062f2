import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

type Alarm = Schemas['Alarm'];

const invalidates = ['alarms', 'alarm-events', 'home'];

export function useAlarms(query: QueryOf<'/alarms'>): PagedQuery<Alarm> {
  return usePagedQuery({
    queryKey: ['alarms', query],
    fetchPage: (cursor) => callApi((api) => api.GET('/alarms', { params: { query: { ...query, cursor } } })),
  });
}

/** `data` is null without an `id`, which is how an editor opens for a new alarm. */
export function useAlarm(id: string | undefined): UseQueryResult<Alarm | null> {
  return useQuery({
    queryKey: ['alarms', id],
    queryFn: () => (id ? callApi((api) => api.GET('/alarms/{id}', { params: { path: { id } } })) : null),
  });
}

export function useSaveAlarm(
  id: string | undefined,
): UseMutationResult<Alarm, Error, Schemas['AlarmRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id ? api.PATCH('/alarms/{id}', { params: { path: { id } }, body }) : api.POST('/alarms', { body }),
      ),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteAlarm(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/alarms/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
