import i18next, { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { getCurrentLanguage } from '@/lib/i18n';
import { isolateLeftToRight } from '@/lib/numbers';

import { getModbusShape, parseModbusNodeId } from './modbus-address';

/** Unlike a live value, a sample keeps seven digits: it is compared with the device's own display. */
export function formatSampleValue({ value, unit }: Pick<Schemas['BrowsedNode'], 'value' | 'unit'>): string {
  if (value === null) return '—';
  if (typeof value === 'boolean') return t(value ? 'tags.on' : 'tags.off');
  if (typeof value === 'string') return value;
  const number = Number.isSafeInteger(value) ? value : Number(value.toPrecision(7));
  return `${Math.abs(number) > Number.MAX_SAFE_INTEGER ? number.toExponential() : number} ${unit}`.trim();
}

/** Where `tag` is read from, in the words of the tag form. */
export function describeAddress(tag: Schemas['Tag']): string {
  if (tag.source_kind !== 'modbus') return isolateLeftToRight(tag.node_id);
  const values = parseModbusNodeId(tag.node_id);
  const valueType = getModbusShape(values).isNumber && t(`addresses.valueTypes.${values.valueType}`);
  return [[values.address, values.bit].filter(Boolean).join('.'), valueType].filter(Boolean).join(' · ');
}

/** `ab12cd34` becomes `AB12 CD34`. */
export function formatFingerprint(hex: string): string {
  return hex.toUpperCase().replace(/(.{4})(?!$)/g, '$1 ');
}

/** Returns null for a `code` that this version of the app does not know. */
export function translateReason(
  group: 'sources.tagErrors' | 'sources.unsupported' | 'csv.rowErrors',
  code: string,
): string | null {
  const text: unknown = i18next.getResource(getCurrentLanguage(), 'translation', `${group}.${code}`);
  return typeof text === 'string' ? text : null;
}
