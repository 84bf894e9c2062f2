import { getDueGroup } from '@/lib/work/due-groups';
import { applyKey } from '@/lib/work/keypad';
import { createEmptyStep, describeIssue, parseStep } from '@/lib/work/procedure-draft';

const DATA_STEP = { ...createEmptyStep(), type: 'data', text: 'Read the pressure' };

test.each([
  ['1 2 . 5', '12.5'],
  ['. 5', '0.5'],
  ['1 . . 5', '1.5'],
  ['0 0 7', '7'],
  ['sign 3 . 5', '-3.5'],
  ['3 sign sign', '3'],
  ['1 2 backspace', '1'],
])('the keys %s give %s', (keys, expectedText) => {
  expect(keys.split(' ').reduce(applyKey, '')).toBe(expectedText);
});

test.each([
  ['2026-03-10T21:59', 'overdue'],
  ['2026-03-10T23:59', 'today'],
  ['2026-03-11T00:00', 'tomorrow'],
  ['2026-03-17T23:59', 'week'],
  ['2026-03-18T00:00', 'later'],
])('at 22:00 on 10 March, an order due %s is in the group %s', (due_at, expectedGroup) => {
  expect(getDueGroup({ due_at, is_training_run: false }, Date.parse('2026-03-10T22:00'))).toBe(expectedGroup);
});

test('limits are read as people type them', () => {
  expect(parseStep({ ...DATA_STEP, min: '-3,5', max: '١٢' }).data).toMatchObject({ min: -3.5, max: 12 });
});

test.each([
  [{ max: '12abc' }, 'Enter a number, such as 80 or 10.5.'],
  [{ min: '5', max: '4' }, 'The maximum is below the minimum.'],
])('the limits %j are refused', (limits, expectedMessage) => {
  expect(describeIssue(parseStep({ ...DATA_STEP, ...limits }), 'max')).toBe(expectedMessage);
});

test('the hidden limits of a step that is no longer a data step are ignored', () => {
  expect(parseStep({ ...DATA_STEP, type: 'photo', max: '12abc' }).data).toMatchObject({ max: null });
});
