import i18next, { t } from 'i18next';

import type { Schemas } from '@/lib/api/types';
import { getCurrentLanguage } from '@/lib/i18n';

/** Unlike a live value, a sample keeps seven digits: it is compared with the device's own display. */
export function formatSampleValue({ value, unit }: Pick<Schemas['BrowsedNode'], 'value' | 'unit'>): string {
  if (value === null) return '—';
  if (typeof value === 'boolean') return t(value ? 'tags.on' : 'tags.off');
  if (typeof value === 'string') return value;
  return `${Number.isSafeInteger(value) ? value : Number(value.toPrecision(7))} ${unit}`.trim();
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
