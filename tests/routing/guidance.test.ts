import { getGuidance, updatePlan } from '@/lib/routing/guidance';

import { createMesh } from './support';

// An aisle 2 m wide that runs north for 10 m, then east.
const { mesh } = createMesh(12, 12, [[2, 0, 12, 10]]);
const START = { x: 1, y: 1 };
const DESTINATION = { x: 11, y: 11 };
const NORTH = Math.PI / 2;
const plan = updatePlan(null, mesh, START, DESTINATION);
const guideFrom = (camera) => getGuidance(mesh, plan.route, { ...START, yaw: NORTH, ...camera });

test('the next turn has its side and distance', () => {
  expect(guideFrom({}).nextTurn).toEqual({ maneuver: 'right', distance: expect.closeTo(9.1, 0) });
});

test('after the last turn the route goes straight to its end', () => {
  expect(guideFrom({ x: 5, y: 10.5, yaw: 0 }).nextTurn).toEqual({
    maneuver: 'straight',
    distance: expect.closeTo(6, 0),
  });
});

test('no arrow is drawn behind equipment', () => {
  const { arrows } = guideFrom({ y: 6 });
  expect(arrows.length).toBeGreaterThan(2);
  expect(arrows.filter(({ x }) => x > 2.5)).toEqual([]);
});

test.each([
  [NORTH, null],
  [0, 'left'],
  [Math.PI, 'right'],
  [-NORTH, 'behind'],
])('facing %f, the route is off screen: %s', (yaw, expectedSide) => {
  expect(guideFrom({ yaw }).offScreenSide).toBe(expectedSide);
});

test('the user arrives near the end of the route', () => {
  expect([guideFrom({ x: 8, y: 11 }).hasArrived, guideFrom({ x: 10, y: 11 }).hasArrived]).toEqual([
    false,
    true,
  ]);
});

test('the route is kept while the user follows it', () => {
  expect(updatePlan(plan, mesh, { x: 0.8, y: 5 }, DESTINATION)).toBe(plan);
});

test('straying from the route plans a new one from there', () => {
  const openMesh = createMesh(12, 12).mesh;
  const { route } = updatePlan(
    updatePlan(null, openMesh, START, DESTINATION),
    openMesh,
    { x: 8, y: 1 },
    DESTINATION,
  );
  expect(route.points[0].x).toBeCloseTo(8, 0);
});

test('a wall between the user and the route plans a new one', () => {
  const walledMesh = createMesh(12, 12, [[1.5, 2, 1.6, 9]]).mesh;
  const destination = { x: 1, y: 11 };
  const firstPlan = updatePlan(null, walledMesh, START, destination);
  expect(updatePlan(firstPlan, walledMesh, { x: 2, y: 5 }, destination).start).toEqual({ x: 2, y: 5 });
});
