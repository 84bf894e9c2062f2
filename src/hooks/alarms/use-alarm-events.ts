import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { t } from 'i18next';

import { RESPONDER_ROLES } from '@/constants/roles';
import { useCurrentUser, useHasRole } from '@/hooks/session/use-current-user';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { LOWEST_URGENT_PRIORITY, sortByUrgency } from '@/lib/alarm-events';
import { callApi } from '@/lib/api/client';
import type { QueryOf, Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/toast';

type AlarmEvent = Schemas['AlarmEvent'];

// Covers an `alarm:event` that the server's bus lost, and one whose refetch failed.
const URGENT_REFETCH_INTERVAL_MS = 30_000;

export function useAlarmEvents(query: QueryOf<'/alarm-events'>): PagedQuery<AlarmEvent> {
  return usePagedQuery({
    queryKey: ['alarm-events', query],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/alarm-events', { params: { query: { ...query, cursor } } })),
    meta: { isPersisted: query.state === 'open' && !query.q },
  });
}

/** The unacknowledged priority 1 and 2 events, most urgent first. None for a user who may not acknowledge. */
export function useUrgentEvents(): AlarmEvent[] {
  const canAcknowledge = useHasRole(RESPONDER_ROLES);
  const query = { state: 'unacknowledged', max_priority: LOWEST_URGENT_PRIORITY } as const;
  const { data: events } = useQuery({
    queryKey: ['alarm-events', 'urgent'],
    queryFn: () =>
      callApi((api) => api.GET('/alarm-events', { params: { query: { ...query, page_size: 200 } } })),
    select: (page) => sortByUrgency(page.results),
    enabled: canAcknowledge,
    refetchInterval: URGENT_REFETCH_INTERVAL_MS,
  });
  return canAcknowledge && events ? events : [];
}

export function useAlarmEvent(id: string): UseQueryResult<AlarmEvent> {
  return useQuery({
    queryKey: ['alarm-events', id],
    queryFn: () => callApi((api) => api.GET('/alarm-events/{id}', { params: { path: { id } } })),
  });
}

/** Never queued: an acknowledgement tells colleagues that someone has the alarm now. */
export function useAcknowledgeEvents(): UseMutationResult<
  Schemas['AcknowledgedEvents'],
  Error,
  Schemas['BulkAcknowledgementRequest']
> {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/alarm-events/acknowledge', { body })),
    onSuccess: ({ events }) => {
      for (const event of events) queryClient.setQueryData(['alarm-events', event.id], event);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      const contestedEvent = events.find((event) => event.ack_by !== user.id);
      if (contestedEvent)
        showToast({ title: t('alarms.alreadyAcknowledged', { name: contestedEvent.ack_by_name }) });
    },
    meta: { invalidates: ['alarm-events', 'home'] },
  });
}
