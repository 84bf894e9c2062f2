import { createEmptyStep, parseStep } from '@/lib/work/procedure-draft';
import { exceedsTolerance, findClosedGate } from '@/lib/work/verification';

const STEPS = [{ id: 'guard' }, { id: 'lockout', is_gate: true }, { id: 'repair' }];
const PASS = { step_id: 'lockout', out_of_range: false };
const FAIL = { step_id: 'lockout', out_of_range: true };

test.each([
  ['no result', [], 1],
  ['a failure', [FAIL], 1],
  ['a failure after a pass', [PASS, FAIL], 1],
  ['a pass after a failure', [FAIL, PASS], undefined],
])('a later step finds the closed gate, given %s', (_, entries, expectedIndex) => {
  expect(findClosedGate(STEPS, entries, 2)?.index).toBe(expectedIndex);
});

test('a gate does not lock itself', () => {
  expect(findClosedGate(STEPS, [], 1)).toBeUndefined();
});

test.each([
  [6.4, 0.3, false],
  [6.41, 0.3, true],
  [5.79, 0.3, true],
  [99, null, false],
])('%d against a sensor value of 6.1 with tolerance %s is a mismatch: %s', (value, tolerance, expected) => {
  expect(exceedsTolerance(value, 6.1, tolerance)).toBe(expected);
});

test('a tolerance is dropped with its tag', () => {
  const step = { ...createEmptyStep(), type: 'data', text: 'Read the dial', tolerance: '0,5' };

  expect(parseStep({ ...step, tag_id: 'tag-1' }).data.tolerance).toBe(0.5);
  expect(parseStep(step).data.tolerance).toBeNull();
});
