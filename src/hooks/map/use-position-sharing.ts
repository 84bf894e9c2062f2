import { useEffect, useEffectEvent, useRef } from 'react';

import { useSocket } from '@/hooks/realtime/use-socket';
import { useSites } from '@/hooks/sites/use-sites';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { callApi } from '@/lib/api/client';
import { hasLeftSite } from '@/lib/map/site-visit';
import type { GeoFix } from '@/services/location';
import { getServices } from '@/services/registry';
import { useConnectionStore } from '@/stores/connection-store';
import {
  clearOwnPosition,
  POSITION_LIFETIME_MS,
  recordLocationPermission,
  useOwnPosition,
  usePositionStore,
} from '@/stores/position-store';
import { usePreferencesStore } from '@/stores/preferences-store';

const MIN_SHARING_INTERVAL_MS = 3000;

/** Shares the user's position while the app is open at a site, with their consent and the permission. */
export function usePositionSharing(): void {
  const isActive = useIsAppActive();
  const isEnabled = usePreferencesStore((state) => state.isSharingPosition);
  const hasPermission = usePositionStore((state) => state.hasLocationPermission);

  useEffect(() => {
    // The permission can change in the system's settings while the app is in the background.
    if (isActive) void getServices().location.hasPermission().then(recordLocationPermission);
  }, [isActive]);
  useEffect(() => clearOwnPosition, []);

  usePositionExpiry(isActive);
  useDepartureDetection(isActive && hasPermission === true);
  usePositionUpdates(isActive && isEnabled && hasPermission === true);
  usePositionWithdrawal(!isEnabled || hasPermission === false);
}

function usePositionExpiry(isActive: boolean): void {
  const recordedAt = useOwnPosition()?.recordedAt;
  useEffect(() => {
    if (!isActive || recordedAt === undefined) return;
    const timer = setTimeout(clearOwnPosition, recordedAt + POSITION_LIFETIME_MS - Date.now());
    return () => clearTimeout(timer);
  }, [isActive, recordedAt]);
}

/** The first GPS fix after a position on a site marks where that site is. */
function useDepartureDetection(canWatch: boolean): void {
  const siteId = useOwnPosition()?.siteId;
  const bounds = useSites().data?.find((site) => site.id === siteId)?.bounds;
  const onSiteFix = useRef<GeoFix | null>(null);

  const checkFix = useEffectEvent((fix: GeoFix) => {
    onSiteFix.current ??= fix;
    if (bounds && hasLeftSite(onSiteFix.current, fix, bounds)) clearOwnPosition();
  });

  useEffect(() => {
    onSiteFix.current = null;
  }, [siteId]);
  useEffect(() => {
    if (!canWatch || !siteId) return;
    // With location services off there is no fix, and the position ends by expiring.
    const watch = getServices()
      .location.watchLocation((fix) => checkFix(fix))
      .catch(() => null);
    return () => void watch.then((stopWatching) => stopWatching?.());
  }, [canWatch, siteId]);
}

function usePositionUpdates(canShare: boolean): void {
  const socket = useSocket();
  const position = useOwnPosition();
  const isOnline = useConnectionStore((state) => state.status === 'online');
  const lastSentAt = useRef(0);

  useEffect(() => {
    if (!canShare || !isOnline || !position) return;
    const { siteId, x, y, recordedAt } = position;
    const timer = setTimeout(
      () => {
        lastSentAt.current = Date.now();
        socket.emit('position:update', {
          site_id: siteId,
          x,
          y,
          recorded_at: new Date(recordedAt).toISOString(),
        });
      },
      Math.max(0, lastSentAt.current + MIN_SHARING_INTERVAL_MS - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [socket, canShare, isOnline, position]);
}

/** Removes the shared position once sharing is switched off or the permission is lost, when next online. */
function usePositionWithdrawal(isHidden: boolean): void {
  const isOnline = useConnectionStore((state) => state.status === 'online');

  useEffect(() => {
    // After a failure, the next connection tries again.
    if (isHidden && isOnline) void callApi((api) => api.DELETE('/position')).catch(() => undefined);
  }, [isHidden, isOnline]);
}
