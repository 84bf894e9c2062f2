import { ApiError } from '@/lib/api/errors';
import type { RecordStorage } from '@/lib/encrypted-storage';
import { OfflineQueue } from '@/lib/queue/offline-queue';
import type { Delivery, QueueEntry, StoredItem } from '@/lib/queue/types';

export const NETWORK_ERROR = new ApiError({ code: 'network_unreachable' });

export type Disk = Map<string, StoredItem>;

export function createMemoryStorage(disk: Disk = new Map()): RecordStorage<StoredItem> {
  return {
    // AsyncStorage lists keys in no particular order.
    readAll: async () => ({ values: [...disk.values()].reverse(), unreadableCount: 0 }),
    read: async (id) => disk.get(id) ?? null,
    write: async (id, item) => void disk.set(id, item),
    remove: async (id) => void disk.delete(id),
  };
}

export function createQueue(
  storage: RecordStorage<StoredItem>,
  sendItem: (item: StoredItem) => Promise<Delivery>,
) {
  const releaseItem = jest.fn(async () => undefined);
  return Object.assign(new OfflineQueue({ storage, sendItem, releaseItem, onChange: () => undefined }), {
    releaseItem,
  });
}

export function createEntry(id: string, lane = 'A'): QueueEntry {
  return { id, lane, kind: 'result', payload: null };
}

/** Runs every promise callback that is due, under fake timers. */
export async function settlePromises() {
  await jest.advanceTimersByTimeAsync(0);
}
