import { t } from 'i18next';

import { callApi } from '@/lib/api/client';
import { invalidateResources } from '@/lib/query-client';
import type { QueueKind, SendContext } from '@/lib/queue/types';

import { updateCachedWorkOrder, WORK_LIST_RESOURCES, type WorkOrder } from './queries';

export type WorkEvent = {
  workOrderId: string;
  /** Names the order on the sync screen, even after the user has lost access to it. */
  workOrderLabel: string;
  occurredAt: string;
};

async function storeWorkOrder(workOrder: WorkOrder, { queryClient }: SendContext): Promise<void> {
  await updateCachedWorkOrder(queryClient, workOrder.id, () => workOrder);
  invalidateResources(queryClient, WORK_LIST_RESOURCES);
}

const startKind: QueueKind<WorkEvent> = {
  async send({ workOrderId, occurredAt }, context) {
    const request = {
      params: { path: { id: workOrderId } },
      body: { id: context.id, started_at: occurredAt },
    };
    await storeWorkOrder(await callApi((api) => api.POST('/work-orders/{id}/start', request)), context);
  },
  describe: ({ workOrderLabel }) => ({ icon: 'play', title: t('sync.started'), subtitle: workOrderLabel }),
};

const completionKind: QueueKind<WorkEvent> = {
  async send({ workOrderId, occurredAt }, context) {
    const request = {
      params: { path: { id: workOrderId } },
      body: { id: context.id, completed_at: occurredAt },
    };
    await storeWorkOrder(await callApi((api) => api.POST('/work-orders/{id}/complete', request)), context);
  },
  describe: ({ workOrderLabel }) => ({
    icon: 'checkCircle',
    title: t('sync.completed'),
    subtitle: workOrderLabel,
  }),
};

export const workQueueKinds = {
  'work-start': startKind,
  'work-completion': completionKind,
};
