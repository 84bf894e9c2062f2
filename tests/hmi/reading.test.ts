import { COLORS } from '@/constants/colors';
import { buildValuePanel } from '@/lib/hmi/panels';
import { computeReading } from '@/lib/hmi/reading';

import { createInput, createWidget } from './widgets';

const widget = createWidget();

test('a normal value is neutral, with its precision and unit', () => {
  expect(computeReading(widget, createInput(65))).toMatchObject({
    text: '65.0',
    unit: '°C',
    fraction: 0.65,
    normalBand: [0.2, 0.8],
    color: 'foreground',
    note: null,
  });
});

test('a value beyond the scale fills it and keeps its number', () => {
  expect(computeReading(widget, createInput(140))).toMatchObject({ text: '140.0', fraction: 1 });
});

test('a value that rounds to zero has no minus sign', () => {
  expect(computeReading(widget, createInput(-0.04)).text).toBe('0.0');
});

test('a value outside the normal band says so in words', () => {
  expect(computeReading(widget, createInput(10))).toMatchObject({ color: 'warning', note: 'Below normal' });
});

test('an alarm colours the widget by its priority', () => {
  expect(computeReading({ ...widget, alarm_priority: 2 }, createInput(85)).color).toBe('priority-2');
});

test('bad quality is grey with no number, even during an alarm', () => {
  expect(computeReading({ ...widget, alarm_priority: 1 }, createInput(85, 'bad'))).toMatchObject({
    text: '—',
    fraction: null,
    color: 'muted',
    note: 'Bad signal',
  });
});

test('offline keeps the last value in grey, with the last-seen time', () => {
  const input = { ...createInput(65), isOffline: true, lastSeenText: '09:41' };

  expect(computeReading(widget, input)).toMatchObject({
    text: '65.0',
    color: 'muted',
    note: 'Offline · 09:41',
  });
});

test('a boolean is on or off, at the ends of the scale', () => {
  const lamp = { ...widget, tag: { unit: '', data_type: 'bool' } };

  expect(computeReading(lamp, createInput(false))).toMatchObject({ text: 'Off', fraction: 0, unit: '' });
});

test('the AR panel draws the text and colour of the reading', () => {
  const alarmedWidget = { ...widget, alarm_priority: 1 };

  const { shapes } = buildValuePanel(alarmedWidget, {
    reading: computeReading(alarmedWidget, createInput(85.24)),
  });

  expect(shapes).toContainEqual(expect.objectContaining({ type: 'text', text: '85.2' }));
  expect(shapes).toContainEqual(expect.objectContaining({ type: 'line', color: COLORS.dark['priority-1'] }));
});
