import { create } from 'zustand';

import type { TagUpdate } from '@/lib/realtime/events';

type LiveValueState = {
  /** Holds only watched tags, so a value is never older than its subscription. */
  samples: Record<string, TagUpdate>;
  watcherCounts: Record<string, number>;
};

export const useLiveValueStore = create<LiveValueState>(() => ({ samples: {}, watcherCounts: {} }));

/** Adds `tagId` to the subscription. Returns the function that removes it. */
export function watchTag(tagId: string): () => void {
  changeWatcherCount(tagId, 1);
  return () => changeWatcherCount(tagId, -1);
}

export function getWatchedTagIds(): string[] {
  return Object.keys(useLiveValueStore.getState().watcherCounts);
}

export function applyTagUpdates(updates: TagUpdate[]): void {
  useLiveValueStore.setState((state) => {
    const samples = { ...state.samples };
    for (const update of updates) {
      if (state.watcherCounts[update.tag_id]) samples[update.tag_id] = update;
    }
    return { samples };
  });
}

export function clearLiveValues(): void {
  useLiveValueStore.setState({ samples: {} });
}

function changeWatcherCount(tagId: string, change: number): void {
  useLiveValueStore.setState((state) => {
    const samples = { ...state.samples };
    const watcherCounts = { ...state.watcherCounts, [tagId]: (state.watcherCounts[tagId] ?? 0) + change };
    if (watcherCounts[tagId] === 0) {
      delete watcherCounts[tagId];
      delete samples[tagId];
    }
    return { samples, watcherCounts };
  });
}
