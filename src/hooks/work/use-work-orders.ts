import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useCurrentUser, useHasRole } from '@/hooks/session/use-current-user';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { fetchAllPages } from '@/lib/api/paging';
import type { QueryOf, Schemas } from '@/lib/api/types';
import { isOpen } from '@/lib/work/due-groups';
import {
  getWorkOrderQuery,
  updateCachedWorkOrder,
  WORK_LIST_RESOURCES,
  type WorkOrder,
  type WorkOrderSummary,
} from '@/lib/work/queries';
import {
  applyQueuedChanges,
  getQueuedTrainingRuns,
  listStepEntries,
  type StepEntry,
} from '@/lib/work/queued-changes';
import { useQueueStore } from '@/stores/queue-store';

type DerivedQuery<Data> = { data: Data | undefined; error: Error | null; refetch: () => unknown };

/** A work order with this phone's queued changes applied. */
export type WorkOrderView = { workOrder: WorkOrder; entries: StepEntry[]; canRun: boolean };

export function useWorkOrders(query: QueryOf<'/work-orders'>): PagedQuery<WorkOrderSummary> {
  return usePagedQuery({
    queryKey: ['work-order-lists', query],
    fetchPage: (cursor) =>
      callApi((api) => api.GET('/work-orders', { params: { query: { ...query, cursor } } })),
  });
}

/** The user's open orders by due time, then their training runs. Available offline. */
export function useMyWorkOrders(): DerivedQuery<WorkOrderSummary[]> {
  const filter = { state: 'open', assignee_id: useCurrentUser().id } as const;
  const queuedRuns = getQueuedTrainingRuns(useQueueStore((state) => state.items));
  const { data, error, refetch } = useQuery({
    queryKey: ['work-order-lists', 'mine'],
    queryFn: () =>
      fetchAllPages((page) =>
        callApi((api) => api.GET('/work-orders', { params: { query: { ...filter, ...page } } })),
      ),
    meta: { isPersisted: true },
  });
  const workOrders = data && [
    ...data.filter((workOrder) => !workOrder.is_training_run),
    ...data.filter((workOrder) => workOrder.is_training_run),
    ...queuedRuns.filter((run) => !data.some((workOrder) => workOrder.id === run.id)),
  ];
  return { data: workOrders, error, refetch };
}

/** Returns `summary`, or the cached order if that is as recent, with the queued changes applied. */
export function useLatestSummary(summary: WorkOrderSummary): WorkOrderSummary {
  const { data: cached } = useQuery({ ...getWorkOrderQuery(summary.id), enabled: false });
  const items = useQueueStore((state) => state.items);
  const isCacheCurrent =
    cached !== undefined && Date.parse(cached.updated_at) >= Date.parse(summary.updated_at);
  return applyQueuedChanges(isCacheCurrent ? cached : summary, items);
}

export function useWorkOrder(id: string): DerivedQuery<WorkOrderView> {
  const user = useCurrentUser();
  const isManagement = useHasRole(MANAGEMENT_ROLES);
  const items = useQueueStore((state) => state.items);
  const queuedRun = getQueuedTrainingRuns(items).find((run) => run.id === id);
  const { data, error, refetch } = useQuery({ ...getWorkOrderQuery(id), enabled: !queuedRun });

  // The cache keeps the order of a contractor from whom it has since been taken.
  const isWithdrawn = error instanceof ApiError && error.status === 404;
  const stored = queuedRun ?? (isWithdrawn ? undefined : data);
  if (!stored) return { data: undefined, error, refetch };
  const workOrder = applyQueuedChanges(stored, items);
  const canRun = isOpen(workOrder) && (isManagement || workOrder.assignee_ids.includes(user.id));
  return { data: { workOrder, entries: listStepEntries(stored, items, user), canRun }, error, refetch };
}

function useWorkOrderMutation<Input>(
  mutationFn: (input: Input) => Promise<WorkOrder>,
  { isErrorInline = true } = {},
): UseMutationResult<WorkOrder, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (workOrder) => updateCachedWorkOrder(queryClient, workOrder.id, () => workOrder),
    meta: { invalidates: WORK_LIST_RESOURCES, isErrorInline },
  });
}

export function useCreateWorkOrder(): UseMutationResult<WorkOrder, Error, Schemas['WorkOrderRequest']> {
  return useWorkOrderMutation((body) => callApi((api) => api.POST('/work-orders', { body })));
}

export function useUpdateWorkOrder(
  id: string,
): UseMutationResult<WorkOrder, Error, Schemas['PatchedWorkOrderRequest']> {
  return useWorkOrderMutation((body) =>
    callApi((api) => api.PATCH('/work-orders/{id}', { params: { path: { id } }, body })),
  );
}

export function useAssignWorkOrder(id: string): UseMutationResult<WorkOrder, Error, void> {
  return useWorkOrderMutation(
    () => callApi((api) => api.POST('/work-orders/{id}/assign', { params: { path: { id } } })),
    { isErrorInline: false },
  );
}

export function useCancelWorkOrder(
  id: string,
): UseMutationResult<WorkOrder, Error, Schemas['WorkOrderCancellationRequest']> {
  return useWorkOrderMutation((body) =>
    callApi((api) => api.POST('/work-orders/{id}/cancel', { params: { path: { id } }, body })),
  );
}

export function useCorrectTimes(
  id: string,
): UseMutationResult<WorkOrder, Error, Schemas['TimeCorrectionRequest']> {
  return useWorkOrderMutation((body) =>
    callApi((api) => api.POST('/work-orders/{id}/correct-times', { params: { path: { id } }, body })),
  );
}
