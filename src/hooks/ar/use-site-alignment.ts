import { useEffect } from 'react';

import { useMarkers } from '@/hooks/sites/use-markers';
import { getSiteMarkers, toMarkerTarget } from '@/lib/ar/markers';
import type { ArSession } from '@/lib/ar/session';
import { getSitePose } from '@/lib/ar/session-state';
import type { MarkerTarget } from '@/services/ar';
import { setOwnPosition } from '@/stores/position-store';

const POSITION_INTERVAL_MS = 1000;

/**
 * Lets `session` align to the markers of `siteId`, and updates the user's position while it is aligned and
 * tracking. Returns the markers to look for.
 */
export function useSiteAlignment(session: ArSession, siteId: string): MarkerTarget[] {
  const { data: markers } = useMarkers();

  useEffect(() => session.setSiteMarkers(getSiteMarkers(markers ?? [], siteId)), [session, markers, siteId]);

  useEffect(() => {
    let updatedAtMs = -Infinity;
    return session.addEventListener((event) => {
      if (event.type !== 'camera' || event.timeMs - updatedAtMs < POSITION_INTERVAL_MS) return;
      const pose = getSitePose(session.store.getState());
      if (!pose) return;
      updatedAtMs = event.timeMs;
      setOwnPosition({ siteId, x: pose.x, y: pose.y });
    });
  }, [session, siteId]);

  return (markers ?? []).filter((marker) => marker.site_id === siteId).map(toMarkerTarget);
}
