import { ApiError } from '@/lib/api/errors';
import type { Delivery, StoredItem } from '@/lib/queue/types';

import {
  createEntry,
  createMemoryStorage,
  createQueue,
  NETWORK_ERROR,
  settlePromises,
  type Disk,
} from './queue-harness';

const CONFLICT = new ApiError({ code: 'work_order_cancelled', status: 409 });

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** `outcomes` holds, by item id, what the server answers; an absent id succeeds. */
async function queueItems(entries: [id: string, lane: string][], outcomes: Record<string, Error | Delivery>) {
  const disk: Disk = new Map();
  const attemptedIds: string[] = [];
  const queue = createQueue(createMemoryStorage(disk), async ({ id }: StoredItem) => {
    attemptedIds.push(id);
    const outcome = outcomes[id];
    if (outcome instanceof Error) throw outcome;
    return outcome;
  });
  for (const [id, lane] of entries) await queue.enqueue(createEntry(id, lane));
  await settlePromises();
  return { queue, disk, attemptedIds };
}

test('an item that cannot be stored is not sent', async () => {
  const sendItem = jest.fn();
  const queue = createQueue(
    { ...createMemoryStorage(), write: () => Promise.reject(new Error('Disk full')) },
    sendItem,
  );

  await expect(queue.enqueue(createEntry('a1'))).rejects.toThrow('Disk full');

  expect(sendItem).not.toHaveBeenCalled();
});

test('a failing item holds back its own lane only', async () => {
  const { disk } = await queueItems(
    [
      ['a1', 'A'],
      ['a2', 'A'],
      ['b1', 'B'],
    ],
    { a1: NETWORK_ERROR },
  );

  expect([...disk.keys()]).toEqual(['a1', 'a2']);
});

test.each([401, 408, 429, 503])('status %i leaves the item pending', async (status) => {
  const { disk } = await queueItems([['a1', 'A']], { a1: new ApiError({ code: 'any', status }) });

  expect(disk.get('a1')?.status).toBe('pending');
});

test('retries back off to between 30 and 60 seconds', async () => {
  const { attemptedIds } = await queueItems([['a1', 'A']], { a1: NETWORK_ERROR });
  await jest.advanceTimersByTimeAsync(120_000);
  attemptedIds.length = 0;

  await jest.advanceTimersByTimeAsync(600_000);

  expect(attemptedIds.length).toBeGreaterThanOrEqual(10);
  expect(attemptedIds.length).toBeLessThanOrEqual(20);
});

test('a rejected item is kept with its reason and its files, and blocks nothing', async () => {
  const { disk, queue } = await queueItems(
    [
      ['a1', 'A'],
      ['a2', 'A'],
    ],
    { a1: CONFLICT },
  );

  expect([...disk.values()]).toMatchObject([
    { id: 'a1', status: 'rejected', reasonCode: 'work_order_cancelled' },
  ]);
  expect(queue.releaseItem.mock.calls).toMatchObject([[{ id: 'a2' }]]);
});

test('a rejected item is sent again only on request', async () => {
  const { queue, attemptedIds } = await queueItems([['a1', 'A']], { a1: CONFLICT });
  await queue.flush();

  await queue.retry('a1');

  expect(attemptedIds).toEqual(['a1', 'a1']);
});

test('a late item stays listed with its reason', async () => {
  const { disk } = await queueItems([['a1', 'A']], { a1: { lateReasonCode: 'work_order_cancelled' } });

  expect(disk.get('a1')).toMatchObject({ status: 'late', reasonCode: 'work_order_cancelled' });
});

test('a pending item cannot be discarded', async () => {
  const { queue, disk } = await queueItems([['a1', 'A']], { a1: NETWORK_ERROR });

  await queue.discard('a1');

  expect(disk.has('a1')).toBe(true);
});

test('a stopped queue sends nothing more', async () => {
  const { queue, attemptedIds } = await queueItems([['a1', 'A']], { a1: NETWORK_ERROR });

  queue.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(attemptedIds).toEqual(['a1']);
});
