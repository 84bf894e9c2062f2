import { buildHandoverText } from '@/lib/handover-text';
import { MAX_TEXT_LENGTH } from '@/lib/messages/types';

function createHandover(rowCount, name, count = rowCount) {
  const row = {
    name,
    alarm_name: name,
    title: name,
    text: name,
    device_name: 'P-101',
    reference: 'WO-7',
    priority: 1,
    event_count: 2,
    tag: {},
  };
  const names = ['open_events', 'open_work_orders', 'triggered_alarms', 'completed_work_orders', 'notes'];
  return {
    ...Object.fromEntries(names.map((section) => [section, Array(rowCount).fill(row)])),
    counts: Object.fromEntries(names.map((section) => [section, count])),
  };
}

test('each section has its count and its rows', () => {
  expect(buildHandoverText(createHandover(1, 'Hot'), '22:00')).toContain(
    'Alarms that triggered (1)\n• 2 × Hot · P-101',
  );
});

test('a busy shift fits one message and says what it leaves out', () => {
  const text = buildHandoverText(createHandover(30, 'x'.repeat(200), 500), '22:00');

  expect(text.length).toBeLessThan(MAX_TEXT_LENGTH);
  expect(text).toContain('493 more');
});
