import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { z } from 'zod';

import { decimalText } from '@/lib/form-schemas';
import { rateText } from '@/lib/work/rates';

import type { Trigger } from './ordering';

export const TRIGGER_KINDS = ['alarm', 'calendar', 'meter'] as const;
export const CALENDAR_UNITS = ['days', 'weeks', 'months'] as const;
export const METER_UNITS = ['run_hours', 'counts'] as const;

const MAX_DUE_AFTER_HOURS = 8760;
const START_OF_DAY_SHIFT = { hours: 8, minutes: 0, seconds: 0, milliseconds: 0 };

export type TriggerValues = {
  kind: Trigger['kind'];
  alarm_id: string | null;
  tag_id: string | null;
  starts_at: string;
  interval: string;
  interval_unit: NonNullable<Trigger['interval_unit']>;
  procedure_id: string | null;
  assignee_ids: string[];
  device_id: string | null;
  priority: number;
  due_after_hours: string;
  rate_per_hour: string;
  enabled: boolean;
};

const requiredId = z.string().nullable().pipe(z.string('required'));
const interval = decimalText.pipe(z.int('interval_invalid').min(1, 'interval_invalid'));

const orderSchema = z.object({
  procedure_id: requiredId,
  assignee_ids: z.array(z.string()).min(1, 'assignee_required'),
  due_after_hours: decimalText.pipe(
    z.int('due_after_invalid').min(1, 'due_after_invalid').max(MAX_DUE_AFTER_HOURS, 'due_after_invalid'),
  ),
  rate_per_hour: rateText,
  enabled: z.boolean(),
});

const kindSchema = z.discriminatedUnion('kind', [
  orderSchema.extend({ kind: z.literal('alarm'), alarm_id: requiredId }),
  orderSchema.extend({
    kind: z.literal('calendar'),
    starts_at: z.string(),
    interval,
    interval_unit: z.enum(CALENDAR_UNITS),
    device_id: z.string().nullable(),
    priority: z.number(),
  }),
  orderSchema.extend({
    kind: z.literal('meter'),
    tag_id: requiredId,
    interval,
    interval_unit: z.enum(METER_UNITS),
    priority: z.number(),
  }),
]);

/** Validates and keeps only the fields of the chosen kind. The form holds those of every kind. */
export const triggerSchema = kindSchema as unknown as z.ZodType<z.output<typeof kindSchema>, TriggerValues>;

export function getTriggerValues(trigger: Trigger | null, alarmId?: string): TriggerValues {
  return {
    kind: trigger?.kind ?? 'alarm',
    alarm_id: trigger?.alarm_id ?? alarmId ?? null,
    tag_id: trigger?.tag_id ?? null,
    starts_at: trigger?.starts_at ?? set(addDays(Date.now(), 1), START_OF_DAY_SHIFT).toISOString(),
    interval: String(trigger?.interval ?? ''),
    interval_unit: trigger?.interval_unit ?? 'weeks',
    procedure_id: trigger?.procedure_id ?? null,
    assignee_ids: trigger?.assignee_ids ?? [],
    device_id: trigger?.device_id ?? null,
    priority: trigger?.priority ?? 3,
    due_after_hours: String(trigger?.due_after_hours ?? 24),
    rate_per_hour: trigger?.rate_per_hour ?? '',
    enabled: trigger?.enabled ?? true,
  };
}
