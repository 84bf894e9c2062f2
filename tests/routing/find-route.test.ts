import fc from 'fast-check';

import { findRoute } from '@/lib/routing/find-route';

import { createMesh, sampleRoute } from './support';

const START = { x: 2, y: 2 };
const END = { x: 18, y: 2 };

const metres = (max) => fc.integer({ min: 0, max: max * 100 }).map((centimetres) => centimetres / 100);
const anyPoint = fc.record({ x: metres(14.9), y: metres(14.9) });
const anyRectangle = fc
  .tuple(metres(14), metres(14), metres(5), metres(5), fc.constantFrom(0, 0, 0, 2))
  .map(([x, y, width, height, value]) => [x, y, x + width, y + height, value]);

test('a route never crosses a blocked cell', () => {
  let routeCount = 0;
  const property = fc.property(
    fc.array(anyRectangle, { maxLength: 20, size: 'max' }),
    fc.constantFrom(0.1, 0.2, 0.25),
    anyPoint,
    anyPoint,
    (rectangles, cellSize, start, destination) => {
      const { mesh, getValue } = createMesh(15, 15, rectangles, cellSize);
      const route = findRoute(mesh, start, destination);
      if (typeof route === 'string') return;
      routeCount += 1;
      expect(sampleRoute(route).filter((point) => !getValue(point))).toEqual([]);
    },
  );
  fc.assert(property, { numRuns: 200 });
  expect(routeCount).toBeGreaterThan(100);
});

test('a route across open floor is one straight line', () => {
  expect(findRoute(createMesh(20, 20).mesh, START, { x: 17, y: 13 }).points).toHaveLength(2);
});

test('a route around a wall is within 2% of the shortest that keeps its clearance', () => {
  const route = findRoute(createMesh(20, 20, [[9, 0, 11, 10]]).mesh, START, END);
  const shortestLength = 2 * Math.hypot(6.8, 8.2) + 2.4;
  expect(Math.abs(route.length / shortestLength - 1)).toBeLessThan(0.02);
});

test.each([
  [0.8, 'object'],
  [0.3, 'string'],
])('a gap of %f m gives a result of type %s', (width, expectedType) => {
  const { mesh } = createMesh(20, 10, [
    [10, 0, 10.2, 10],
    [10, 5, 10.2, 5 + width, 1],
  ]);
  expect(typeof findRoute(mesh, START, END)).toBe(expectedType);
});

test('a route takes a walkway that is a short detour', () => {
  const { mesh, getValue } = createMesh(20, 10, [[0, 3, 20, 4, 2]]);
  const middlePoints = sampleRoute(findRoute(mesh, START, END)).filter(({ x }) => x > 6 && x < 14);
  expect(new Set(middlePoints.map(getValue))).toEqual(new Set([2]));
});

test('a route to a device inside its outline ends beside it', () => {
  const route = findRoute(createMesh(20, 10, [[14, 1, 16, 3]]).mesh, START, { x: 15, y: 2 });
  expect(route.points.at(-1).x).toBeCloseTo(13.75);
});

test('a route to a device in a hollow outline of a plan ends beside it', () => {
  const { mesh } = createMesh(20, 10, [
    [13, 3, 17, 7],
    [13.2, 3.2, 16.8, 6.8, 1],
  ]);
  expect(findRoute(mesh, START, { x: 15, y: 5 }).endDistance).toBeCloseTo(2.25, 1);
});

test('a route to a point just behind a wall goes through the door', () => {
  const route = findRoute(createMesh(20, 10, [[10, 0, 10.1, 8]]).mesh, START, { x: 10.2, y: 2 });
  expect(route.points.at(-1).x).toBeGreaterThan(10.1);
});

test('a route that cannot enter a small closed room is partial', () => {
  const { mesh } = createMesh(20, 10, [[16, 0, 16.1, 10]]);
  expect([END, { x: 15, y: 2 }].map((end) => findRoute(mesh, START, end).isPartial)).toEqual([true, false]);
});

test('a closed wall makes the destination unreachable', () => {
  expect(findRoute(createMesh(20, 10, [[10, 0, 10.1, 10]]).mesh, START, END)).toBe('unreachable');
});

test('there is no route from outside the site', () => {
  expect(findRoute(createMesh(20, 10).mesh, { x: -5, y: 2 }, END)).toBe('start_blocked');
});
