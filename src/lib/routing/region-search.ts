import FlatQueue from 'flatqueue';

import type { Point } from '@/lib/map/geometry';

import type { NavigationMesh, Region } from './navigation-mesh';

/** In cell coordinates. */
export type Goal = { centre: Point; radius: number };

/** The best way found into a region: from `exit`, a cell of the previous region, to the adjacent `entry`. */
type Visit = { previous: Visit | null; exit: Point; entry: Point; cost: number };

export function getNearestCell({ left, bottom, right, top }: Region, { x, y }: Point): Point {
  return {
    x: Math.min(right, Math.max(left, Math.round(x))),
    y: Math.min(top, Math.max(bottom, Math.round(y))),
  };
}

// Math.hypot guards against overflow, and is several times slower.
function getLength(deltaX: number, deltaY: number): number {
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

function listCells(lastVisit: Visit, end: Point): Point[] {
  const cells = [end];
  for (let visit: Visit | null = lastVisit; visit; visit = visit.previous)
    cells.push(visit.entry, visit.exit);
  return cells.reverse();
}

/**
 * A* over the mesh's regions, from the clear cell `start`. Returns cells joined by clear straight lines.
 * If no cell of `goal` can be reached, they end at the reachable cell nearest to its centre.
 */
export function searchRegions(mesh: NavigationMesh, start: Point, { centre, radius }: Goal): Point[] {
  const { regions, regionIndices, costs } = mesh;
  const { columnCount, rowCount } = mesh.clear;
  const visits = new Array<Visit | undefined>(regions.length);
  // A region's estimate becomes -1 once it is expanded.
  const estimates = new Float64Array(regions.length).fill(Infinity);
  const queue = new FlatQueue<number>();

  const startVisit: Visit = { previous: null, exit: start, entry: start, cost: 0 };
  const startIndex = regionIndices[start.y * columnCount + start.x] ?? -1;
  let nearest = { visit: startVisit, cell: start, distance: Infinity };
  visits[startIndex] = startVisit;
  queue.push(startIndex, 0);

  /** Tries each of `count` cells along one side of a region, from `first`, as an exit in `direction`. */
  function relaxSide(visit: Visit, unitCost: number, first: Point, count: number, direction: Point) {
    const [stepX, stepY] = [Math.abs(direction.y), Math.abs(direction.x)];
    const { entry } = visit;
    let [x, y] = [first.x + direction.x, first.y + direction.y];
    if (x < 0 || y < 0 || x >= columnCount || y >= rowCount) return;
    for (let remaining = count; remaining > 0; remaining--, x += stepX, y += stepY) {
      const index = regionIndices[y * columnCount + x] ?? -1;
      const bestEstimate = index === -1 ? -1 : (estimates[index] ?? -1);
      if (bestEstimate === -1) continue;
      const cost = visit.cost + unitCost * getLength(x - entry.x, y - entry.y);
      const estimate = cost + getLength(centre.x - x, centre.y - y);
      if (estimate >= bestEstimate) continue;
      estimates[index] = estimate;
      visits[index] = {
        previous: visit,
        exit: { x: x - direction.x, y: y - direction.y },
        entry: { x, y },
        cost,
      };
      queue.push(index, estimate);
    }
  }

  for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
    const region = regions[index];
    const visit = visits[index];
    if (!region || !visit || estimates[index] === -1) continue;
    estimates[index] = -1;

    const cell = getNearestCell(region, centre);
    const distance = getLength(centre.x - cell.x, centre.y - cell.y);
    if (distance < nearest.distance) nearest = { visit, cell, distance };
    if (distance <= radius) break;

    const { left, bottom, right, top } = region;
    const unitCost = costs[region.value] ?? Infinity;
    relaxSide(visit, unitCost, { x: left, y: bottom }, right - left + 1, { x: 0, y: -1 });
    relaxSide(visit, unitCost, { x: left, y: top }, right - left + 1, { x: 0, y: 1 });
    relaxSide(visit, unitCost, { x: left, y: bottom }, top - bottom + 1, { x: -1, y: 0 });
    relaxSide(visit, unitCost, { x: right, y: bottom }, top - bottom + 1, { x: 1, y: 0 });
  }
  return listCells(nearest.visit, nearest.cell);
}
