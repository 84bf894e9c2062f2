import type { Schemas } from './api/types';

type Rule = Pick<Schemas['Alarm'], 'condition' | 'threshold' | 'deadband'>;

/** Returns the threshold of a limit alarm and the value at which it clears. */
export function getAlarmLimit({
  condition,
  threshold,
  deadband,
}: Rule): { threshold: number; clearValue: number } | undefined {
  if (condition === 'gt') return { threshold, clearValue: threshold - deadband };
  if (condition === 'lt') return { threshold, clearValue: threshold + deadband };
  return undefined;
}
