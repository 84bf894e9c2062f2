import { t } from 'i18next';

import { callApi } from '@/lib/api/client';
import { deleteLocalMedia, uploadLocalMedia, type LocalMedia } from '@/lib/files/local-media';
import { invalidateResources } from '@/lib/query-client';
import type { QueueKind, SendContext } from '@/lib/queue/types';

import {
  getWorkOrderQuery,
  updateCachedWorkOrder,
  WORK_LIST_RESOURCES,
  type Step,
  type WorkOrder,
} from './queries';
import { addResult } from './queued-changes';
import { formatResultValue, STEP_ICONS } from './steps';

export type WorkEvent = {
  workOrderId: string;
  /** Names the order on the sync screen, even after the user has lost access to it. */
  workOrderLabel: string;
  occurredAt: string;
};

export type ResultEvent = WorkEvent & {
  stepId: string;
  stepType: Step['type'];
  stepHeading: string;
  value: string | null;
  unit: string;
  isOutOfRange: boolean;
  note: string;
  photoId: string | null;
  /** Null if `photoId` belongs to an earlier result. */
  photoFile: LocalMedia | null;
  signature: string;
};

type FollowUpEvent = WorkEvent & { stepId: string; resultId: string; description: string };

type TrainingRunEvent = WorkEvent & {
  procedureVersionId: string;
  /** What the runner shows until the server has stored the run. */
  workOrder: WorkOrder;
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

const resultKind: QueueKind<ResultEvent> = {
  async send({ workOrderId, occurredAt, stepId, value, note, photoId, photoFile, signature }, context) {
    if (photoFile) await uploadLocalMedia(photoFile);
    context.assertSignedIn();
    const body = {
      id: context.id,
      step_id: stepId,
      recorded_at: occurredAt,
      value,
      note,
      photo_id: photoId,
      signature,
    };
    const result = await callApi((api) =>
      api.POST('/work-orders/{id}/results', { params: { path: { id: workOrderId } }, body }),
    );
    if (result.late_reason) return { lateReasonCode: `work_order_${result.late_reason}` };
    await updateCachedWorkOrder(
      context.queryClient,
      workOrderId,
      (cached) => cached && addResult(cached, result),
    );
    // The cancelled fetch may have been bringing a colleague's change.
    void context.queryClient.invalidateQueries({ queryKey: getWorkOrderQuery(workOrderId).queryKey });
    return undefined;
  },
  describe: ({ workOrderLabel, stepType, stepHeading, value, unit }) => ({
    icon: STEP_ICONS[stepType],
    title:
      value === null ? stepHeading : `${stepHeading}: ${formatResultValue(value, { type: stepType, unit })}`,
    subtitle: workOrderLabel,
  }),
  release: async ({ photoFile }) => photoFile && deleteLocalMedia(photoFile),
};

const followUpKind: QueueKind<FollowUpEvent> = {
  async send({ workOrderId, resultId, description }, context) {
    const request = { params: { path: { id: workOrderId } }, body: { result_id: resultId, description } };
    await storeWorkOrder(await callApi((api) => api.POST('/work-orders/{id}/follow-ups', request)), context);
  },
  describe: ({ workOrderLabel }) => ({
    icon: 'wrench',
    title: t('verification.followUp.queued'),
    subtitle: workOrderLabel,
  }),
};

const trainingRunKind: QueueKind<TrainingRunEvent> = {
  async send({ workOrderId: id, procedureVersionId, occurredAt }, context) {
    const body = { id, procedure_version_id: procedureVersionId, started_at: occurredAt };
    await callApi((api) => api.POST('/training-runs', { body }));
    context.assertSignedIn();
    await storeWorkOrder(
      await callApi((api) => api.GET('/work-orders/{id}', { params: { path: { id } } })),
      context,
    );
  },
  describe: ({ workOrderLabel }) => ({
    icon: 'training',
    title: t('sync.trainingStarted'),
    subtitle: workOrderLabel,
  }),
};

export const workQueueKinds = {
  'training-run': trainingRunKind,
  'work-result': resultKind,
  'work-start': startKind,
  'work-completion': completionKind,
  'work-follow-up': followUpKind,
};
