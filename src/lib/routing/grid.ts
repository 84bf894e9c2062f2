import type { Schemas } from '@/lib/api/types';
import type { Point } from '@/lib/map/geometry';

export const BLOCKED = 0;
export const WALKWAY = 2;

/** The least distance from the middle of a route to anything blocked, to the nearest whole cell. */
const CLEARANCE_M = 0.25;

/** One value a cell, row by row from the bottom. */
export type Raster = { columnCount: number; rowCount: number; cells: Uint8Array };

export type Grid = {
  origin: Point;
  cellSize: number;
  walkable: Raster;
  /** `walkable` without the cells that are within the clearance of a blocked one. */
  clear: Raster;
};

/** Blocks the cells within `radius` of cells `start` to `end - 1`, a row of the run at a time. */
function blockAroundRun(
  { columnCount, rowCount, cells }: Raster,
  start: number,
  end: number,
  radius: number,
) {
  for (let row = Math.floor(start / columnCount); row * columnCount < end; row++) {
    const left = Math.max(0, start - row * columnCount - radius);
    const right = Math.min(columnCount, end - row * columnCount + radius);
    const lastRow = Math.min(rowCount - 1, row + radius);
    for (let nearRow = Math.max(0, row - radius); nearRow <= lastRow; nearRow++)
      cells.fill(BLOCKED, nearRow * columnCount + left, nearRow * columnCount + right);
  }
}

export function decodeGrid(encoded: Schemas['WalkableGrid']): Grid {
  const { column_count: columnCount, row_count: rowCount, cell_size: cellSize } = encoded;
  const cells = new Uint8Array(columnCount * rowCount);
  const blockedRuns: [start: number, end: number][] = [];
  let start = 0;
  encoded.run_lengths.forEach((length, index) => {
    const value = encoded.run_values[index] ?? BLOCKED;
    if (value === BLOCKED) blockedRuns.push([start, start + length]);
    else cells.fill(value, start, start + length);
    start += length;
  });

  const clear = { columnCount, rowCount, cells: cells.slice() };
  const radius = Math.max(1, Math.floor(CLEARANCE_M / cellSize));
  for (const [runStart, runEnd] of blockedRuns) blockAroundRun(clear, runStart, runEnd, radius);
  const origin = { x: encoded.min_x, y: encoded.min_y };
  return { origin, cellSize, walkable: { columnCount, rowCount, cells }, clear };
}

/** In cell coordinates a cell is 1 wide, and the centre of column 0 is at `x = 0`. */
export function toCellPoint({ origin, cellSize }: Grid, { x, y }: Point): Point {
  return { x: (x - origin.x) / cellSize - 0.5, y: (y - origin.y) / cellSize - 0.5 };
}

export function toSitePoint({ origin, cellSize }: Grid, { x, y }: Point): Point {
  return { x: origin.x + (x + 0.5) * cellSize, y: origin.y + (y + 0.5) * cellSize };
}

/** Everything outside the raster is blocked. */
export function getCell({ columnCount, cells }: Raster, column: number, row: number): number {
  return column < 0 || column >= columnCount ? BLOCKED : (cells[row * columnCount + column] ?? BLOCKED);
}

/**
 * Returns the sum, over the cells that the segment crosses, of its length in the cell times
 * `costs[cell value]`. Points are in cell coordinates.
 */
export function getSegmentCost(raster: Raster, costs: readonly number[], from: Point, to: Point): number {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const [stepX, stepY] = [deltaX < 0 ? -1 : 1, deltaY < 0 ? -1 : 1];
  let [column, row] = [Math.round(from.x), Math.round(from.y)];
  // Fractions of the segment: where it leaves the current column and row, and how much is done.
  let columnExit = deltaX === 0 ? Infinity : (column + stepX / 2 - from.x) / deltaX;
  let rowExit = deltaY === 0 ? Infinity : (row + stepY / 2 - from.y) / deltaY;
  let fraction = 0;
  let cost = 0;

  while (fraction < 1) {
    const cellCost = costs[getCell(raster, column, row)] ?? Infinity;
    if (cellCost === Infinity) return Infinity;
    const exit = Math.min(columnExit, rowExit, 1);
    cost += cellCost * (exit - fraction);
    fraction = exit;
    if (columnExit < rowExit) {
      column += stepX;
      columnExit += stepX / deltaX;
    } else {
      row += stepY;
      rowExit += stepY / deltaY;
    }
  }
  return cost * Math.hypot(deltaX, deltaY);
}

/** Whether nothing blocked lies between two site points. */
export function hasLineOfSight(grid: Grid, from: Point, to: Point): boolean {
  const costs = [Infinity, 1, 1];
  return getSegmentCost(grid.walkable, costs, toCellPoint(grid, from), toCellPoint(grid, to)) < Infinity;
}
