import {
  applyTagUpdates,
  clearLiveValues,
  getWatchedTagIds,
  useLiveValueStore,
} from '@/stores/live-value-store';

import type { RealtimeSocket } from './connection';

/** Keeps the server's tag subscription equal to the tags on screen. Returns the function that stops it. */
export function maintainTagSubscription(socket: RealtimeSocket): () => void {
  let batchTimer: ReturnType<typeof setTimeout> | undefined;

  const sendSubscription = () => {
    if (socket.connected) socket.emit('tag:subscribe', { tag_ids: getWatchedTagIds() });
  };
  // A screen mounts many values in one commit; one message covers them all.
  const removeStoreListener = useLiveValueStore.subscribe((state, previousState) => {
    if (state.watcherCounts === previousState.watcherCounts) return;
    clearTimeout(batchTimer);
    batchTimer = setTimeout(sendSubscription);
  });
  socket.on('connect', sendSubscription).on('tag:update', applyTagUpdates);

  return () => {
    clearTimeout(batchTimer);
    removeStoreListener();
    socket.off('connect', sendSubscription).off('tag:update', applyTagUpdates);
    clearLiveValues();
  };
}
