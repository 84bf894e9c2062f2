import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import { isWebLink } from '@/lib/links';
import { parseDecimal } from '@/lib/numbers';

import { DEFAULT_SCALE } from './reading';
import { isValueKind, type Widget, type WidgetKind } from './widgets';

type ModelConfig = Schemas['ModelConfig'];

/** The builder's input. It holds the fields of every kind, so that switching kinds loses nothing. */
export type WidgetValues = Record<keyof Schemas['ScaleConfig'], string> & {
  kind: WidgetKind;
  tag_id: string | null;
  duration_hours: number;
  asset: ModelConfig['asset'];
  binding: ModelConfig['binding'];
  linkTarget: 'website' | 'pdf';
  url: string;
  media: Schemas['Media'] | null;
  anchor: Schemas['Anchor'] | null;
};

const MAX_PRECISION = 6;

export function formatScale(scale: Schemas['Scale']): Record<keyof Schemas['Scale'], string> {
  return {
    min: String(scale.min),
    max: String(scale.max),
    normal_min: String(scale.normal_min ?? ''),
    normal_max: String(scale.normal_max ?? ''),
    unit: scale.unit,
    precision: String(scale.precision),
  };
}

export function getWidgetValues(widget: Widget | null): WidgetValues {
  const defaults = { title: '', duration_hours: 24, asset: 'tank', binding: 'fill', url: '' } as const;
  const config = { ...DEFAULT_SCALE, ...defaults, ...widget?.config };
  return {
    ...config,
    ...formatScale(config),
    kind: widget?.kind ?? 'gauge',
    tag_id: widget?.tag_id ?? null,
    linkTarget: widget?.media?.kind === 'pdf' ? 'pdf' : 'website',
    media: widget?.media ?? null,
    anchor: widget?.anchor ?? null,
  };
}

/** Returns the kind of file that the widget needs, if it needs one. */
export function getMediaKind({ kind, asset, linkTarget }: WidgetValues): 'image' | 'pdf' | 'model' | null {
  if (kind === 'image') return 'image';
  if (kind === 'link' && linkTarget === 'pdf') return 'pdf';
  return kind === 'model3d' && asset === 'upload' ? 'model' : null;
}

export function getSelectedMedia(values: WidgetValues): Schemas['Media'] | null {
  return values.media?.kind === getMediaKind(values) ? values.media : null;
}

/** Returns an error code for each invalid field. A widget outside any hub needs an anchor. */
function findErrors(values: WidgetValues, hasHub: boolean): [keyof WidgetValues, string][] {
  const errors: [keyof WidgetValues, string][] = [];
  if (isValueKind(values.kind)) {
    // A 3D asset can stand still, without a tag.
    if (!values.tag_id && values.kind !== 'model3d') errors.push(['tag_id', 'choice_required']);
    for (const [lowName, highName, isRequired] of [
      ['min', 'max', true],
      ['normal_min', 'normal_max', false],
    ] as const) {
      for (const name of [lowName, highName]) {
        const isInvalid = (isRequired || values[name].trim()) && parseDecimal(values[name]) === null;
        if (isInvalid) errors.push([name, 'number_invalid']);
      }
      const [low, high] = [parseDecimal(values[lowName]), parseDecimal(values[highName])];
      if (low !== null && high !== null && low >= high) errors.push([highName, 'scale_reversed']);
    }
    if (parsePrecision(values.precision) === null) errors.push(['precision', 'precision_invalid']);
  }
  if (values.kind === 'link' && values.linkTarget === 'website' && !isWebLink(values.url.trim()))
    errors.push(['url', 'web_address_invalid']);
  if (getMediaKind(values) && !getSelectedMedia(values)) errors.push(['media', 'choice_required']);
  if (!hasHub && !values.anchor) errors.push(['anchor', 'anchor_required']);
  return errors;
}

export function createWidgetSchema(hasHub: boolean): z.ZodType<WidgetValues, WidgetValues> {
  return z.custom<WidgetValues>().superRefine((values, context) => {
    for (const [name, message] of findErrors(values, hasHub))
      context.addIssue({ code: 'custom', path: [name], message });
  });
}

function parsePrecision(text: string): number | null {
  const precision = parseDecimal(text);
  const isValid = precision !== null && Number.isInteger(precision) && precision >= 0;
  return isValid && precision <= MAX_PRECISION ? precision : null;
}

function parseScale(values: WidgetValues): Schemas['Scale'] {
  const min = parseDecimal(values.min) ?? DEFAULT_SCALE.min;
  const max = parseDecimal(values.max);
  return {
    min,
    max: max !== null && max > min ? max : min + DEFAULT_SCALE.max,
    normal_min: parseDecimal(values.normal_min),
    normal_max: parseDecimal(values.normal_max),
    unit: values.unit.trim(),
    precision: parsePrecision(values.precision) ?? DEFAULT_SCALE.precision,
  };
}

/** Returns the kind with its config. Input that is still invalid falls back to a default, for the preview. */
function buildKindAndConfig(values: WidgetValues) {
  const { kind, duration_hours, asset, binding } = values;
  const title = values.title.trim();
  const scaleConfig = { title, ...parseScale(values) };
  switch (kind) {
    case 'gauge':
      return { kind, config: scaleConfig };
    case 'meter':
      return { kind, config: scaleConfig };
    case 'trend':
      return { kind, config: { ...scaleConfig, duration_hours } };
    case 'model3d':
      return { kind, config: { ...scaleConfig, asset, binding } };
    case 'image':
      return { kind, config: { title } };
    case 'link':
      return { kind, config: { title, url: values.linkTarget === 'website' ? values.url.trim() : '' } };
  }
}

export function buildWidgetRequest(values: WidgetValues): Schemas['WidgetRequest'] {
  return {
    ...buildKindAndConfig(values),
    tag_id: isValueKind(values.kind) ? values.tag_id : null,
    media_id: getSelectedMedia(values)?.id ?? null,
  };
}

export function buildPreviewWidget(values: WidgetValues, tag: Schemas['TagSummary'] | null): Widget {
  return {
    ...buildKindAndConfig(values),
    id: 'preview',
    hub_id: null,
    tag_id: values.tag_id,
    tag: isValueKind(values.kind) ? tag : null,
    media: getSelectedMedia(values),
    anchor: values.anchor,
    alarm_priority: null,
    can_edit: true,
  };
}
