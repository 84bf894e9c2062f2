import { useEventInvalidation } from '@/hooks/realtime/use-event-invalidation';
import { useMarkers } from '@/hooks/sites/use-markers';
import { SITE_RESOURCES } from '@/hooks/sites/use-sites';

import { useDeviceDirectory } from './use-search';

/** Keeps the map live, and keeps on the phone what a marker scan or a search needs offline. */
export function useMapSync(): void {
  useMarkers();
  useDeviceDirectory();
  useEventInvalidation('site:changed', SITE_RESOURCES);
  useEventInvalidation('alarm:event', ['map']);
  useEventInvalidation('alarm:shelving', ['map']);
  useEventInvalidation('work_order:update', ['map']);
  useEventInvalidation('message:new', ['map']);
}
