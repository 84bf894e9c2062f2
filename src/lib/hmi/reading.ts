// A widget's scale, format and colour rules. The 2D tiles and the AR panels both draw a `Reading`.
import { t } from 'i18next';

import type { ColorName } from '@/constants/colors';
import type { Schemas } from '@/lib/api/types';
import { formatBareValue, type TagFormat } from '@/lib/tag-values';

type Scale = Schemas['Scale'];

export type Reading = {
  /** The formatted value, or a dash. */
  text: string;
  unit: string;
  /** The value's position on the scale, from 0 to 1; null without a number. */
  fraction: number | null;
  /** The normal band's start and end, as fractions of the scale. */
  normalBand: [number, number] | null;
  /** Of the bar, the arc or the model. `foreground` means normal. */
  color: ColorName;
  /** False while the value is missing, doubtful or old. */
  isLive: boolean;
  /** Says why the value is not live, or that it is outside the normal band. */
  note: string | null;
};

export type ReadingInput = {
  sample: Pick<Schemas['Sample'], 'value' | 'quality'> | undefined;
  isOffline: boolean;
  /** When the connection was lost, formatted. */
  lastSeenText: string | null;
};

export const DEFAULT_SCALE: Scale = {
  min: 0,
  max: 100,
  normal_min: null,
  normal_max: null,
  unit: '',
  precision: 1,
};

const NO_VALUE = '—';
const PRIORITY_COLORS: ColorName[] = ['priority-1', 'priority-2', 'priority-3', 'priority-4'];

export function getPriorityColor(priority: number): ColorName {
  return PRIORITY_COLORS[priority - 1] ?? 'priority-1';
}

export function computeReading(
  { config, tag, alarm_priority }: { config: Scale; tag: TagFormat | null; alarm_priority: number | null },
  input: ReadingInput,
): Reading {
  const { sample } = input;
  const value = tag && sample && sample.quality !== 'bad' ? sample.value : null;
  const caveat = tag ? getCaveat(input) : t('hmi.noTag');
  const deviation = typeof value === 'number' ? describeDeviation(value, config) : null;

  const getColor = (): ColorName => {
    if (value === null || input.isOffline) return 'muted';
    // An uncertain sample can trigger an alarm, so the alarm's colour comes first.
    if (alarm_priority !== null) return getPriorityColor(alarm_priority);
    if (caveat) return 'muted';
    return deviation ? 'warning' : 'foreground';
  };
  const getText = () => {
    if (value === null || !tag) return NO_VALUE;
    return typeof value === 'number' ? formatFixed(value, config.precision) : formatBareValue(value, tag);
  };
  const getFraction = () => {
    if (typeof value === 'boolean') return Number(value);
    return typeof value === 'number' ? scaleValue(value, config) : null;
  };

  return {
    text: getText(),
    unit: typeof value === 'number' ? config.unit : '',
    fraction: getFraction(),
    normalBand: getNormalBand(config),
    color: getColor(),
    isLive: caveat === null,
    note: caveat ?? (alarm_priority === null ? deviation : null),
  };
}

/** An alarm has no scale or precision of its own. */
export function computeAlarmReading(alarm: Schemas['MapAlarm'], input: ReadingInput): Reading {
  const config = { ...DEFAULT_SCALE, unit: alarm.unit };
  const reading = computeReading({ config, tag: alarm, alarm_priority: alarm.priority }, input);
  const value = input.sample?.value ?? null;
  return reading.fraction === null || value === null
    ? reading
    : { ...reading, text: formatBareValue(value, alarm) };
}

export function formatReading({ text, unit }: Reading): string {
  return `${text} ${unit}`.trim();
}

function getCaveat({ sample, isOffline, lastSeenText }: ReadingInput): string | null {
  if (isOffline)
    return sample && lastSeenText ? t('tags.offlineSince', { time: lastSeenText }) : t('common.offline');
  if (!sample) return t('hmi.waiting');
  return sample.quality === 'good' ? null : t(`tags.qualities.${sample.quality}`);
}

function describeDeviation(value: number, { normal_min, normal_max }: Scale): string | null {
  if (normal_min !== null && value < normal_min) return t('hmi.belowNormal');
  return normal_max !== null && value > normal_max ? t('hmi.aboveNormal') : null;
}

function scaleValue(value: number, { min, max }: Scale): number {
  return Math.min(Math.max((value - min) / (max - min), 0), 1);
}

function getNormalBand(scale: Scale): Reading['normalBand'] {
  if (scale.normal_min === null && scale.normal_max === null) return null;
  return [scaleValue(scale.normal_min ?? scale.min, scale), scaleValue(scale.normal_max ?? scale.max, scale)];
}

function formatFixed(value: number, precision: number): string {
  // Rounding first turns -0.04 into "0.0" instead of "-0.0".
  return Number(value.toFixed(precision)).toFixed(precision);
}

const GAUGE_SWEEP = (4 * Math.PI) / 3;
const ARC_SEGMENT_COUNT = 48;

/** Returns a gauge's arc between two fractions of its scale, around the origin, with y up. */
export function computeGaugeArc(start: number, end: number, radius: number): [number, number][] {
  const segmentCount = Math.max(1, Math.ceil((end - start) * ARC_SEGMENT_COUNT));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const angle = (start + ((end - start) * index) / segmentCount - 0.5) * GAUGE_SWEEP;
    return [radius * Math.sin(angle), radius * Math.cos(angle)];
  });
}
