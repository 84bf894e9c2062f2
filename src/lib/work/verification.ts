/** Gates and sensor tolerance. The server applies the same rules; these work offline. */

import type { Step } from './queries';
import type { StepEntry } from './queued-changes';

/** `failedEntry` is undefined while the gate has no result. */
export type ClosedGate = { step: Step; index: number; failedEntry: StepEntry | undefined };

// In binary floating point, 6.4 - 6.1 exceeds a tolerance of 0.3.
const ROUNDING_ERROR = 1e-9;

/** Returns the first gate ahead of the step at `beforeIndex` whose latest result is missing or out of range. */
export function findClosedGate(
  steps: Step[],
  entries: StepEntry[],
  beforeIndex: number,
): ClosedGate | undefined {
  return steps
    .slice(0, beforeIndex)
    .flatMap((step, index) => {
      const entry = entries.findLast(({ step_id }) => step_id === step.id);
      return step.is_gate && (!entry || entry.out_of_range) ? [{ step, index, failedEntry: entry }] : [];
    })
    .at(0);
}

export function exceedsTolerance(value: number, sensorValue: number, tolerance: number | null): boolean {
  return tolerance !== null && Math.abs(value - sensorValue) > tolerance + ROUNDING_ERROR;
}
