import { t } from 'i18next';

import type { IconName } from '@/constants/icons';
import { isolateLeftToRight } from '@/lib/numbers';

import type { Step } from './queries';

type Attachment = Step['attachments'][number];
type Limits = Pick<Step, 'min' | 'max' | 'unit'>;

export const STEP_ICONS: Record<Step['type'], IconName> = {
  instruction: 'document',
  data: 'gauge',
  photo: 'camera',
  check: 'checkAll',
  signature: 'signature',
};

export const ATTACHMENT_ICONS: Record<Attachment['kind'], IconName> = {
  image: 'image',
  video: 'play',
  link: 'link',
  pdf: 'pdf',
  model: 'model',
};

const MAX_LABEL_LENGTH = 32;

/** Returns the attachment's name, or else the host of its link, short enough for a chip. */
export function getAttachmentLabel({ name, url }: Pick<Attachment, 'name' | 'url'>): string {
  const characters = [...(name || (url.split('/')[2] ?? url))];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** The first line of a step's text is its heading. */
export function splitStepText(text: string): { heading: string; details: string } {
  const [heading = '', ...otherLines] = text.trim().split('\n');
  return { heading: heading.trim(), details: otherLines.join('\n').trim() };
}

export function isOutOfRange(value: number, { min, max }: Limits): boolean {
  return (min !== null && value < min) || (max !== null && value > max);
}

export function formatReading(value: string | number, unit: string): string {
  return isolateLeftToRight(`${value} ${unit}`.trim());
}

export function formatResultValue(value: string, { type, unit }: Pick<Step, 'type' | 'unit'>): string {
  if (type === 'check') return t(value === 'pass' ? 'verification.check.pass' : 'verification.check.fail');
  return type === 'signature' ? value : formatReading(value, unit);
}

export function describeRange({ min, max, unit }: Limits): string | null {
  if (min === null)
    return max === null ? null : t('work.runner.expectedMax', { max: formatReading(max, unit) });
  if (max === null) return t('work.runner.expectedMin', { min: formatReading(min, unit) });
  return t('work.runner.expectedRange', { min: formatReading(min, ''), max: formatReading(max, unit) });
}
