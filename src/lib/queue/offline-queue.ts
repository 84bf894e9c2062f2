import { ApiError, isRetryableError } from '@/lib/api/errors';
import type { RecordStorage } from '@/lib/encrypted-storage';

import type { Delivery, QueueEntry, StoredItem } from './types';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
// An ended session and a proxy's timeout say nothing about the item.
const TRANSIENT_STATUSES = [401, 408];

export type QueueSnapshot = { items: StoredItem[]; unreadableCount: number };

type QueueOptions = {
  storage: RecordStorage<StoredItem>;
  sendItem: (item: StoredItem) => Promise<Delivery>;
  releaseItem: (item: StoredItem) => Promise<unknown>;
  onChange: (snapshot: QueueSnapshot) => void;
};

type Lane = { isSending: boolean; failureCount: number; retryTimer?: ReturnType<typeof setTimeout> };

/** One account's unsent changes. An item is stored before it is sent, and only the user can drop one. */
export class OfflineQueue {
  private snapshot: QueueSnapshot = { items: [], unreadableCount: 0 };
  private readonly lanes = new Map<string, Lane>();
  private loading: Promise<void> | null = null;
  private lastSequence = 0;
  private isStopped = false;

  constructor(private readonly options: QueueOptions) {}

  /** Sends every pending item now, whatever its lane's retry delay. The first call loads the stored items. */
  async flush(): Promise<void> {
    await this.loadItems();
    await Promise.all(
      [...new Set(this.snapshot.items.map((item) => item.lane))].map((name) => this.drainLane(name)),
    );
  }

  /** Resolves once `entry` is on disk. An id that is already queued is ignored. */
  async enqueue(entry: QueueEntry): Promise<void> {
    await this.loadItems();
    if (this.snapshot.items.some((item) => item.id === entry.id)) return;
    await this.saveItem({
      ...entry,
      sequence: ++this.lastSequence,
      createdAt: Date.now(),
      status: 'pending',
    });
    if (!this.lanes.get(entry.lane)?.retryTimer) void this.drainLane(entry.lane);
  }

  /** Sends the rejected item `id` again, in its original position. */
  async retry(id: string): Promise<void> {
    const item = this.snapshot.items.find((candidate) => candidate.id === id);
    if (item?.status !== 'rejected') return;
    await this.saveItem({ ...item, status: 'pending', reasonCode: undefined });
    await this.drainLane(item.lane);
  }

  /** Deletes the item `id`, unless it is pending. */
  async discard(id: string): Promise<void> {
    const item = this.snapshot.items.find((candidate) => candidate.id === id);
    if (item && item.status !== 'pending') await this.removeItem(item);
  }

  /** Stops sending. An item in flight stays stored, whatever its outcome. */
  stop(): void {
    this.isStopped = true;
    for (const lane of this.lanes.values()) clearTimeout(lane.retryTimer);
  }

  private loadItems(): Promise<void> {
    this.loading ??= this.options.storage.readAll().then(
      ({ values, unreadableCount }) => {
        this.lastSequence = values.reduce((last, item) => Math.max(last, item.sequence), 0);
        this.publishItems(values, unreadableCount);
      },
      (error: unknown) => {
        this.loading = null;
        throw error;
      },
    );
    return this.loading;
  }

  private async drainLane(name: string): Promise<void> {
    const lane = this.lanes.get(name) ?? { isSending: false, failureCount: 0 };
    if (lane.isSending) return;
    clearTimeout(lane.retryTimer);
    this.lanes.set(name, { isSending: true, failureCount: lane.failureCount });
    try {
      for (let item = this.findNextItem(name); item; item = this.findNextItem(name)) {
        await this.deliverItem(item);
      }
      this.lanes.delete(name);
    } catch {
      // The server or the storage is unavailable. The item is still pending, and sending it again is safe.
      this.scheduleRetry(name, lane.failureCount + 1);
    }
  }

  private findNextItem(laneName: string): StoredItem | undefined {
    if (this.isStopped) return undefined;
    return this.snapshot.items.find((item) => item.lane === laneName && item.status === 'pending');
  }

  private async deliverItem(item: StoredItem): Promise<void> {
    let delivery: Delivery;
    try {
      delivery = await this.options.sendItem(item);
    } catch (error) {
      if (this.isStopped || isTransientError(error)) throw error;
      const reasonCode = error instanceof ApiError ? error.code : 'send_failed';
      return this.saveItem({ ...item, status: 'rejected', reasonCode });
    }
    if (this.isStopped) return;
    if (delivery) return this.saveItem({ ...item, status: 'late', reasonCode: delivery.lateReasonCode });
    return this.removeItem(item);
  }

  private scheduleRetry(laneName: string, failureCount: number): void {
    if (this.isStopped) return;
    const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
    // Jitter keeps a shift's phones from retrying in step when the network returns.
    const retryTimer = setTimeout(
      () => void this.drainLane(laneName),
      maxDelayMs * (0.5 + Math.random() / 2),
    );
    this.lanes.set(laneName, { isSending: false, failureCount, retryTimer });
  }

  private async saveItem(item: StoredItem): Promise<void> {
    await this.options.storage.write(item.id, item);
    this.publishItems([...this.snapshot.items.filter((other) => other.id !== item.id), item]);
  }

  private async removeItem(item: StoredItem): Promise<void> {
    await this.options.storage.remove(item.id);
    this.publishItems(this.snapshot.items.filter((other) => other.id !== item.id));
    await this.options.releaseItem(item);
  }

  private publishItems(items: StoredItem[], unreadableCount = this.snapshot.unreadableCount): void {
    this.snapshot = {
      items: items.sort((first, second) => first.sequence - second.sequence),
      unreadableCount,
    };
    if (!this.isStopped) this.options.onChange(this.snapshot);
  }
}

function isTransientError(error: unknown): boolean {
  return (
    isRetryableError(error) || (error instanceof ApiError && TRANSIENT_STATUSES.includes(error.status ?? 0))
  );
}
