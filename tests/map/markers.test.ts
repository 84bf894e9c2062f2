import { getReadingPosition, parseMarkerLink } from '@/lib/map/markers';

const MARKER_ID = '6d61726b-0000-4000-8000-000000000001';

test('a marker link gives its id', () => {
  expect(parseMarkerLink(`gaugewalk://markers/${MARKER_ID}`)).toBe(MARKER_ID);
});

test.each([
  '4006381333931',
  `https://plant.example/markers/${MARKER_ID}`,
  `gaugewalk://markers/${MARKER_ID}/x`,
])('%s is not a marker', (text) => {
  expect(parseMarkerLink(text)).toBeNull();
});

test('a person stands in front of the marker that they scan', () => {
  const marker = { site_id: 'site', x: 9, y: 0, yaw: Math.PI / 2 };

  expect(getReadingPosition(marker as never)).toEqual({ siteId: 'site', x: expect.closeTo(9), y: 0.7 });
});
