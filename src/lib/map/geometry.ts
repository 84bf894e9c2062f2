import type { Schemas } from '@/lib/api/types';

/** Metres on a site's floor. `y` points up on the map. */
export type Point = { x: number; y: number };
export type SitePoint = Point & { siteId: string };
/** Somewhere that the user can be led to. */
export type MapTarget = SitePoint & { label: string; deviceId?: string };
export type FloorShape = { id: string; kind: 'route' | 'line' | 'walkway' | 'restricted'; points: Point[] };
export type Bounds = Schemas['Bounds'];

/** Anything that the API may have placed on a site. */
export type Placement = { site_id: string | null; x: number | null; y: number | null };

export function getSitePoint({ site_id: siteId, x, y }: Placement): SitePoint | null {
  return siteId === null || x === null || y === null ? null : { siteId, x, y };
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getCentre(points: Point[]): Point {
  const sum = points.reduce((total, { x, y }) => ({ x: total.x + x, y: total.y + y }), { x: 0, y: 0 });
  return { x: sum.x / points.length, y: sum.y / points.length };
}

export function isInsideBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds.min_x && x <= bounds.max_x && y >= bounds.min_y && y <= bounds.max_y;
}

export function parsePolygon(coordinates: number[][]): Point[] {
  return coordinates.map(([x = 0, y = 0]) => ({ x, y }));
}
