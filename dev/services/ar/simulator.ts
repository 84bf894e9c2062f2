import { createStore, type StoreApi } from 'zustand';

import {
  getBearing,
  getDistance,
  invertTransform,
  normalizeAngle,
  toRadians,
  transformPoint,
  transformPose,
  type Point2,
  type Point3,
  type Pose,
} from '@/lib/ar/geometry';
import type { ArSceneProps, TrackingState } from '@/services/ar';

import { castRay, FACES, getFaceCorners, MARKERS, movePoint, SCAN_PATH } from './plant';

export const CAMERA_PITCH = toRadians(-8);

const CAMERA_HEIGHT_M = 1.4;
const START_POSE: Pose = { x: 9, y: 1.2, z: CAMERA_HEIGHT_M, yaw: -Math.PI / 2 };
// Each step simulates more time than it takes, so that a walk is quick to watch.
const STEP_DURATION_MS = 200;
const STEP_LENGTH_M = 0.4;
const MAX_TURN_PER_STEP = toRadians(25);
const SENSOR_RANGE_M = 7;
const MARKER_STEP_COUNT = 12;
const RAY_COUNT = 24;

type SimulatorState = {
  /** In the plant's coordinates. */
  pose: Pose;
  isWalking: boolean;
  tracking: TrackingState;
};

/** A person who carries a phone through the demo plant. Journeys reach it as `globalThis.arSimulator`. */
export type Simulator = {
  store: StoreApi<SimulatorState>;
  /** Converts a point of the scene's nodes to the plant's coordinates. */
  toPlantPose(scene: ArSceneProps, pose: Pose): Pose;
  runStep(scene: ArSceneProps): void;
  hitTest(): Point3;
  turn(angle: number): void;
  /** Moves to `pose` at once, as if the user had walked there. */
  moveTo(pose: Point2 & { yaw: number }): void;
  /** Shifts the session's origin, as a relocalization does. */
  jump(distance: number): void;
};

const createNoise = (amplitude: number) => (Math.random() * 2 - 1) * amplitude;

/** Markers that the demo plant does not know hang in its free marker positions, in order. */
function getHungMarkers({ markerTargets }: ArSceneProps) {
  const ids = markerTargets.map(({ id }) => id);
  const unknownIds = ids.filter((id) => !MARKERS.some((marker) => marker.id === id));
  return MARKERS.flatMap((marker) => {
    const id = ids.includes(marker.id) ? marker.id : unknownIds.shift();
    return id ? [{ ...marker, id }] : [];
  });
}

function isMarkerVisible(marker: Pose, camera: Point2): boolean {
  return Math.cos(getBearing(marker, camera) - marker.yaw) > 0 && getDistance(camera, marker) <= 2.2;
}

export function createSimulator(): Simulator {
  const store = createStore<SimulatorState>(() => ({
    pose: START_POSE,
    isWalking: false,
    tracking: 'normal',
  }));
  // As on a phone, no two sessions share an origin.
  let toSession = { x: createNoise(3), y: createNoise(3), z: -CAMERA_HEIGHT_M, yaw: createNoise(Math.PI) };
  let timeMs = 0;
  let scanPathIndex = 1;
  let reportedTracking: TrackingState = 'starting';
  let hasFacedContent = false;
  const markerStepCounts = new Map<string, number>();
  const reportedFaces = new Set<number>();

  const toSessionPoint = (point: Point3) => transformPoint(toSession, point);
  const setPose = (changes: Partial<Pose>) =>
    store.setState(({ pose }) => ({ pose: { ...pose, ...changes } }));
  const toPlantPose = (scene: ArSceneProps, pose: Pose) =>
    transformPose(invertTransform(toSession), transformPose(scene.rootTransform, pose));

  function getNodePoints(scene: ArSceneProps, nodes = scene.nodes) {
    return nodes.map(({ position }) => toPlantPose(scene, { ...position, yaw: 0 }));
  }

  /** The scan follows the plant's path; otherwise the walk follows the arrows, or goes straight on. */
  function findWaypoint(scene: ArSceneProps, pose: Pose): Point2 | undefined {
    if (scene.isScanning) {
      if (getDistance(pose, SCAN_PATH[scanPathIndex] ?? pose) < 0.01) scanPathIndex += 1;
      return SCAN_PATH[scanPathIndex];
    }
    const arrows = scene.nodes.filter(({ kind }) => kind === 'arrow');
    if (arrows.length > 0)
      return getNodePoints(scene, arrows).find((point) => getDistance(pose, point) > 0.3);
    return castRay(pose, pose.yaw).distance > 1.2 ? movePoint(pose, pose.yaw, 1) : undefined;
  }

  /** A scan stops in front of each marker for `MARKER_STEP_COUNT` steps. */
  function findMarkerToRecord(scene: ArSceneProps, pose: Pose): Point2 | undefined {
    const marker = getHungMarkers(scene).find((candidate) => isMarkerVisible(candidate, pose));
    const stepCount = marker ? (markerStepCounts.get(marker.id) ?? 0) : Infinity;
    if (!marker || stepCount >= MARKER_STEP_COUNT) return undefined;
    markerStepCounts.set(marker.id, stepCount + 1);
    return marker;
  }

  function walk(scene: ArSceneProps) {
    const { pose } = store.getState();
    const marker = scene.isScanning && findMarkerToRecord(scene, pose);
    if (marker) return setPose({ yaw: getBearing(pose, marker) });
    const waypoint = findWaypoint(scene, pose);
    if (!waypoint) return store.setState({ isWalking: false });
    const bearing = getBearing(pose, waypoint);
    const turn = normalizeAngle(bearing - pose.yaw);
    setPose({
      ...movePoint(pose, bearing, Math.min(STEP_LENGTH_M, getDistance(pose, waypoint))),
      yaw: pose.yaw + Math.sign(turn) * Math.min(Math.abs(turn), MAX_TURN_PER_STEP),
    });
  }

  /** Turns once to the first content that appears, as the user would after aligning. */
  function faceContent(scene: ArSceneProps) {
    const { pose } = store.getState();
    const point = getNodePoints(scene).find((candidate) => getDistance(pose, candidate) > 2.5);
    if (point && !hasFacedContent) setPose({ yaw: getBearing(pose, point) });
    hasFacedContent ||= scene.nodes.length > 0;
  }

  function reportMarkers(scene: ArSceneProps, camera: Pose) {
    for (const { id, x, y, z, yaw } of getHungMarkers(scene)) {
      if (!isMarkerVisible({ x, y, z, yaw }, camera)) continue;
      const noisyPose = {
        x: x + createNoise(0.005),
        y: y + createNoise(0.005),
        z,
        yaw: yaw + createNoise(0.005),
      };
      scene.onEvent({
        type: 'marker',
        id,
        pose: transformPose(toSession, noisyPose),
        isTracked: true,
        timeMs,
      });
    }
  }

  function reportSurfaces({ onEvent }: ArSceneProps, camera: Pose) {
    const floorOutline: Point3[] = [];
    const points: Point3[] = [];
    for (let rayIndex = 0; rayIndex < RAY_COUNT; rayIndex++) {
      const yaw = camera.yaw + (rayIndex / RAY_COUNT) * 2 * Math.PI;
      const { face, distance } = castRay(camera, yaw);
      const range = Math.min(distance, SENSOR_RANGE_M);
      floorOutline.push({ ...movePoint(camera, yaw, Math.min(range, 3)), z: 0 });
      points.push({ ...movePoint(camera, yaw, range * Math.random()), z: 0 });
      if (!face || distance > SENSOR_RANGE_M) continue;
      points.push({ ...movePoint(camera, yaw, distance), z: Math.random() * face.height });
      const faceIndex = FACES.indexOf(face);
      if (reportedFaces.has(faceIndex)) continue;
      reportedFaces.add(faceIndex);
      onEvent({ type: 'plane', id: `face-${faceIndex}`, vertices: getFaceCorners(face).map(toSessionPoint) });
    }
    const floorId = `floor-${Math.round(camera.x / 2)}-${Math.round(camera.y / 2)}`;
    onEvent({ type: 'plane', id: floorId, vertices: floorOutline.map(toSessionPoint) });
    onEvent({ type: 'points', points: points.map(toSessionPoint) });
  }

  return {
    store,
    toPlantPose,
    runStep(scene) {
      timeMs += STEP_DURATION_MS;
      if (store.getState().isWalking) walk(scene);
      faceContent(scene);
      const { pose, tracking } = store.getState();
      if (tracking !== reportedTracking) scene.onEvent({ type: 'tracking', tracking, timeMs });
      reportedTracking = tracking;
      scene.onEvent({ type: 'camera', pose: transformPose(toSession, pose), timeMs });
      reportMarkers(scene, pose);
      if (scene.isScanning) reportSurfaces(scene, pose);
    },
    hitTest() {
      const { pose } = store.getState();
      const floorDistance = pose.z / Math.tan(-CAMERA_PITCH);
      const distance = Math.min(castRay(pose, pose.yaw, 1).distance, floorDistance);
      return toSessionPoint({
        ...movePoint(pose, pose.yaw, distance),
        z: pose.z * (1 - distance / floorDistance),
      });
    },
    turn: (angle) => setPose({ yaw: store.getState().pose.yaw + angle }),
    moveTo(pose) {
      timeMs += getDistance(store.getState().pose, pose) * 1000;
      hasFacedContent = true;
      setPose(pose);
    },
    jump(distance) {
      toSession = { ...toSession, x: toSession.x + distance };
    },
  };
}
