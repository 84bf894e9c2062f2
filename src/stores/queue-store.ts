import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { ApiError } from '@/lib/api/errors';
import { createEncryptedStorage } from '@/lib/encrypted-storage';
import { getQueueKind, type NewQueueItem, type QueueItem } from '@/lib/queue/kinds';
import { OfflineQueue } from '@/lib/queue/offline-queue';

import { getAccountId, useSessionStore } from './session-store';

type QueueState = {
  /** The signed-in account's items, oldest first. */
  items: QueueItem[];
  unreadableCount: number;
  isLoaded: boolean;
};

export const useQueueStore = create<QueueState>(() => ({ items: [], unreadableCount: 0, isLoaded: false }));

let openedQueue: OfflineQueue | null = null;

/** Makes the queue of `accountId` the current one, and returns the function that closes it. */
export function openQueue(accountId: string, queryClient: QueryClient): () => void {
  const assertSignedIn = () => {
    if (getAccountId(useSessionStore.getState()) !== accountId) throw createSessionError();
  };
  const queue = new OfflineQueue({
    storage: createEncryptedStorage('queue', accountId),
    async sendItem(item) {
      assertSignedIn();
      return getQueueKind(item).send(item.payload, { id: item.id, queryClient, assertSignedIn });
    },
    releaseItem: async (item) => getQueueKind(item).release?.(item.payload),
    onChange: ({ items, unreadableCount }) =>
      useQueueStore.setState({ items: items as QueueItem[], unreadableCount, isLoaded: true }),
  });
  openedQueue = queue;

  return () => {
    queue.stop();
    openedQueue = null;
    useQueueStore.setState(useQueueStore.getInitialState());
  };
}

/** Resolves once `item` is on disk. If it rejects, nothing was queued: keep the user's input. */
export async function enqueueItem(item: NewQueueItem): Promise<void> {
  await getQueue()
    .enqueue(item)
    .catch((error: unknown) => {
      throw new ApiError({ code: 'storage_failed', message: String(error) });
    });
}

export async function flushQueue(): Promise<void> {
  await getQueue().flush();
}

export async function retryItem(id: string): Promise<void> {
  await getQueue().retry(id);
}

export async function discardItem(id: string): Promise<void> {
  await getQueue().discard(id);
}

export function countUnsentItems(state: QueueState): number {
  return state.items.filter((item) => item.status !== 'late').length;
}

function getQueue(): OfflineQueue {
  if (!openedQueue) throw createSessionError();
  return openedQueue;
}

function createSessionError(): ApiError {
  return new ApiError({ code: 'session_ended', status: 401 });
}
