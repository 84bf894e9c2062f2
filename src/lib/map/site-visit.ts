import type { GeoFix } from '@/services/location';

import type { Bounds } from './geometry';

const METRES_PER_DEGREE = 111_320;
const SITE_MARGIN_M = 100;

/** Whether `fix` is surely too far from `onSiteFix` to be on the same site, allowing for both errors. */
export function hasLeftSite(onSiteFix: GeoFix, fix: GeoFix, bounds: Bounds): boolean {
  const northing = (fix.latitude - onSiteFix.latitude) * METRES_PER_DEGREE;
  const longitudeDifference = ((fix.longitude - onSiteFix.longitude + 540) % 360) - 180;
  const easting = longitudeDifference * METRES_PER_DEGREE * Math.cos((fix.latitude * Math.PI) / 180);
  const siteDiagonal = Math.hypot(bounds.max_x - bounds.min_x, bounds.max_y - bounds.min_y);
  return Math.hypot(northing, easting) - fix.accuracy - onSiteFix.accuracy > siteDiagonal + SITE_MARGIN_M;
}
