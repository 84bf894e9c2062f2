import type { Schemas } from '@/lib/api/types';

export type Trigger = Schemas['WorkOrderTrigger'];

const GROUPS = ['calendar', 'meter', 'alarm', 'paused'] as const;

export function getTriggerGroup(trigger: Trigger): (typeof GROUPS)[number] {
  return trigger.enabled ? trigger.kind : 'paused';
}

/** The part of a meter's interval that has been used, from 0 to 1. */
export function getMeterFraction({ meter_progress, interval }: Trigger): number {
  return interval ? Math.min(meter_progress / interval, 1) : 0;
}

/** Sorts by group, and within a group by what is due next. */
export function sortTriggers(triggers: Trigger[]): Trigger[] {
  const getGroupIndex = (trigger: Trigger) => GROUPS.indexOf(getTriggerGroup(trigger));
  const getNextTime = ({ next_occurrence_at }: Trigger) =>
    next_occurrence_at ? Date.parse(next_occurrence_at) : 0;
  return [...triggers].sort(
    (first, second) =>
      getGroupIndex(first) - getGroupIndex(second) ||
      getNextTime(first) - getNextTime(second) ||
      getMeterFraction(second) - getMeterFraction(first) ||
      first.procedure_title.localeCompare(second.procedure_title),
  );
}
