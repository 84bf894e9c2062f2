import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useDeviceTimeline(id: string): PagedQuery<Schemas['TimelineEntry']> {
  return usePagedQuery({
    queryKey: ['device-timeline', id],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/devices/{id}/timeline', { params: { path: { id }, query: { cursor } } })),
  });
}

export function useCreateDeviceNote(): UseMutationResult<
  Schemas['DeviceNote'],
  Error,
  Schemas['DeviceNoteRequest']
> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/device-notes', { body })),
    meta: { invalidates: ['device-timeline', 'handover'], isErrorInline: true },
  });
}
