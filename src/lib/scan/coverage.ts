import { getDistance, type Point } from '@/lib/map/geometry';

import type { Scan, ScanPlane, Vertex } from './scan';

const CELL_SIZE_M = 0.5;
// The server's rules for the floor and for obstacles, so that the mini-map predicts the map.
const CAMERA_HEIGHT_M = { min: 0.7, typical: 1.4, max: 2.5 };
const OBSTACLE_HEIGHT_M = { min: 0.15, max: 2 };
const MAX_STEP_M = 1.5;

export type Coverage = {
  /** Floor that was seen or walked, and is not under an obstacle, in square metres. */
  area: number;
  walkedDistance: number;
  floors: Point[][];
  obstacles: Point[][];
  /** The walked path, split where tracking had a gap. */
  paths: Point[][];
};

type PlaneFootprint = { polygon: Point[]; cellKeys: number[]; bottom: number; top: number };

const footprintsByPlane = new WeakMap<ScanPlane, PlaneFootprint>();

const toPoint = ([x, y]: Vertex): Point => ({ x, y });
const toCellIndex = (coordinate: number) => Math.floor(coordinate / CELL_SIZE_M);
const getCellKey = (column: number, row: number) => column * 10_000 + row;

/** Returns the cells whose centres are inside `polygon`, by scanline. */
function rasterizePolygon(polygon: Point[]): number[] {
  const cellKeys: number[] = [];
  const rows = polygon.map(({ y }) => toCellIndex(y));
  for (let row = Math.min(...rows); row <= Math.max(...rows); row++) {
    const y = (row + 0.5) * CELL_SIZE_M;
    const crossingColumns = polygon
      .flatMap((from, index) => {
        const to = polygon[(index + 1) % polygon.length] ?? from;
        if (from.y <= y === to.y <= y) return [];
        return Math.round((from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x)) / CELL_SIZE_M);
      })
      .sort((first, second) => first - second);
    for (let index = 0; index < crossingColumns.length; index += 2) {
      const [firstColumn = 0, endColumn = 0] = crossingColumns.slice(index);
      for (let column = firstColumn; column < endColumn; column++) cellKeys.push(getCellKey(column, row));
    }
  }
  return cellKeys;
}

function getFootprint(plane: ScanPlane): PlaneFootprint {
  const knownFootprint = footprintsByPlane.get(plane);
  if (knownFootprint) return knownFootprint;
  const polygon = plane.vertices.map(toPoint);
  const heights = plane.vertices.map(([, , z]) => z);
  const footprint = {
    polygon,
    cellKeys: rasterizePolygon(polygon),
    bottom: Math.min(...heights),
    top: Math.max(...heights),
  };
  footprintsByPlane.set(plane, footprint);
  return footprint;
}

function findFloorZ(footprints: PlaneFootprint[], trajectory: Vertex[]): number {
  const cameraZ = trajectory.reduce((sum, [, , z]) => sum + z, 0) / trajectory.length;
  const levels = footprints
    .filter(({ bottom, top }) => top - bottom < OBSTACLE_HEIGHT_M.min)
    .map(({ bottom }) => bottom)
    .filter((z) => cameraZ - z >= CAMERA_HEIGHT_M.min && cameraZ - z <= CAMERA_HEIGHT_M.max);
  return levels.length > 0 ? Math.min(...levels) : cameraZ - CAMERA_HEIGHT_M.typical;
}

export function measureCoverage({ trajectory, planes }: Pick<Scan, 'trajectory' | 'planes'>): Coverage {
  const footprints = planes.map(getFootprint);
  const floorZ = findFloorZ(footprints, trajectory);
  const floors = footprints.filter(({ top }) => Math.abs(top - floorZ) < OBSTACLE_HEIGHT_M.min);
  const obstacles = footprints.filter(
    ({ bottom, top }) => top - floorZ >= OBSTACLE_HEIGHT_M.min && bottom - floorZ <= OBSTACLE_HEIGHT_M.max,
  );

  const floorCellKeys = new Set<number>();
  for (const { cellKeys } of floors) cellKeys.forEach((key) => floorCellKeys.add(key));
  for (const { cellKeys } of obstacles) cellKeys.forEach((key) => floorCellKeys.delete(key));

  const paths: Point[][] = [];
  let walkedDistance = 0;
  for (const point of trajectory.map(toPoint)) {
    floorCellKeys.add(getCellKey(toCellIndex(point.x), toCellIndex(point.y)));
    const path = paths.at(-1);
    const previous = path?.at(-1);
    const step = previous ? getDistance(previous, point) : Infinity;
    if (!path || step > MAX_STEP_M) {
      paths.push([point]);
    } else {
      path.push(point);
      walkedDistance += step;
    }
  }

  return {
    area: floorCellKeys.size * CELL_SIZE_M ** 2,
    walkedDistance,
    floors: floors.map(({ polygon }) => polygon),
    obstacles: obstacles.map(({ polygon }) => polygon),
    paths,
  };
}
