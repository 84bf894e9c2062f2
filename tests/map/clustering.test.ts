import { clusterItems } from '@/lib/map/clustering';

const DEVICE = { id: 'device', x: 10, y: 10, rank: 10 };
const MINOR_ALARM = { id: 'minor', x: 12, y: 10, rank: 3 };
const MAJOR_ALARM = { id: 'major', x: 11, y: 12, rank: 1 };

const listIds = (clusters) => clusters.map(({ items }) => items.map(({ id }) => id));

test('pins that would overlap form one cluster, led by the worst alarm', () => {
  expect(listIds(clusterItems([DEVICE, MINOR_ALARM, MAJOR_ALARM], 10))).toEqual([
    ['major', 'minor', 'device'],
  ]);
});

test('zooming in separates them', () => {
  expect(clusterItems([DEVICE, MINOR_ALARM, MAJOR_ALARM], 30)).toHaveLength(3);
});

test('only items at one spot are a stack', () => {
  const [stack] = clusterItems([DEVICE, { ...MAJOR_ALARM, x: 10, y: 10 }], 160);
  const [cluster] = clusterItems([DEVICE, { ...MAJOR_ALARM, x: 14, y: 10 }], 10);

  expect([stack?.isStack, cluster?.isStack]).toEqual([true, false]);
});

test('a cluster keeps every item, at negative coordinates too', () => {
  const items = Array.from({ length: 500 }, (_, index) => ({ x: -index / 100, y: -5, rank: 1 }));

  expect(clusterItems(items, 20).flatMap((cluster) => cluster.items)).toHaveLength(500);
});
