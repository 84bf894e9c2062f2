import { getBearing, getDistance, normalizeAngle } from '@/lib/ar/geometry';
import { findNearby, placeAtSurface, placeInRoom, turnToViewer } from '@/lib/hmi/placement';

test('content stands just off the surface and faces whoever placed it', () => {
  const pose = placeAtSurface({ x: 5, y: 0, z: 1.2 }, { x: 5, y: 2 });

  expect(pose).toEqual({ x: expect.closeTo(5), y: expect.closeTo(0.1), z: 1.2, yaw: Math.PI / 2 });
});

test('a panel turns around for a viewer behind it', () => {
  const placement = { x: 0, y: 0, z: 1, yaw: 0, scale: 1 };

  expect([2, -2].map((x) => turnToViewer(placement, { x, y: 0 }).yaw)).toEqual([0, expect.closeTo(Math.PI)]);
});

test('every panel of a hub in the room faces the viewer from the same distance', () => {
  const viewer = { x: 3, y: -1, z: 0, yaw: 2 };

  for (let index = 0; index < 9; index++) {
    const placement = placeInRoom(viewer, index, 9);
    expect(getDistance(viewer, placement)).toBeCloseTo(2.2);
    expect(normalizeAngle(getBearing(placement, viewer) - placement.yaw)).toBeCloseTo(0);
  }
});

test('nearby content is sorted by distance and leaves out what is far', () => {
  expect(findNearby([9, 40, 2], { x: 0, y: 0 }, (x) => ({ x, y: 0 }))).toEqual([2, 9]);
});
