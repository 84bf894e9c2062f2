import {
  getDistance,
  IDENTITY_TRANSFORM,
  transformPoint,
  transformPose,
  type Point3,
  type Pose,
  type Transform,
} from '@/lib/ar/geometry';
import { getIsTracking, type ArSessionState } from '@/lib/ar/session-state';
import type { ArEvent } from '@/services/ar';

import type { Scan, ScanPlane, Vertex } from './scan';

const TRAJECTORY_STEP_M = 0.25;
const VOXEL_SIZE_M = { horizontal: 0.1, vertical: 0.2 };
/** Feature points further from the camera, or higher above it, are noisy or on the ceiling. */
const MAX_POINT_RANGE_M = 6;
const MAX_POINT_ELEVATION_M = 1;

// Below the server's limits, so that a finished scan is never refused for its size.
const MAX_POINT_COUNT = 300_000;
const MAX_PLANE_COUNT = 4500;
const MAX_EXTENT_M = 260;

export type ScanRecorder = {
  /** `state` is the session's after it has taken `event` in. */
  recordEvent(event: ArEvent, state: ArSessionState): void;
  getScan(): Scan;
  /** A full scan records nothing more. */
  isFull(): boolean;
};

type RecorderOptions = {
  /** A rescan records in site coordinates, and only while aligned. */
  isRescan: boolean;
  /** Markers that already have a pose on the site, which a rescan must not move. */
  fixedMarkerIds?: string[];
};

function toVertex({ x, y, z }: Point3): Vertex {
  return [Math.round(x * 100) / 100, Math.round(y * 100) / 100, Math.round(z * 100) / 100];
}

function getVoxelKey({ x, y, z }: Point3): string {
  const { horizontal, vertical } = VOXEL_SIZE_M;
  return `${Math.round(x / horizontal)},${Math.round(y / horizontal)},${Math.round(z / vertical)}`;
}

export function createScanRecorder({ isRescan, fixedMarkerIds = [] }: RecorderOptions): ScanRecorder {
  const trajectory: Vertex[] = [];
  const points: Vertex[] = [];
  const voxelKeys = new Set<string>();
  const planes = new Map<string, ScanPlane>();
  const markerPoses = new Map<string, Pose>();
  // A plane is reported only when it changes, so one that arrives during a pause is held until it ends.
  const pendingPlanes = new Map<string, Point3[]>();
  const bounds = { low: { x: Infinity, y: Infinity }, high: { x: -Infinity, y: -Infinity } };
  let lastPosition: Point3 | null = null;

  function isFull() {
    const isTooWide = lastPosition !== null && getDistance(bounds.low, bounds.high) > MAX_EXTENT_M;
    return isTooWide || points.length >= MAX_POINT_COUNT || planes.size >= MAX_PLANE_COUNT;
  }

  function recordPosition(position: Point3) {
    if (lastPosition && getDistance(lastPosition, position) < TRAJECTORY_STEP_M) return;
    lastPosition = position;
    trajectory.push(toVertex(position));
    bounds.low = { x: Math.min(bounds.low.x, position.x), y: Math.min(bounds.low.y, position.y) };
    bounds.high = { x: Math.max(bounds.high.x, position.x), y: Math.max(bounds.high.y, position.y) };
  }

  function recordPoints(sessionPoints: Point3[], camera: Point3, transform: Transform) {
    for (const sessionPoint of sessionPoints) {
      const isInRange = getDistance(camera, sessionPoint) <= MAX_POINT_RANGE_M;
      if (!isInRange || sessionPoint.z - camera.z > MAX_POINT_ELEVATION_M) continue;
      const point = transformPoint(transform, sessionPoint);
      const key = getVoxelKey(point);
      if (!voxelKeys.has(key)) points.push(toVertex(point));
      voxelKeys.add(key);
    }
  }

  function recordPendingPlanes(transform: Transform) {
    for (const [id, vertices] of pendingPlanes) {
      if (vertices.length < 3) planes.delete(id);
      else
        planes.set(id, {
          id,
          vertices: vertices.map((vertex) => toVertex(transformPoint(transform, vertex))),
        });
    }
    pendingPlanes.clear();
  }

  return {
    isFull,
    recordEvent(event, state) {
      if (event.type === 'plane') pendingPlanes.set(event.id, event.vertices);
      const transform = isRescan ? state.alignment?.transform : IDENTITY_TRANSFORM;
      if (!transform || !state.camera || !getIsTracking(state) || isFull()) return;

      recordPendingPlanes(transform);
      if (event.type === 'camera') recordPosition(transformPoint(transform, event.pose));
      if (event.type === 'points') recordPoints(event.points, state.camera.pose, transform);
      const marker = state.markerPoses.at(-1);
      if (event.type === 'marker' && marker?.id === event.id && !fixedMarkerIds.includes(marker.id))
        markerPoses.set(marker.id, transformPose(transform, marker.pose));
    },
    getScan: () => ({
      trajectory: [...trajectory],
      points: [...points],
      planes: [...planes.values()],
      markers: [...markerPoses].map(([id, pose]) => ({ id, ...pose })),
    }),
  };
}
