import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useEventInvalidation } from '@/hooks/realtime/use-event-invalidation';
import { useSocketEvent } from '@/hooks/realtime/use-socket';
import { useHasRole } from '@/hooks/session/use-current-user';
import { syncOfflineMedia } from '@/lib/files/media-downloads';
import {
  getProcedureQuery,
  getWorkOrderQuery,
  WORK_LIST_RESOURCES,
  type Step,
  type WorkOrder,
} from '@/lib/work/queries';

import { useProcedures } from './use-procedures';
import { useMyWorkOrders } from './use-work-orders';

type StepsQuery = { data?: { steps: Step[] } };

/** Keeps the user's open orders, a trainee's procedures and their attachments on the phone, and current. */
export function useOfflineWork(): void {
  const queryClient = useQueryClient();
  useEventInvalidation('work_order:update', WORK_LIST_RESOURCES);
  useSocketEvent('work_order:update', ({ id }) => {
    void queryClient.invalidateQueries({ queryKey: getWorkOrderQuery(id).queryKey });
  });
  useSocketEvent('alarm:event', ({ alarm_id }) => {
    void queryClient.invalidateQueries({
      queryKey: ['work-orders'],
      predicate: ({ state }) => (state.data as WorkOrder | undefined)?.linked_alarm?.alarm_id === alarm_id,
    });
  });

  const workOrders = useMyWorkOrders().data;
  const workOrderQueries = useQueries({
    queries: (workOrders ?? [])
      .filter(({ number }) => number > 0) // A queued training run is not on the server yet.
      .map(({ id }) => getWorkOrderQuery(id)),
  });
  useOfflineAttachments('work', workOrders && workOrderQueries);

  // A trainee's list holds only training procedures. It is the query that their Work tab shows.
  const isTrainee = useHasRole(['trainee']);
  const procedureQuery = useProcedures({}, { enabled: isTrainee });
  const { data: procedures, fetchNextPage, hasNextPage, isFetching, isError } = procedureQuery;
  const needsNextPage = isTrainee && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, procedures?.length, fetchNextPage]);
  const trainings = isTrainee ? procedures : [];
  const trainingQueries = useQueries({
    queries: (trainings ?? []).map(({ id }) => getProcedureQuery(id)),
  });
  useOfflineAttachments('training', trainings && trainingQueries);
}

/** Waits for every one of `queries`, because a partial list would delete files that are still needed. */
function useOfflineAttachments(collection: string, queries: StepsQuery[] | undefined) {
  const steps = queries?.flatMap((query) => query.data?.steps ?? []) ?? [];
  const files = steps.flatMap((step) => step.attachments.flatMap((attachment) => attachment.media ?? []));

  // A reconnection invalidates this query like any other, and a renewed URL changes its key.
  useQuery({
    queryKey: ['offline-media', collection, files.map(({ id, name, url }) => ({ id, name, url }))] as const,
    queryFn: ({ queryKey }) => syncOfflineMedia(collection, queryKey[2]).then(() => null),
    enabled: queries?.every((query) => query.data !== undefined) ?? false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
