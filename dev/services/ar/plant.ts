import { getDistance, interpolatePoint, type Point2, type Point3, type Pose } from '@/lib/ar/geometry';

import geometry from '../../../server/dev/demo/plant_geometry.json';

const MAX_FACE_WIDTH_M = 2;

/** A vertical rectangle that stands on the floor. */
export type Face = { from: Point2; to: Point2; height: number; isWall: boolean };

const toPoint = ([x = 0, y = 0]: number[] = []): Point2 => ({ x, y });

/** Narrow faces can be sorted by depth, and are discovered a piece at a time as real planes are. */
function splitFace({ from, to, ...face }: Face): Face[] {
  const count = Math.ceil(getDistance(from, to) / MAX_FACE_WIDTH_M);
  return Array.from({ length: count }, (_, index) => ({
    ...face,
    from: interpolatePoint(from, to, index / count),
    to: interpolatePoint(from, to, (index + 1) / count),
  }));
}

const wallFaces = geometry.walls.map(([from, to]) => ({
  from: toPoint(from),
  to: toPoint(to),
  height: geometry.wall_height,
  isWall: true,
}));

const equipmentFaces = geometry.equipment.flatMap(({ min, max, height }) => {
  const [low, high] = [toPoint(min), toPoint(max)];
  const corners = [low, { x: high.x, y: low.y }, high, { x: low.x, y: high.y }];
  return corners.map((from, index) => ({ from, to: corners[index + 1] ?? low, height, isWall: false }));
});

export const FACES: Face[] = [...wallFaces, ...equipmentFaces].flatMap(splitFace);
export const FLOOR_SIZE = toPoint(geometry.floor[2]);
export const MARKERS: (Pose & { id: string })[] = geometry.markers;
export const SCAN_PATH: Point2[] = geometry.walk.map(toPoint);

export function getFaceCorners({ from, to, height }: Face, bottom = 0, top = height): Point3[] {
  return [
    { ...from, z: bottom },
    { ...to, z: bottom },
    { ...to, z: top },
    { ...from, z: top },
  ];
}

/** Returns the nearest face along `yaw` that is at least `minHeight` tall, with its distance. */
export function castRay(origin: Point2, yaw: number, minHeight = 0): { face?: Face; distance: number } {
  const direction = { x: Math.cos(yaw), y: Math.sin(yaw) };
  let nearest: { face?: Face; distance: number } = { distance: Infinity };
  for (const face of FACES) {
    const edge = { x: face.to.x - face.from.x, y: face.to.y - face.from.y };
    const offset = { x: face.from.x - origin.x, y: face.from.y - origin.y };
    const determinant = direction.x * edge.y - direction.y * edge.x;
    const distance = (offset.x * edge.y - offset.y * edge.x) / determinant;
    const fraction = (offset.x * direction.y - offset.y * direction.x) / determinant;
    const isHit = face.height >= minHeight && distance > 0 && fraction >= 0 && fraction <= 1;
    if (isHit && distance < nearest.distance) nearest = { face, distance };
  }
  return nearest;
}

export function movePoint(origin: Point2, yaw: number, distance: number): Point2 {
  return { x: origin.x + Math.cos(yaw) * distance, y: origin.y + Math.sin(yaw) * distance };
}
