import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import { sortTriggers, type Trigger } from '@/lib/triggers/ordering';

const invalidates = ['triggers'];
// The server evaluates meters at this interval.
const REFETCH_INTERVAL_MS = 30_000;

export function useTriggers(): UseQueryResult<Trigger[]> {
  return useQuery({
    queryKey: ['triggers', 'list'],
    queryFn: () =>
      fetchAllPages((query) => callApi((api) => api.GET('/work-order-triggers', { params: { query } }))),
    select: sortTriggers,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** `data` is null without an `id`, which is how the editor opens for a new trigger. */
export function useTrigger(id: string | undefined): UseQueryResult<Trigger | null> {
  return useQuery({
    queryKey: ['triggers', id],
    queryFn: () =>
      id ? callApi((api) => api.GET('/work-order-triggers/{id}', { params: { path: { id } } })) : null,
  });
}

export function useCreateTrigger(): UseMutationResult<Trigger, Error, Schemas['WorkOrderTriggerRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/work-order-triggers', { body })),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useUpdateTrigger(
  id: string,
): UseMutationResult<Trigger, Error, Schemas['PatchedWorkOrderTriggerRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/work-order-triggers/{id}', { params: { path: { id } }, body })),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteTrigger(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.DELETE('/work-order-triggers/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
