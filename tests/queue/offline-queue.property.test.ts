import fc from 'fast-check';

import { ApiError } from '@/lib/api/errors';
import type { QueueEntry, StoredItem } from '@/lib/queue/types';

import {
  createEntry,
  createMemoryStorage,
  createQueue,
  NETWORK_ERROR,
  settlePromises,
  type Disk,
} from './queue-harness';

const LANES = ['A', 'B', 'C'];
const FAULTS = ['none', 'lost request', 'lost response', 'expired token', 'storage failure'] as const;

type Fault = (typeof FAULTS)[number];

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('enqueue'), lane: fc.constantFrom(...LANES) }) },
  {
    weight: 12,
    arbitrary: fc.record({
      type: fc.constant('finish'),
      index: fc.nat(5),
      fault: fc.constantFrom(...FAULTS),
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('restart', 'flush', 'wait') }) },
);

/** A phone and a server whose every storage call and request stays open until the test finishes it. */
class Simulation {
  readonly disk: Disk = new Map();
  /** The entries that the user was told are saved. */
  readonly savedEntries: QueueEntry[] = [];
  /** What the server stored, in order. Like the real one, it ignores a replayed id. */
  readonly receivedItems: StoredItem[] = [];
  private operations: ((fault: Fault) => void)[] = [];
  private entryCount = 0;
  private isSaving = false;
  queue = this.startApp();

  /** The runner waits for one entry to be saved before it takes the next. */
  enqueue(lane: string) {
    if (this.isSaving) return;
    this.isSaving = true;
    const entry = createEntry(`result-${this.entryCount++}`, lane);
    void this.queue
      .enqueue(entry)
      .then(() => this.savedEntries.push(entry), ignoreError)
      .finally(() => (this.isSaving = false));
  }

  finishOperation(index: number, fault: Fault) {
    this.operations.splice(index % this.operations.length, 1)[0]?.(fault);
  }

  /** Kills the process: open operations never finish. */
  restart() {
    jest.clearAllTimers();
    this.operations = [];
    this.isSaving = false;
    this.queue = this.startApp();
  }

  async runWithoutFaults() {
    await settlePromises();
    while (this.operations.length > 0 || jest.getTimerCount() > 0) {
      this.finishOperation(0, 'none');
      await jest.advanceTimersByTimeAsync(60_000);
    }
  }

  private startApp() {
    const storage = createMemoryStorage(this.disk);
    const accessDisk = (access: () => Promise<void>) =>
      this.openOperation(async (fault) => {
        if (fault === 'storage failure') throw new Error('Disk full');
        await access();
      });
    const queue = createQueue(
      {
        ...storage,
        write: (id, item) => accessDisk(() => storage.write(id, item)),
        remove: (id) => accessDisk(() => storage.remove(id)),
      },
      (item) => this.openOperation(async (fault) => this.handleRequest(item, fault)),
    );
    void queue.flush();
    return queue;
  }

  private handleRequest(item: StoredItem, fault: Fault) {
    if (fault === 'lost request') throw NETWORK_ERROR;
    if (fault === 'expired token') throw new ApiError({ code: 'invalid_token', status: 401 });
    if (!this.receivedItems.some(({ id }) => id === item.id)) this.receivedItems.push(item);
    if (fault === 'lost response') throw NETWORK_ERROR;
  }

  private openOperation(run: (fault: Fault) => Promise<void>): Promise<void> {
    return new Promise<Fault>((resolve) => this.operations.push(resolve)).then(run);
  }
}

function ignoreError() {}

function groupIdsByLane(entries: QueueEntry[]) {
  return LANES.map((lane) => entries.filter((entry) => entry.lane === lane).map((entry) => entry.id));
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('every saved result arrives exactly once and in order, through restarts, lost responses and replays', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { maxLength: 120, size: 'max' }),
    async (actions) => {
      const simulation = new Simulation();
      for (const action of actions) {
        if (action.type === 'enqueue') simulation.enqueue(action.lane);
        if (action.type === 'finish') simulation.finishOperation(action.index, action.fault);
        if (action.type === 'restart') simulation.restart();
        if (action.type === 'flush') void simulation.queue.flush();
        await jest.advanceTimersByTimeAsync(action.type === 'wait' ? 60_000 : 0);
      }

      await simulation.runWithoutFaults();

      expect(groupIdsByLane(simulation.receivedItems)).toEqual(groupIdsByLane(simulation.savedEntries));
      expect(simulation.disk.size).toBe(0);
    },
  );

  await fc.assert(property, { seed: 20_270_111, numRuns: 200 });
});
