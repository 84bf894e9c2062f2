import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type Hub = Schemas['Hub'];

const invalidates = ['hubs', 'widgets'];

export function useHubs(): UseQueryResult<Schemas['HubSummary'][]> {
  return useQuery({
    queryKey: ['hubs'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/hubs', { params: { query } }))),
    meta: { isPersisted: true },
  });
}

export function useHub(id: string): UseQueryResult<Hub> {
  return useQuery({
    queryKey: ['hubs', id],
    queryFn: () => callApi((api) => api.GET('/hubs/{id}', { params: { path: { id } } })),
    meta: { isPersisted: true },
  });
}

export function useCreateHub({ isErrorInline = true } = {}): UseMutationResult<
  Hub,
  Error,
  Schemas['NewHubRequest']
> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/hubs', { body })),
    meta: { invalidates, isErrorInline },
  });
}

export function useUpdateHub(id: string): UseMutationResult<Hub, Error, Schemas['PatchedHubChangeRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/hubs/{id}', { params: { path: { id } }, body })),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteHub(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/hubs/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}

export function useReorderHubs(): UseMutationResult<unknown, Error, Schemas['HubOrderRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/hubs/order', { body })),
    meta: { invalidates, isErrorInline: true },
  });
}
