import { interpolatePoint } from '@/lib/ar/geometry';
import { getDistance, type Point } from '@/lib/map/geometry';

import { BLOCKED, getCell, getSegmentCost } from './grid';
import type { NavigationMesh } from './navigation-mesh';

const PASS_COUNT = 4;
const SAMPLE_SPACING = 1.5;
/** Covers the difference between the sampled cost of a path and the exact cost of a shortcut. */
const COST_TOLERANCE = 1;

/** `cost` is that of the path up to the sample. */
type Sample = { point: Point; cost: number };

function samplePath({ clear, costs }: NavigationMesh, path: Point[]): Sample[] {
  const samples: Sample[] = [];
  let cost = 0;
  path.forEach((to, pathIndex) => {
    const from = path[pathIndex - 1];
    if (!from) return samples.push({ point: to, cost });
    const length = getDistance(from, to);
    const count = Math.ceil(length / SAMPLE_SPACING);
    for (let index = 1; index <= count; index++) {
      const point = index === count ? to : interpolatePoint(from, to, index / count);
      const value = getCell(clear, Math.round(point.x), Math.round(point.y));
      // A sample can round onto the blocked cell whose corner the path touches.
      cost += ((value === BLOCKED ? 1 : (costs[value] ?? 1)) * length) / count;
      samples.push({ point, cost });
    }
  });
  return samples;
}

/** Returns the index of a far sample that a clear line, no dearer than the path, reaches from `startIndex`. */
function findShortcut(mesh: NavigationMesh, samples: Sample[], startIndex: number): number {
  const from = samples[startIndex];
  const isShortcut = (to: Sample | undefined) =>
    from &&
    to &&
    getSegmentCost(mesh.clear, mesh.costs, from.point, to.point) <= to.cost - from.cost + COST_TOLERANCE;

  let endIndex = startIndex + 1;
  // A line can be clear where a shorter one is not, so every length is tried, doubling, before bisecting.
  for (let span = 2; startIndex + span / 2 < samples.length; span *= 2) {
    const index = Math.min(startIndex + span, samples.length - 1);
    if (isShortcut(samples[index])) endIndex = index;
  }
  for (let step = (endIndex - startIndex) >> 1; step >= 1; step >>= 1)
    if (isShortcut(samples[endIndex + step])) endIndex += step;
  return endIndex;
}

function straightenPath(mesh: NavigationMesh, path: Point[]): Point[] {
  const samples = samplePath(mesh, path);
  const points: Point[] = [];
  for (let index = 0; index < samples.length; index = findShortcut(mesh, samples, index)) {
    const sample = samples[index];
    if (sample) points.push(sample.point);
    if (index === samples.length - 1) break;
  }
  return points;
}

/** Pulls `path`, in cell coordinates, taut around the obstacles, from each end in turn. */
export function smoothPath(mesh: NavigationMesh, path: Point[]): Point[] {
  for (let pass = 0; pass < PASS_COUNT; pass++) path = straightenPath(mesh, path).reverse();
  return path;
}
