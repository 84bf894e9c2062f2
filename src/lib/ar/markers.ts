import type { Schemas } from '@/lib/api/types';
import type { MarkerTarget } from '@/services/ar';

import type { SiteMarker } from './session';

type Marker = Schemas['Marker'];

export function toMarkerTarget({ id, image_url, width_m }: Marker): MarkerTarget {
  return { id, imageUrl: image_url, widthM: width_m };
}

/** Returns the markers that have a pose on the site `siteId`. */
export function getSiteMarkers(markers: Marker[], siteId: string): SiteMarker[] {
  return markers.flatMap(({ id, number, site_id, x, y, z, yaw }) =>
    site_id === siteId && x != null && y != null && z != null && yaw != null
      ? [{ id, number, pose: { x, y, z, yaw } }]
      : [],
  );
}

/** A scan looks for the markers of its own site and those of no site, so it never takes another site's. */
export function getScanTargets(markers: Marker[], siteId: string | undefined): MarkerTarget[] {
  return markers.filter((marker) => !marker.site_id || marker.site_id === siteId).map(toMarkerTarget);
}
