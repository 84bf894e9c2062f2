/** Shows a work order as it will be once the queue has been sent. */

import type { Schemas } from '@/lib/api/types';
import type { QueueItem } from '@/lib/queue/kinds';

import { isOpen } from './due-groups';
import type { Step, WorkOrder, WorkOrderSummary } from './queries';
import type { ResultEvent } from './queue-kinds';

export type StepEntry = Pick<
  Schemas['StepResult'],
  | 'id'
  | 'step_id'
  | 'value'
  | 'note'
  | 'out_of_range'
  | 'photo_id'
  | 'photo'
  | 'recorded_by'
  | 'recorded_at'
  | 'signature'
  | 'sensor_value'
  | 'has_sensor_mismatch'
> & {
  isQueued: boolean;
  /** The photo on this phone, until it is uploaded. */
  photoFile: ResultEvent['photoFile'];
};

export function getWorkLane(workOrderId: string): string {
  return `work-order:${workOrderId}`;
}

function getPendingItems(workOrderId: string, items: QueueItem[]): QueueItem[] {
  return items.filter((item) => item.lane === getWorkLane(workOrderId) && item.status === 'pending');
}

export function applyQueuedChanges<Order extends WorkOrderSummary>(
  workOrder: Order,
  items: QueueItem[],
): Order {
  return getPendingItems(workOrder.id, items).reduce(applyItem, workOrder);
}

function applyItem<Order extends WorkOrderSummary>(workOrder: Order, item: QueueItem): Order {
  if (!isOpen(workOrder)) return workOrder;
  switch (item.kind) {
    case 'work-start':
      return markStarted(workOrder, item.payload.occurredAt);
    case 'work-result':
      return markStepDone(workOrder, item.payload.stepId, item.payload.occurredAt);
    case 'work-completion':
      return { ...workOrder, state: 'completed', completed_at: item.payload.occurredAt };
    default:
      return workOrder;
  }
}

function markStarted<Order extends WorkOrderSummary>(workOrder: Order, occurredAt: string): Order {
  return { ...workOrder, state: 'in_progress', started_at: workOrder.started_at ?? occurredAt };
}

function markStepDone<Order extends WorkOrderSummary>(
  workOrder: Order,
  stepId: string,
  occurredAt: string,
): Order {
  const completed_step_ids = [...new Set([...workOrder.completed_step_ids, stepId])];
  return { ...markStarted(workOrder, occurredAt), completed_step_ids };
}

export function addResult(workOrder: WorkOrder, result: Schemas['StepResult']): WorkOrder {
  if (workOrder.results.some(({ id }) => id === result.id)) return workOrder;
  return {
    ...markStepDone(workOrder, result.step_id, result.recorded_at),
    results: [...workOrder.results, result],
  };
}

/** Returns the training runs that the server has not stored yet. */
export function getQueuedTrainingRuns(items: QueueItem[]): WorkOrder[] {
  return items.flatMap((item) => (item.kind === 'training-run' ? [item.payload.workOrder] : []));
}

/** Returns the results that are not late, oldest first: the server's, then those still in the queue. */
export function listStepEntries(
  workOrder: WorkOrder,
  items: QueueItem[],
  user: Schemas['UserSummary'],
): StepEntry[] {
  const storedResults = workOrder.results.filter((result) => result.late_reason === null);
  const queuedResults = getPendingItems(workOrder.id, items)
    .filter((item) => item.kind === 'work-result')
    .filter((item) => !workOrder.results.some((result) => result.id === item.id));

  // A result that only changes a note refers to the photo of an earlier one.
  const findPhoto = (photoId: string | null) => ({
    photo: storedResults.find((result) => result.photo_id === photoId)?.photo ?? null,
    photoFile: queuedResults.find(({ payload }) => payload.photoId === photoId)?.payload.photoFile ?? null,
  });
  return [
    ...storedResults.map((result) => ({ ...result, isQueued: false, photoFile: null })),
    ...queuedResults.map(({ id, payload }) => ({
      id,
      step_id: payload.stepId,
      value: payload.value,
      note: payload.note,
      out_of_range: payload.isOutOfRange,
      photo_id: payload.photoId,
      ...findPhoto(payload.photoId),
      signature: payload.signature,
      sensor_value: null,
      has_sensor_mismatch: false,
      recorded_by: user,
      recorded_at: payload.occurredAt,
      isQueued: true,
    })),
  ];
}

export function hasQueuedFollowUp(workOrderId: string, stepId: string, items: QueueItem[]): boolean {
  return getPendingItems(workOrderId, items).some(
    (item) => item.kind === 'work-follow-up' && item.payload.stepId === stepId,
  );
}

export function isStepDone(workOrder: WorkOrderSummary, step: Step): boolean {
  return workOrder.completed_step_ids.includes(step.id);
}

/** Returns the 1-based numbers of the required steps that have no result. */
export function getMissingStepNumbers(workOrder: WorkOrder): number[] {
  return workOrder.steps.flatMap((step, index) =>
    step.required && !isStepDone(workOrder, step) ? [index + 1] : [],
  );
}
