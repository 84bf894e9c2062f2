/** What a user does to a work order. Each action is queued, online too, and resolves once it is on disk. */

import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { parseDecimal } from '@/lib/numbers';
import { getServerTimestamp } from '@/lib/server-time';
import { enqueueItem } from '@/stores/queue-store';

import type { Step, WorkOrder, WorkOrderSummary } from './queries';
import type { ResultEvent, WorkEvent } from './queue-kinds';
import { getWorkLane, type StepEntry } from './queued-changes';
import { formatResultValue, isOutOfRange, splitStepText } from './steps';

export type WorkOrderIdentity = Pick<WorkOrderSummary, 'id' | 'reference' | 'title'>;
export type StepInput = Partial<Pick<ResultEvent, 'value' | 'note' | 'photoId' | 'photoFile' | 'signature'>>;

const MAX_DESCRIPTION_LENGTH = 2000;

function createEvent({ id, reference, title }: WorkOrderIdentity): WorkEvent {
  const workOrderLabel = [reference, title].filter(Boolean).join(' · ');
  return { workOrderId: id, workOrderLabel, occurredAt: getServerTimestamp() };
}

export function startWorkOrder(workOrder: WorkOrderIdentity): Promise<void> {
  return enqueueItem({
    id: randomUUID(),
    kind: 'work-start',
    lane: getWorkLane(workOrder.id),
    payload: createEvent(workOrder),
  });
}

export function completeWorkOrder(workOrder: WorkOrderIdentity): Promise<void> {
  return enqueueItem({
    id: randomUUID(),
    kind: 'work-completion',
    lane: getWorkLane(workOrder.id),
    payload: createEvent(workOrder),
  });
}

export function recordResult(workOrder: WorkOrderIdentity, step: Step, input: StepInput): Promise<void> {
  const { value = null, note = '', photoId = null, photoFile = null, signature = '' } = input;
  const number = step.is_numeric ? parseDecimal(value ?? '') : null;
  const payload: ResultEvent = {
    ...createEvent(workOrder),
    stepId: step.id,
    stepType: step.type,
    stepHeading: splitStepText(step.text).heading,
    unit: step.unit,
    value,
    isOutOfRange: step.type === 'check' ? value === 'fail' : number !== null && isOutOfRange(number, step),
    note: note.trim(),
    photoId,
    photoFile,
    signature,
  };
  return enqueueItem({ id: randomUUID(), kind: 'work-result', lane: getWorkLane(workOrder.id), payload });
}

export function raiseFollowUp(workOrder: WorkOrderIdentity, step: Step, entry: StepEntry): Promise<void> {
  const finding = t('verification.followUp.description', {
    reference: workOrder.reference,
    heading: splitStepText(step.text).heading,
    value: formatResultValue(entry.value ?? '', step),
  });
  const description = `${finding}\n${entry.note}`.trim().slice(0, MAX_DESCRIPTION_LENGTH);
  const payload = { ...createEvent(workOrder), stepId: step.id, resultId: entry.id, description };
  return enqueueItem({ id: randomUUID(), kind: 'work-follow-up', lane: getWorkLane(workOrder.id), payload });
}

/** Returns the id of the new run. */
export async function startTraining(
  procedure: Schemas['Procedure'],
  user: Schemas['UserSummary'],
): Promise<string> {
  const workOrder = buildTrainingRun(procedure, { id: user.id, display_name: user.display_name });
  const payload = { ...createEvent(workOrder), procedureVersionId: procedure.version_id, workOrder };
  await enqueueItem({ id: workOrder.id, kind: 'training-run', lane: getWorkLane(workOrder.id), payload });
  return workOrder.id;
}

/** Returns the work order that the server will create, without the number that only the server can give. */
function buildTrainingRun(procedure: Schemas['Procedure'], user: Schemas['UserSummary']): WorkOrder {
  const startedAt = getServerTimestamp();
  return {
    id: randomUUID(),
    number: 0,
    reference: '',
    title: procedure.title,
    description: '',
    state: 'in_progress',
    priority: 3,
    is_training_run: true,
    procedure_id: procedure.id,
    procedure_version: procedure.version,
    steps: procedure.steps,
    step_count: procedure.step_count,
    completed_step_ids: [],
    results: [],
    activities: [],
    linked_alarm: null,
    follow_ups: [],
    assignees: [user],
    assignee_ids: [user.id],
    created_by: user,
    completed_by: null,
    device: null,
    alarm_event_id: null,
    device_id: null,
    device_name: null,
    due_at: startedAt,
    started_at: startedAt,
    updated_at: startedAt,
    completed_at: null,
    invoiced_at: null,
    has_time_anomaly: false,
    labour_hours: '0.00',
    rate_per_hour: null,
  };
}
