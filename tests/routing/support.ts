import { buildNavigationMesh } from '@/lib/routing/navigation-mesh';

/** Each rectangle is `[left, bottom, right, top, value = 0]` in metres, drawn in order on walkable floor. */
export function createMesh(width, height, rectangles = [], cellSize = 0.1) {
  const toIndex = (metres) => Math.round(metres / cellSize);
  const [columnCount, rowCount] = [toIndex(width), toIndex(height)];
  const cells = new Uint8Array(columnCount * rowCount).fill(1);
  for (const [left, bottom, right, top, value = 0] of rectangles)
    for (let row = toIndex(bottom); row < Math.min(rowCount, toIndex(top)); row++)
      cells.fill(
        value,
        row * columnCount + toIndex(left),
        row * columnCount + Math.min(columnCount, toIndex(right)),
      );

  const runStarts = [...cells.keys()].filter((index) => cells[index] !== cells[index - 1]);
  const mesh = buildNavigationMesh({
    revision: 1,
    min_x: 0,
    min_y: 0,
    cell_size: cellSize,
    column_count: columnCount,
    row_count: rowCount,
    run_values: runStarts.map((index) => cells[index]),
    run_lengths: runStarts.map((start, index) => (runStarts[index + 1] ?? cells.length) - start),
  });
  const getValue = ({ x, y }) => cells[Math.floor(y / cellSize) * columnCount + Math.floor(x / cellSize)];
  return { mesh, getValue };
}

/** Returns points 2 cm apart along `route`. */
export function sampleRoute({ points }) {
  return points.flatMap((to, index) => {
    const from = points[index - 1] ?? to;
    const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / 0.02) || 1;
    return Array.from({ length: count }, (_, step) => ({
      x: to.x + ((from.x - to.x) * step) / count,
      y: to.y + ((from.y - to.y) * step) / count,
    }));
  });
}
