import type { ArEvent, TrackingState } from '@/services/ar';

import { estimateMarkerPose } from './alignment';
import {
  getBearing,
  getDistance,
  normalizeAngle,
  toRadians,
  transformPose,
  type Pose,
  type Transform,
} from './geometry';

// Faster and further than a person moves between two frames.
const JUMP_DISTANCE_M = 1;
const JUMP_SPEED_M_PER_S = 6;
const JUMP_RECOVERY_MS = 2000;
/** After this long without tracking, the user may be anywhere. */
const MAX_TRACKING_GAP_MS = 10_000;

const MAX_SIGHTING_COUNT = 30;
const MAX_SIGHTING_AGE_MS = 5000;
const MAX_SIGHTING_DISTANCE_M = 2.5;
const MAX_SIGHTING_ANGLE = toRadians(45);

const CAMERA_HEIGHT_M = { min: 0.7, typical: 1.4, max: 2.5 };
const MAX_FLOOR_UNEVENNESS_M = 0.1;

export type Alignment = {
  /** From session to site coordinates. */
  transform: Transform;
  /** Null after aligning by two map points. */
  markerNumber: number | null;
  alignedAt: number;
};

type EventOf<Type extends ArEvent['type']> = Extract<ArEvent, { type: Type }>;

export type ArSessionState = {
  reportedTracking: TrackingState;
  trackingLostAtMs: number | null;
  isRecoveringFromJump: boolean;
  jumpedAtMs: number;
  camera: EventOf<'camera'> | null;
  floorZ: number | null;
  /** The recent sightings of the marker in view. */
  sightings: EventOf<'marker'>[];
  /** Each marker's estimated pose in session coordinates, the most recently seen last. */
  markerPoses: { id: string; pose: Pose }[];
  alignment: Alignment | null;
};

export const INITIAL_SESSION_STATE: ArSessionState = {
  reportedTracking: 'starting',
  trackingLostAtMs: null,
  isRecoveringFromJump: false,
  jumpedAtMs: 0,
  camera: null,
  floorZ: null,
  sightings: [],
  markerPoses: [],
  alignment: null,
};

export const UNALIGNED: Partial<ArSessionState> = { alignment: null, sightings: [], markerPoses: [] };

export function getTracking(state: ArSessionState): TrackingState {
  return state.isRecoveringFromJump ? 'lost' : state.reportedTracking;
}

export function getIsTracking(state: ArSessionState): boolean {
  return getTracking(state) === 'normal';
}

export function getIsTrackingLimited(state: ArSessionState): boolean {
  return !getIsTracking(state) && getTracking(state) !== 'starting';
}

/** Returns the camera's pose on the site, or null while it is unaligned or cannot be trusted. */
export function getSitePose(state: ArSessionState): Pose | null {
  const { alignment, camera } = state;
  return alignment && camera && getIsTracking(state) ? transformPose(alignment.transform, camera.pose) : null;
}

export function getFloorZ({ floorZ }: ArSessionState, camera: Pose): number {
  return floorZ ?? camera.z - CAMERA_HEIGHT_M.typical;
}

function reduceCamera(state: ArSessionState, camera: EventOf<'camera'>): Partial<ArSessionState> {
  const previous = state.camera ?? camera;
  const distance = Math.hypot(getDistance(previous.pose, camera.pose), camera.pose.z - previous.pose.z);
  const maxDistance = Math.max(
    JUMP_DISTANCE_M,
    (JUMP_SPEED_M_PER_S * (camera.timeMs - previous.timeMs)) / 1000,
  );
  if (distance > maxDistance)
    return { ...UNALIGNED, camera, floorZ: null, isRecoveringFromJump: true, jumpedAtMs: camera.timeMs };
  const isRecovered = camera.timeMs - state.jumpedAtMs >= JUMP_RECOVERY_MS;
  return { camera, isRecoveringFromJump: state.isRecoveringFromJump && !isRecovered };
}

function reduceTracking(state: ArSessionState, event: EventOf<'tracking'>): Partial<ArSessionState> {
  const lostAtMs = state.trackingLostAtMs ?? event.timeMs;
  if (event.tracking !== 'normal') {
    // Both platforms report "unavailable" while they initialize.
    const isStarting = state.reportedTracking === 'starting' && event.tracking === 'lost';
    return { reportedTracking: isStarting ? 'starting' : event.tracking, trackingLostAtMs: lostAtMs };
  }
  const isAlignmentStale = event.timeMs - lostAtMs > MAX_TRACKING_GAP_MS;
  return { ...(isAlignmentStale && UNALIGNED), reportedTracking: 'normal', trackingLostAtMs: null };
}

/** iOS does not say whether a pose is only the last known one, so a marker must also be near and in view. */
function isInView(camera: Pose, marker: Pose): boolean {
  const angle = normalizeAngle(getBearing(camera, marker) - camera.yaw);
  return getDistance(camera, marker) <= MAX_SIGHTING_DISTANCE_M && Math.abs(angle) <= MAX_SIGHTING_ANGLE;
}

function reduceMarker(state: ArSessionState, event: EventOf<'marker'>): Partial<ArSessionState> {
  if (!event.isTracked || !getIsTracking(state)) return {};
  if (!state.camera || !isInView(state.camera.pose, event.pose)) return {};
  const sightings = [...state.sightings, event]
    .filter(({ timeMs }) => event.timeMs - timeMs <= MAX_SIGHTING_AGE_MS)
    .slice(-MAX_SIGHTING_COUNT);
  const pose = estimateMarkerPose(sightings.filter(({ id }) => id === event.id).map((item) => item.pose));
  if (!pose) return { sightings };
  const otherPoses = state.markerPoses.filter(({ id }) => id !== event.id);
  return { sightings, markerPoses: [...otherPoses, { id: event.id, pose }] };
}

function reducePlane({ camera, floorZ }: ArSessionState, event: EventOf<'plane'>): Partial<ArSessionState> {
  if (!camera || event.vertices.length === 0) return {};
  const heights = event.vertices.map(({ z }) => z);
  const planeZ = Math.min(...heights);
  const cameraHeight = camera.pose.z - planeZ;
  const isLevel = Math.max(...heights) - planeZ <= MAX_FLOOR_UNEVENNESS_M;
  const canBeFloor = isLevel && cameraHeight >= CAMERA_HEIGHT_M.min && cameraHeight <= CAMERA_HEIGHT_M.max;
  return canBeFloor ? { floorZ: Math.min(planeZ, floorZ ?? planeZ) } : {};
}

/** Returns the fields of `state` that `event` changes. */
export function reduceArEvent(state: ArSessionState, event: ArEvent): Partial<ArSessionState> {
  switch (event.type) {
    case 'camera':
      return reduceCamera(state, event);
    case 'tracking':
      return reduceTracking(state, event);
    case 'marker':
      return reduceMarker(state, event);
    case 'plane':
      return reducePlane(state, event);
    case 'points':
      return {};
  }
}
