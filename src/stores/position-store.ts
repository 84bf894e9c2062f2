import { create } from 'zustand';

import type { SitePoint } from '@/lib/map/geometry';

export const POSITION_LIFETIME_MS = 30 * 60_000;

/** `recordedAt` is in epoch milliseconds. */
export type OwnPosition = SitePoint & { recordedAt: number };

type PositionState = {
  /** The user's last position of this visit. It is never written to the phone's storage. */
  position: OwnPosition | null;
  /** Null until the system has been asked. */
  hasLocationPermission: boolean | null;
};

export const usePositionStore = create<PositionState>(() => ({
  position: null,
  hasLocationPermission: null,
}));

export function useOwnPosition(): OwnPosition | null {
  return usePositionStore((state) => state.position);
}

/** Call it at any rate: `usePositionSharing` throttles what the server receives. */
export function setOwnPosition({ siteId, x, y }: SitePoint): void {
  usePositionStore.setState({ position: { siteId, x, y, recordedAt: Date.now() } });
}

export function clearOwnPosition(): void {
  usePositionStore.setState({ position: null });
}

export function recordLocationPermission(hasLocationPermission: boolean): void {
  usePositionStore.setState({ hasLocationPermission });
}
