import { getDistance, type Point } from '@/lib/map/geometry';

import { BLOCKED, getCell, hasLineOfSight, toCellPoint, toSitePoint } from './grid';
import type { NavigationMesh } from './navigation-mesh';
import { getNearestCell, searchRegions } from './region-search';
import { smoothPath } from './smoothing';

/** Covers the clearance and the error of an alignment. */
const MAX_START_DISTANCE_M = 1;
/** A device lies inside its own outline, so a route may end this far from it. */
const MAX_END_DISTANCE_M = 4;
/** Large equipment can be approached from any side that is nearly as close as the closest. */
const GOAL_RADIUS_FACTOR = 1.5;

export type RouteFailure = 'start_blocked' | 'unreachable';

export type Route = {
  points: Point[];
  length: number;
  /** From the last point to the destination, in metres. */
  endDistance: number;
  /** The floor around the destination is cut off, as in a closed room, so the route ends outside it. */
  isPartial: boolean;
};

/** Returns each region's nearest cell to `point` that is within `maxDistance` of it, the nearest first. */
function listNearCells({ regions }: NavigationMesh, point: Point, maxDistance: number): Point[] {
  const { x, y } = point;
  const isNear = ({ left, bottom, right, top }: (typeof regions)[number]) =>
    x >= left - maxDistance &&
    x <= right + maxDistance &&
    y >= bottom - maxDistance &&
    y <= top + maxDistance;
  return regions
    .filter(isNear)
    .map((region) => getNearestCell(region, point))
    .filter((cell) => getDistance(cell, point) <= maxDistance)
    .sort((first, second) => getDistance(first, point) - getDistance(second, point));
}

function findStartCell(mesh: NavigationMesh, start: Point): Point | undefined {
  const point = toCellPoint(mesh, start);
  const isOnFloor = getCell(mesh.walkable, Math.round(point.x), Math.round(point.y)) !== BLOCKED;
  // From the floor, the first step must not pass through a wall.
  return listNearCells(mesh, point, MAX_START_DISTANCE_M / mesh.cellSize).find(
    (cell) => !isOnFloor || hasLineOfSight(mesh, start, toSitePoint(mesh, cell)),
  );
}

export function getPathLength(points: Point[]): number {
  return points.reduce((length, point, index) => length + getDistance(points[index - 1] ?? point, point), 0);
}

/** Returns a route that keeps its clearance from every blocked cell, or why there is none. */
export function findRoute(mesh: NavigationMesh, start: Point, destination: Point): Route | RouteFailure {
  const startCell = findStartCell(mesh, start);
  if (!startCell) return 'start_blocked';
  const centre = toCellPoint(mesh, destination);
  const maxRadius = MAX_END_DISTANCE_M / mesh.cellSize;
  const [nearestCell] = listNearCells(mesh, centre, maxRadius);
  if (!nearestCell) return 'unreachable';

  const radius = Math.min(maxRadius, getDistance(nearestCell, centre) * GOAL_RADIUS_FACTOR);
  const cells = searchRegions(mesh, startCell, { centre, radius });
  const endRadius = getDistance(cells.at(-1) ?? startCell, centre);
  const endDistance = endRadius * mesh.cellSize;
  if (endDistance > MAX_END_DISTANCE_M) return 'unreachable';

  const points = smoothPath(mesh, cells).map((cell) => toSitePoint(mesh, cell));
  return { points, length: getPathLength(points), endDistance, isPartial: endRadius > radius + 1 };
}
