import AsyncStorage from '@react-native-async-storage/async-storage';

import { completeWorkOrder, recordResult, startWorkOrder } from '@/lib/work/actions';
import { applyQueuedChanges, getMissingStepNumbers, listStepEntries } from '@/lib/work/queued-changes';
import { getServices } from '@/services/registry';
import { useQueueStore } from '@/stores/queue-store';
import { startSession } from '@/stores/session-store';

import { PRESSURE_STEP, resetOfflinePhone, restartQueue, WORK_ORDER } from './fixtures';
import { signIn, TOKENS } from '../support/session';

const getItems = () => useQueueStore.getState().items;

beforeEach(async () => {
  await resetOfflinePhone();
  signIn();
  await restartQueue();
});
afterAll(resetOfflinePhone);

test('queued work survives a restart, in order', async () => {
  await startWorkOrder(WORK_ORDER);
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7' });
  await completeWorkOrder(WORK_ORDER);

  expect((await restartQueue()).map((item) => item.kind)).toEqual([
    'work-start',
    'work-result',
    'work-completion',
  ]);
});

test('a payload is not readable in storage', async () => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7', note: 'Gland leaks' });

  const key = (await AsyncStorage.getAllKeys()).find((name) => name.startsWith('queue.'));
  const storedText = await AsyncStorage.getItem(key);

  expect(storedText + Buffer.from(storedText, 'hex').toString()).not.toContain('Gland leaks');
});

test('work waits for its own account while another one uses the phone', async () => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7' });

  expect(await restartQueue('user-2')).toEqual([]);
  expect(await restartQueue('user-1')).toHaveLength(1);
});

test('items whose key is lost are counted, not deleted', async () => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7' });

  await getServices().secureStorage.removeItem('record-key.user-1');
  await restartQueue();

  expect(useQueueStore.getState()).toMatchObject({ items: [], unreadableCount: 1 });
});

test('times are corrected by the offset between the phone and the server', async () => {
  const serverTimeMs = Date.now() + 17 * 3_600_000;
  const claims = Buffer.from(JSON.stringify({ iat: serverTimeMs / 1000 })).toString('base64url');
  startSession({ ...TOKENS, access: `header.${claims}.signature` });

  await startWorkOrder(WORK_ORDER);

  expect(Math.abs(Date.parse(getItems()[0].payload.occurredAt) - serverTimeMs)).toBeLessThan(60_000);
});

test('a queued result starts the order and counts as done', async () => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7' });

  const workOrder = applyQueuedChanges(WORK_ORDER, getItems());

  expect([workOrder.state, getMissingStepNumbers(workOrder)]).toEqual(['in_progress', [2]]);
});

test('a rejected result leaves its step missing', async () => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7' });
  const items = getItems().map((item) => ({ ...item, status: 'rejected' }));

  expect(getMissingStepNumbers(applyQueuedChanges(WORK_ORDER, items))).toEqual([1, 2]);
});

test('a queued completion does not hide a cancellation', async () => {
  await completeWorkOrder(WORK_ORDER);

  expect(applyQueuedChanges({ ...WORK_ORDER, state: 'cancelled' }, getItems()).state).toBe('cancelled');
});

test('a result whose response was lost is listed once', async () => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value: '7' });
  const results = [{ id: getItems()[0].id, late_reason: null }];

  expect(listStepEntries({ ...WORK_ORDER, results }, getItems(), TOKENS.user)).toHaveLength(1);
});

test.each([
  ['10', false],
  ['10.5', true],
  ['-3.5', true],
])('a queued reading of %s has out_of_range %s', async (value, expected) => {
  await recordResult(WORK_ORDER, PRESSURE_STEP, { value });

  expect(listStepEntries(WORK_ORDER, getItems(), TOKENS.user)[0].out_of_range).toBe(expected);
});
