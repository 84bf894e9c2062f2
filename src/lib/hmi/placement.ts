import type { Schemas } from '@/lib/api/types';
import {
  getBearing,
  getDistance,
  normalizeAngle,
  transformPoint,
  type Point2,
  type Point3,
  type Pose,
} from '@/lib/ar/geometry';
import type { ArNode } from '@/lib/ar/nodes';
import type { Panel } from '@/lib/ar/panels';

import { PANEL_SIZE } from './panels';

export type Anchor = Schemas['Anchor'];
export type Placement = Pose & { scale: number };

export const NEARBY_RADIUS_M = 15;
/** More live panels than this would crowd the view and lower the frame rate. */
export const MAX_PANEL_COUNT = 12;
const PANEL_PITCH_M = PANEL_SIZE + 0.1;
const ROOM_RADIUS_M = 2.2;
const ROOM_COLUMN_COUNT = 3;
const ATTACHMENT_COLUMN_COUNT = 3;
const SURFACE_CLEARANCE_M = 0.1;
const MIN_HEIGHT_M = 0.4;
const EYE_HEIGHT_M = 1.5;

export function createPanelNode(
  id: string,
  panel: Panel,
  { x, y, z, yaw, scale }: Placement,
): ArNode<'panel'> {
  return { kind: 'panel', id, position: { x, y, z }, yaw, scale, ...panel };
}

/** A panel has no back, so it turns around for a viewer who stands behind it. */
export function turnToViewer(placement: Placement, viewer: Point2 | null): Placement {
  const isBehind = viewer !== null && Math.cos(getBearing(placement, viewer) - placement.yaw) < 0;
  return isBehind ? { ...placement, yaw: normalizeAngle(placement.yaw + Math.PI) } : placement;
}

/** Returns the items within `NEARBY_RADIUS_M` of `viewer`, nearest first. */
export function findNearby<Item>(items: Item[], viewer: Point2, getPoint: (item: Item) => Point2): Item[] {
  return items
    .map((item) => ({ item, distance: getDistance(viewer, getPoint(item)) }))
    .filter(({ distance }) => distance <= NEARBY_RADIUS_M)
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_PANEL_COUNT)
    .map(({ item }) => item);
}

/** Lays `count` panels out on a curved wall in front of `viewer`, and returns the pose of one. */
export function placeInRoom(viewer: Pose, index: number, count: number): Placement {
  const columnCount = Math.min(count, ROOM_COLUMN_COUNT);
  const rowCount = Math.ceil(count / columnCount);
  const offset = ((columnCount - 1) / 2 - (index % columnCount)) * PANEL_PITCH_M;
  const bearing = viewer.yaw + offset / ROOM_RADIUS_M;
  return {
    x: viewer.x + ROOM_RADIUS_M * Math.cos(bearing),
    y: viewer.y + ROOM_RADIUS_M * Math.sin(bearing),
    z: viewer.z + ((rowCount - 1) / 2 - Math.floor(index / columnCount)) * PANEL_PITCH_M,
    yaw: normalizeAngle(bearing + Math.PI),
    scale: 1,
  };
}

/** Lays a step's `count` attachments out in rows above its card, and returns the pose of one. */
export function placeAttachment(
  step: Placement,
  stepHeight: number,
  index: number,
  count: number,
): Placement {
  const columnCount = Math.min(count, ATTACHMENT_COLUMN_COUNT);
  const row = Math.floor(index / columnCount);
  const offset = {
    x: 0,
    y: ((index % columnCount) - (columnCount - 1) / 2) * PANEL_PITCH_M * step.scale,
    z: (stepHeight / 2 + (row + 0.5) * PANEL_PITCH_M) * step.scale,
  };
  return { ...step, ...transformPoint(step, offset) };
}

/** Puts content just in front of the surface at `hit`, facing `viewer`, and never inside the floor. */
export function placeAtSurface(hit: Point3, viewer: Point2): Pose {
  const yaw = getBearing(hit, viewer);
  const point = transformPoint({ ...hit, yaw }, { x: SURFACE_CLEARANCE_M, y: 0, z: 0 });
  return { ...point, z: Math.max(point.z, MIN_HEIGHT_M), yaw };
}

/** A new anchor faces the bottom of the map. */
export function createAnchor(siteId: string, { x, y }: Point2): Anchor {
  return { site_id: siteId, x, y, z: EYE_HEIGHT_M, yaw: -Math.PI / 2, scale: 1 };
}
