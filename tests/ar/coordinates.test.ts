import {
  fromViroPoint,
  getCameraPose,
  getMarkerPose,
  getPlaneVertices,
  toViroFacing,
  toViroPoint,
} from '@/lib/ar/coordinates';

import { expectPose } from './support';

test('Viro’s up is z, and its forward is y', () => {
  expect(fromViroPoint([1, 2, -3])).toEqual({ x: 1, y: 3, z: 2 });
});

test('a point converts back to the same Viro point', () => {
  expect(toViroPoint(fromViroPoint([1, 2, 3]))).toEqual([1, 2, 3]);
});

test('content that faces +x is turned a quarter from Viro’s +Z', () => {
  expect(toViroFacing(0)).toEqual([0, 90, 0]);
});

test('a rotated plane’s local vertices become session coordinates', () => {
  const [vertex] = getPlaneVertices({ position: [5, -1, 2], rotation: [0, 90, 0], vertices: [[1, 0, 0]] });
  expectPose(vertex, { x: 5, y: -1, z: -1 });
});

test('a wall’s rotation is applied about X before Y', () => {
  const [vertex] = getPlaneVertices({ position: [0, 0, 0], rotation: [90, 90, 0], vertices: [[2, 0, -1]] });
  expectPose(vertex, { x: 0, y: 2, z: 1 });
});

test('a plane with no vertices has no outline', () => {
  expect(getPlaneVertices({ position: [0, 0, 0], rotation: [0, 0, 0] })).toEqual([]);
});

test('an upright marker faces along its normal', () => {
  expectPose(getMarkerPose({ position: [0, 0, -1], rotation: [90, 0, 0] }), { y: 1, yaw: -Math.PI / 2 });
});

test('a marker that lies flat gives no pose', () => {
  expect(getMarkerPose({ position: [0, 0, -1], rotation: [0, 30, 0] })).toBeNull();
});

test('a camera that points at the floor faces where its top edge points', () => {
  expectPose(getCameraPose({ position: [0, 0, 0], forward: [0, -1, 0], up: [0, 0, -1] }), {
    yaw: Math.PI / 2,
  });
});
