import { t } from 'i18next';

import type { IconName } from '@/constants/icons';
import type { Schemas } from '@/lib/api/types';

export type Widget = Schemas['Widget'];
export type WidgetKind = Widget['kind'];
export type ValueWidget = Extract<Widget, { kind: 'gauge' | 'meter' | 'trend' | 'model3d' }>;
export type FileWidget = Exclude<Widget, ValueWidget>;

export const WIDGET_ICONS: Record<WidgetKind, IconName> = {
  gauge: 'gauge',
  meter: 'meter',
  trend: 'chart',
  model3d: 'model',
  image: 'image',
  link: 'link',
};

export function isValueKind(kind: WidgetKind): kind is ValueWidget['kind'] {
  return kind !== 'image' && kind !== 'link';
}

export function isValueWidget(widget: Widget): widget is ValueWidget {
  return isValueKind(widget.kind);
}

export function getWidgetTitle({ config, tag, media, kind }: Widget): string {
  return config.title || tag?.name || media?.name || t(`hmi.kinds.${kind}`);
}

export function getUrlHost(url: string): string {
  return url.replace(/^https?:\/\//i, '').split(/[/?#]/)[0] ?? '';
}

/** Says where an image or a link leads. */
export function describeTarget(widget: FileWidget): string {
  if (widget.kind === 'image') return t(widget.media ? 'hmi.kinds.image' : 'hmi.notSetUp');
  return widget.media ? t('hmi.pdf') : getUrlHost(widget.config.url) || t('hmi.notSetUp');
}
