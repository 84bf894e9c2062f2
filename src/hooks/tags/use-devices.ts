import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

type Device = Schemas['Device'];

const invalidates = ['devices', 'tags', 'alarms', 'alarm-events', 'home'];

export function useDevices(query: QueryOf<'/devices'>): PagedQuery<Device> {
  return usePagedQuery({
    queryKey: ['devices', query],
    fetchPage: (cursor) => callApi((api) => api.GET('/devices', { params: { query: { ...query, cursor } } })),
  });
}

export function useDevice(id: string | null | undefined): UseQueryResult<Device | null> {
  return useQuery({
    queryKey: ['devices', id],
    queryFn: () => (id ? callApi((api) => api.GET('/devices/{id}', { params: { path: { id } } })) : null),
  });
}

export function useSaveDevice(
  id: string | undefined,
): UseMutationResult<Device, Error, Schemas['DeviceRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) =>
        id ? api.PATCH('/devices/{id}', { params: { path: { id } }, body }) : api.POST('/devices', { body }),
      ),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useDeleteDevice(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/devices/{id}', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
