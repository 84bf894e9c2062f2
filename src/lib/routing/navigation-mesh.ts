import type { Schemas } from '@/lib/api/types';

import { BLOCKED, decodeGrid, WALKWAY, type Grid, type Raster } from './grid';

/** A route takes a walkway unless that makes it this many times longer. */
const OFF_WALKWAY_COST = 1.6;
const MAX_REGION_SIDE = 16;

/** A rectangle of clear cells with one value. The bounds are inclusive columns and rows. */
export type Region = { left: number; bottom: number; right: number; top: number; value: number };

/**
 * The grid's clear cells, merged into rectangles. A straight line inside one is always clear, so a search
 * visits about a hundredth as many nodes as on the cells.
 */
export type NavigationMesh = Grid & {
  regions: Region[];
  /** Each cell's index in `regions`, or -1. */
  regionIndices: Int32Array;
  /** The cost of a unit of length, by cell value. */
  costs: readonly number[];
};

function growRegion(raster: Raster, regionIndices: Int32Array, left: number, bottom: number): Region {
  const { columnCount, rowCount, cells } = raster;
  const rowStart = bottom * columnCount;
  const value = cells[rowStart + left] ?? BLOCKED;
  const maxRight = Math.min(columnCount, left + MAX_REGION_SIDE) - 1;
  const maxTop = Math.min(rowCount, bottom + MAX_REGION_SIDE) - 1;

  let right = left;
  while (
    right < maxRight &&
    cells[rowStart + right + 1] === value &&
    regionIndices[rowStart + right + 1] === -1
  )
    right++;

  for (let top = bottom; top < maxTop; top++) {
    const nextRowStart = (top + 1) * columnCount;
    for (let index = nextRowStart + left; index <= nextRowStart + right; index++)
      if (cells[index] !== value) return { left, bottom, right, top, value };
  }
  return { left, bottom, right, top: maxTop, value };
}

export function buildNavigationMesh(encodedGrid: Schemas['WalkableGrid']): NavigationMesh {
  const grid = decodeGrid(encodedGrid);
  const { columnCount, rowCount, cells } = grid.clear;
  const regions: Region[] = [];
  const regionIndices = new Int32Array(cells.length).fill(-1);

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      if (cells[row * columnCount + column] === BLOCKED) continue;
      const regionIndex = regionIndices[row * columnCount + column] ?? -1;
      let region = regionIndex === -1 ? undefined : regions[regionIndex];
      if (!region) {
        region = growRegion(grid.clear, regionIndices, column, row);
        for (let rowStart = row * columnCount; rowStart <= region.top * columnCount; rowStart += columnCount)
          regionIndices.fill(regions.length, rowStart + column, rowStart + region.right + 1);
        regions.push(region);
      }
      column = region.right;
    }
  }

  const hasWalkways = encodedGrid.run_values.includes(WALKWAY);
  return { ...grid, regions, regionIndices, costs: [Infinity, hasWalkways ? OFF_WALKWAY_COST : 1, 1] };
}
