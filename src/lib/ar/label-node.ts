import { getDistance, type Point2, type Point3 } from './geometry';
import type { ArNode } from './nodes';

/** Further than this, a label grows with its distance and so keeps its size on the screen. */
const NATURAL_SIZE_DISTANCE_M = 2.5;

export function createLabelNode(id: string, text: string, { x, y, z }: Point3, camera: Point2): ArNode {
  const scale = Math.max(1, getDistance(camera, { x, y }) / NATURAL_SIZE_DISTANCE_M);
  return { kind: 'label', id, text, position: { x, y, z }, scale };
}
