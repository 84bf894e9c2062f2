import fc from 'fast-check';

import {
  anchorViewport,
  fitBounds,
  getScaleBarLength,
  projectPoint,
  unprojectPoint,
} from '@/lib/map/viewport';

const SIZE = { width: 400, height: 800 };
const coordinate = fc.double({ min: -300, max: 300, noNaN: true });
const point = fc.record({ x: coordinate, y: coordinate });

test('greater y is higher on the screen', () => {
  expect(projectPoint({ x: 1, y: 2 }, { x: 0, y: 0, scale: 10 }, SIZE)).toEqual({ x: 210, y: 380 });
});

test('the point under a pinch stays under it', () => {
  fc.assert(
    fc.property(point, point, fc.integer({ min: 1, max: 160 }), (sitePoint, screenPoint, scale) => {
      const result = unprojectPoint(screenPoint, anchorViewport(sitePoint, screenPoint, scale, SIZE), SIZE);

      expect([result.x, result.y]).toEqual([expect.closeTo(sitePoint.x), expect.closeTo(sitePoint.y)]);
    }),
  );
});

test('a fitted site is clear of the controls', () => {
  const viewport = fitBounds({ min_x: 0, min_y: -50, max_x: 10, max_y: 50 }, SIZE, { top: 100, bottom: 200 });

  const edges = [50, -50].map((y) => projectPoint({ x: 5, y }, viewport, SIZE).y);

  expect(edges).toEqual([expect.closeTo(108), expect.closeTo(592)]);
});

test.each([
  [1, 50],
  [9, 10],
  [17, 5],
  [40, 2],
  [160, 0.5],
])('at %d points a metre the scale bar is %d m', (scale, expectedLength) => {
  expect(getScaleBarLength(scale)).toBeCloseTo(expectedLength);
});
