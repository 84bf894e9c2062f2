import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type WorkOrder = Schemas['WorkOrder'];
export type WorkOrderSummary = Schemas['WorkOrderSummary'];
export type Step = Schemas['Step'];

export type DetailQuery<Data> = ReturnType<typeof queryOptions<Data, Error, Data, string[]>>;

/** The resources that any change to a work order makes stale, apart from the order itself. */
export const WORK_LIST_RESOURCES = ['work-order-lists', 'home'];

export function getWorkOrderQuery(id: string): DetailQuery<WorkOrder> {
  return queryOptions({
    queryKey: ['work-orders', id],
    queryFn: () => callApi((api) => api.GET('/work-orders/{id}', { params: { path: { id } } })),
    meta: { isPersisted: true },
  });
}

export function getProcedureQuery(id: string): DetailQuery<Schemas['Procedure']> {
  return queryOptions({
    queryKey: ['procedures', id],
    queryFn: () => callApi((api) => api.GET('/procedures/{id}', { params: { path: { id } } })),
    meta: { isPersisted: true },
  });
}

/** Updates the cached order `id`, after cancelling a fetch whose answer could predate the change. */
export async function updateCachedWorkOrder(
  queryClient: QueryClient,
  id: string,
  update: (cached: WorkOrder | undefined) => WorkOrder | undefined,
): Promise<void> {
  const { queryKey } = getWorkOrderQuery(id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, update);
}
