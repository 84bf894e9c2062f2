import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';

type AlarmEvent = Schemas['AlarmEvent'];

export function useAlarmEvents(query: QueryOf<'/alarm-events'>): PagedQuery<AlarmEvent> {
  return usePagedQuery({
    queryKey: ['alarm-events', query],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/alarm-events', { params: { query: { ...query, cursor } } })),
    meta: { isPersisted: query.state === 'open' },
  });
}

export function useAlarmEvent(id: string): UseQueryResult<AlarmEvent> {
  return useQuery({
    queryKey: ['alarm-events', id],
    queryFn: () => callApi((api) => api.GET('/alarm-events/{id}', { params: { path: { id } } })),
  });
}

/** Never queued: an acknowledgement tells colleagues that someone has the alarm now. */
export function useAcknowledgeEvent(): UseMutationResult<AlarmEvent, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.POST('/alarm-events/{id}/acknowledge', { params: { path: { id } } })),
    onSuccess: (event) => {
      queryClient.setQueryData(['alarm-events', event.id], event);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    },
    meta: { invalidates: ['alarm-events', 'home'] },
  });
}
