import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { WorkOrder, WorkOrderSummary } from './queries';

export type DueGroup = 'overdue' | 'today' | 'tomorrow' | 'week' | 'later' | 'training';

export function isOpen({ state }: Pick<WorkOrderSummary, 'state'>): boolean {
  return state === 'assigned' || state === 'in_progress';
}

/** `completed_by` is set only once the completion has reached the server. */
export function isBillable({ completed_by, is_training_run }: WorkOrder): boolean {
  return completed_by !== null && !is_training_run;
}

/** Days are calendar days in the phone's time zone. A training run has no deadline. */
export function getDueGroup(
  workOrder: Pick<WorkOrderSummary, 'due_at' | 'is_training_run'>,
  currentTime: number,
): DueGroup {
  if (workOrder.is_training_run) return 'training';
  if (Date.parse(workOrder.due_at) < currentTime) return 'overdue';
  const dayCount = differenceInCalendarDays(workOrder.due_at, currentTime);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount <= 7 ? 'week' : 'later';
}
