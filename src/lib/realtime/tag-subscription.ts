import {
  applyTagUpdates,
  clearLiveValues,
  getWatchedTagIds,
  useLiveValueStore,
} from '@/stores/live-value-store';

import type { RealtimeSocket } from './connection';

const RETRY_DELAY_MS = 2000;

/** Keeps the server's tag subscription equal to the tags on screen. Returns the function that stops it. */
export function maintainTagSubscription(socket: RealtimeSocket): () => void {
  let sendTimer: ReturnType<typeof setTimeout> | undefined;

  const sendSubscription = () => {
    if (!socket.connected) return;
    socket.emit('tag:subscribe', { tag_ids: getWatchedTagIds() }, ({ code }) => {
      if (code === 'database_unavailable') scheduleSubscription(RETRY_DELAY_MS);
    });
  };
  const scheduleSubscription = (delayMs: number) => {
    clearTimeout(sendTimer);
    sendTimer = setTimeout(sendSubscription, delayMs);
  };
  const handleConnection = () => {
    // The values of the previous connection would show as live until the server replaces them.
    clearLiveValues();
    sendSubscription();
  };
  // A screen mounts many values in one commit; one message covers them all.
  const removeStoreListener = useLiveValueStore.subscribe((state, previousState) => {
    if (state.watcherCounts !== previousState.watcherCounts) scheduleSubscription(0);
  });
  socket.on('connect', handleConnection).on('tag:update', applyTagUpdates);

  return () => {
    clearTimeout(sendTimer);
    removeStoreListener();
    socket.off('connect', handleConnection).off('tag:update', applyTagUpdates);
    clearLiveValues();
  };
}
