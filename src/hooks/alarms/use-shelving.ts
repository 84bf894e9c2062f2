import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

const invalidates = ['alarms', 'alarm-events', 'home'];

export function useShelveAlarm(
  id: string,
): UseMutationResult<Schemas['Alarm'], Error, Schemas['ShelvingRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/alarms/{id}/shelve', { params: { path: { id } }, body })),
    meta: { invalidates, isErrorInline: true },
  });
}

export function useUnshelveAlarm(): UseMutationResult<Schemas['Alarm'], Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.POST('/alarms/{id}/unshelve', { params: { path: { id } } })),
    meta: { invalidates },
  });
}
