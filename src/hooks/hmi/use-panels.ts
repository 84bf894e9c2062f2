import { useQueries } from '@tanstack/react-query';

import { useArState } from '@/hooks/ar/use-ar-session';
import { createMediaUriQuery } from '@/hooks/media/use-media-uri';
import { createTagHistoryQuery } from '@/hooks/tags/use-tag-history';
import type { Schemas } from '@/lib/api/types';
import type { Point2 } from '@/lib/ar/geometry';
import type { Panel } from '@/lib/ar/panels';
import type { ArSession } from '@/lib/ar/session';
import { getSitePose } from '@/lib/ar/session-state';
import { buildFilePanel, buildValuePanel } from '@/lib/hmi/panels';
import { computeReading } from '@/lib/hmi/reading';
import { isValueWidget, type Widget } from '@/lib/hmi/widgets';
import { HOUR_MS } from '@/lib/time-range';

import { useReadingInputs } from './use-reading';

const POSITION_STEP_M = 0.5;

/** Returns, by media id, what AR can load each file from. A PDF shows as a card, so it needs none. */
export function useMediaUris(
  items: (Schemas['Media'] | null)[],
): Map<string | undefined, string | undefined> {
  const mediaById = new Map(
    items.flatMap((media) => (media && media.kind !== 'pdf' ? [[media.id, media]] : [])),
  );
  const results = useQueries({ queries: [...mediaById.values()].map((media) => createMediaUriQuery(media)) });
  return new Map([...mediaById.keys()].map((id, index) => [id, results[index]?.data?.uri]));
}

/** Returns each widget with its live panel. */
export function useWidgetPanels<Item extends Widget>(widgets: Item[]): { widget: Item; panel: Panel }[] {
  const getReadingInput = useReadingInputs(widgets.flatMap(({ tag }) => tag?.id ?? []));
  const uris = useMediaUris(widgets.map(({ media }) => media));
  const trendRequests = widgets.flatMap((widget: Widget) =>
    widget.kind === 'trend' && widget.tag
      ? { id: widget.id, query: createTagHistoryQuery(widget.tag.id, widget.config.duration_hours * HOUR_MS) }
      : [],
  );
  const trendResults = useQueries({ queries: trendRequests.map(({ query }) => query) });

  const buildPanel = (widget: Widget) => {
    const uri = uris.get(widget.media?.id);
    if (!isValueWidget(widget)) return buildFilePanel(widget, uri);
    const reading = computeReading(widget, getReadingInput(widget.tag?.id));
    const trend = trendResults[trendRequests.findIndex(({ id }) => id === widget.id)]?.data;
    return buildValuePanel(widget, { reading, trend, uri });
  };
  return widgets.map((widget) => ({ widget, panel: buildPanel(widget) }));
}

/** Returns the user's position on the site, rounded so that the caller renders only as they walk. */
export function useViewerPoint(session: ArSession): Point2 | null {
  return useArState(session, (state) => {
    const pose = getSitePose(state);
    const roundCoordinate = (value: number) => Math.round(value / POSITION_STEP_M) * POSITION_STEP_M;
    return pose && { x: roundCoordinate(pose.x), y: roundCoordinate(pose.y) };
  });
}
