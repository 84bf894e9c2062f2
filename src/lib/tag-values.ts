import { t } from 'i18next';

import type { Schemas } from './api/types';
import { formatNumber, isolateLeftToRight } from './numbers';

export type TagFormat = Pick<Schemas['Tag'], 'unit' | 'data_type'>;

type AlarmRule = Pick<Schemas['Alarm'], 'condition' | 'threshold'> & { tag: TagFormat };

/** Formats `value` without its unit. */
export function formatBareValue(value: number | boolean | string, tag: TagFormat): string {
  if (tag.data_type === 'bool') return t(value ? 'tags.on' : 'tags.off');
  return typeof value === 'number' ? formatNumber(value) : String(value);
}

/** Formats `value` with its unit, for use inside a sentence. */
export function formatValue(value: number | boolean | string, tag: TagFormat): string {
  const text = formatBareValue(value, tag);
  return tag.data_type === 'number' ? isolateLeftToRight(`${text} ${tag.unit}`.trim()) : text;
}

export function describeRule({ condition, threshold, tag }: AlarmRule): string {
  return t(`alarms.rules.${condition}`, { value: formatValue(threshold, tag) });
}

export function describeTag(tag: Pick<Schemas['Tag'], 'name' | 'device_name'>): string {
  return [tag.device_name, tag.name].filter(Boolean).join(' · ');
}
