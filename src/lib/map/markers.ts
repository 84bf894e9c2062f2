import type { Schemas } from '@/lib/api/types';

import { getSitePoint, type SitePoint } from './geometry';

const MARKER_LINK = /^gaugewalk:\/\/markers\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;
const READING_DISTANCE_M = 0.7;

/** Returns the id in a marker's QR code, or null for any other text. */
export function parseMarkerLink(text: string): string | null {
  return MARKER_LINK.exec(text.trim().toLowerCase())?.[1] ?? null;
}

/** Returns where a person stands to scan `marker`: in front of it, not inside its wall. */
export function getReadingPosition(marker: Schemas['Marker']): SitePoint | null {
  const point = getSitePoint(marker);
  if (!point || marker.yaw === null) return null;
  return {
    siteId: point.siteId,
    x: point.x + READING_DISTANCE_M * Math.cos(marker.yaw),
    y: point.y + READING_DISTANCE_M * Math.sin(marker.yaw),
  };
}
