import { getEventRange, sortByUrgency } from '@/lib/alarm-events';
import { buildEventQuery, EMPTY_FILTERS, hasFilters } from '@/lib/alarm-filters';
import { DAY_MS } from '@/lib/time-range';

const NOW = Date.parse('2026-03-10T12:00:00Z');

function createEvent(values) {
  return { priority: 1, triggered_at: '2026-03-10T11:00:00Z', cleared_at: null, ...values };
}

test('active events come first, by priority and then newest first', () => {
  const events = [
    createEvent({ id: 'cleared', cleared_at: '2026-03-10T11:30:00Z' }),
    createEvent({ id: 'low', priority: 3, triggered_at: '2026-03-10T11:59:00Z' }),
    createEvent({ id: 'older' }),
    createEvent({ id: 'newer', triggered_at: '2026-03-10T11:10:00Z' }),
  ];

  expect(sortByUrgency(events).map((event) => event.id)).toEqual(['newer', 'older', 'low', 'cleared']);
});

test('the chart of a recent event shows the last 24 hours', () => {
  expect(getEventRange(createEvent({ cleared_at: '2026-03-10T11:30:00Z' }), NOW)).toBe(DAY_MS);
});

test('the chart of an old event shows the hours around it', () => {
  const event = createEvent({ triggered_at: '2026-03-01T10:00:00Z', cleared_at: '2026-03-01T11:00:00Z' });

  expect(getEventRange(event, NOW)).toEqual({
    startTime: Date.parse('2026-03-01T07:00:00Z'),
    endTime: Date.parse('2026-03-01T14:00:00Z'),
  });
});

test('a period chosen for the history does not hide open alarms', () => {
  expect(hasFilters(buildEventQuery('open', { ...EMPTY_FILTERS, dayCount: 1 }, NOW))).toBe(false);
});

test('a search for the word "open" counts as a filter', () => {
  expect(hasFilters(buildEventQuery('open', { ...EMPTY_FILTERS, searchText: 'open' }, NOW))).toBe(true);
});
