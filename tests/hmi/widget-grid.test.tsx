import { act, screen } from '@testing-library/react-native';

import * as faces from '@/components/hmi/widget-faces';
import { WidgetGrid } from '@/components/hmi/widget-grid';
import { applyTagUpdates, getWatchedTagIds } from '@/stores/live-value-store';

import { createWidget } from './widgets';
import { renderInApp } from '../support/render';

// Only an opened widget uses these.
jest.mock('expo-video', () => ({}));
jest.mock('@/components/charts/sparkline', () => ({}));
jest.mock('@/components/charts/tag-trend', () => ({}));

const widgets = Array.from({ length: 50 }, (_, index) => createWidget(index));

const createUpdate = (tagId, value) => ({
  tag_id: tagId,
  ts: '2027-01-11T09:00:00Z',
  value,
  quality: 'good',
});

test('one value change on a hub of 50 widgets renders one widget', async () => {
  const renderGauge = jest.spyOn(faces, 'GaugeFace');
  renderInApp(<WidgetGrid widgets={widgets} />);
  await act(async () => applyTagUpdates(widgets.map(({ tag }) => createUpdate(tag.id, 50))));
  renderGauge.mockClear();

  await act(async () => applyTagUpdates([createUpdate('tag-7', 61.5)]));

  expect(renderGauge).toHaveBeenCalledTimes(1);
  expect(screen.getByText('61.5')).toBeTruthy();
});

test('a grid subscribes to its own tags, and to none once it closes', async () => {
  renderInApp(<WidgetGrid widgets={widgets.slice(0, 2)} />);
  await act(async () => {});
  expect(getWatchedTagIds().sort()).toEqual(['tag-0', 'tag-1']);

  await act(async () => screen.unmount());

  expect(getWatchedTagIds()).toEqual([]);
});
