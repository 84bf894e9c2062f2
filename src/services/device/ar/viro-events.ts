import {
  ViroARTrackingReasonConstants as Reasons,
  ViroTrackingStateConstants as States,
  type ViroAnchor,
  type ViroARHitTestResult,
  type ViroCameraTransform,
  type ViroTrackingReason,
  type ViroTrackingState,
} from '@reactvision/react-viro';

import { fromViroPoint, getCameraPose, getMarkerPose, getPlaneVertices } from '@/lib/ar/coordinates';
import type { Point3 } from '@/lib/ar/geometry';
import type { ArEvent, TrackingState } from '@/services/ar';

// Viro reports every frame.
const INTERVALS_MS = { camera: 100, marker: 100, points: 250 };

/** Best first. `ExistingPlane` is left out: it extends a plane without end. */
const HIT_TYPES = ['ExistingPlaneUsingExtent', 'DepthPoint', 'FeaturePoint', 'EstimatedHorizontalPlane'];

/** Each point is X, Y, Z and a confidence. */
type ViroPointCloud = { points: [number, number, number, number][] };

type ViroHandlers = {
  handleCamera(camera: ViroCameraTransform): void;
  handleTracking(state: ViroTrackingState, reason: ViroTrackingReason): void;
  handleAnchor(anchor: ViroAnchor): void;
  handleAnchorRemoval(anchor?: ViroAnchor): void;
  handlePoints(pointCloud: ViroPointCloud): void;
  handleMarker(id: string, anchor: ViroAnchor): void;
};

function toTrackingState(state: ViroTrackingState, reason: ViroTrackingReason): TrackingState {
  if (state === States.TRACKING_NORMAL) return 'normal';
  if (reason === Reasons.TRACKING_REASON_EXCESSIVE_MOTION) return 'excessive_motion';
  return reason === Reasons.TRACKING_REASON_INSUFFICIENT_FEATURES ? 'insufficient_features' : 'lost';
}

export function chooseHitPoint(results: ViroARHitTestResult[]): Point3 | null {
  const [best] = HIT_TYPES.flatMap((type) => results.filter((result) => result.type === type));
  return best ? fromViroPoint(best.transform.position) : null;
}

/** Returns Viro callbacks that translate to `ArEvent`s and pass them to `emitEvent`. */
export function createViroHandlers(emitEvent: (event: ArEvent) => void): ViroHandlers {
  const emittedAtMs = new Map<string, number>();

  function isDue(type: keyof typeof INTERVALS_MS, id = ''): boolean {
    if (performance.now() - (emittedAtMs.get(type + id) ?? -Infinity) < INTERVALS_MS[type]) return false;
    emittedAtMs.set(type + id, performance.now());
    return true;
  }

  return {
    handleCamera(camera) {
      if (isDue('camera'))
        emitEvent({ type: 'camera', pose: getCameraPose(camera), timeMs: performance.now() });
    },
    handleTracking(state, reason) {
      emitEvent({ type: 'tracking', tracking: toTrackingState(state, reason), timeMs: performance.now() });
    },
    handleAnchor(anchor) {
      if (anchor.type === 'plane')
        emitEvent({ type: 'plane', id: anchor.anchorId, vertices: getPlaneVertices(anchor) });
    },
    handleAnchorRemoval(anchor) {
      if (anchor?.type === 'plane') emitEvent({ type: 'plane', id: anchor.anchorId, vertices: [] });
    },
    handlePoints({ points }) {
      if (isDue('points')) emitEvent({ type: 'points', points: points.map(fromViroPoint) });
    },
    handleMarker(id, anchor) {
      const pose = getMarkerPose(anchor);
      // Only Android sends `trackingMethod`.
      const isTracked = (anchor.trackingMethod ?? 'tracking') === 'tracking';
      if (pose && isDue('marker', id))
        emitEvent({ type: 'marker', id, pose, isTracked, timeMs: performance.now() });
    },
  };
}
