import { act, screen } from '@testing-library/react-native';

import { LiveValue } from '@/components/tags/live-value';
import { recordConnection, recordDisconnection } from '@/stores/connection-store';
import { applyTagUpdates } from '@/stores/live-value-store';

import { renderInApp } from '../support/render';

function receiveSample(value, quality) {
  act(() => applyTagUpdates([{ tag_id: 'tag-1', ts: new Date().toISOString(), value, quality }]));
}

beforeEach(() => {
  recordConnection();
  renderInApp(<LiveValue tag={{ id: 'tag-1', unit: '°C', data_type: 'number' }} />);
});

test('a good value is shown with its unit', () => {
  receiveSample(85.2, 'good');

  expect(screen.getByText('85.2 °C')).toBeOnTheScreen();
});

test('a bad value has no number', () => {
  receiveSample(85.2, 'good');
  receiveSample(null, 'bad');

  expect(screen.getByText('Bad signal')).toBeOnTheScreen();
  expect(screen.queryByText(/85/)).toBeNull();
});

test('a stale value has no number, and says since when', () => {
  receiveSample(85.2, 'good');

  act(() =>
    applyTagUpdates([
      { tag_id: 'tag-1', ts: new Date().toISOString(), value: null, quality: 'bad', is_stale: true },
    ]),
  );

  expect(screen.getByText(/^Stale since \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByText(/85/)).toBeNull();
});

test('offline, the last value is shown with the time it was seen', () => {
  receiveSample(85.2, 'good');
  act(recordDisconnection);

  expect(screen.getByText(/^Offline · \d\d:\d\d$/)).toBeOnTheScreen();
});
