import {
  createTransform,
  getBearing,
  getDistance,
  normalizeAngle,
  toRadians,
  type Point2,
  type Pose,
  type Transform,
} from './geometry';

export const MIN_SIGHTING_COUNT = 8;
/** Two map points closer than this give a direction that is mostly the error of the taps. */
export const MIN_MAP_POINT_DISTANCE_M = 2;

const MIN_INLIER_FRACTION = 2 / 3;
const MAX_YAW_DEVIATION = toRadians(2);
const MAX_POSITION_DEVIATION_M = 0.05;

const MIN_BASELINE_M = 3;
const MAX_BASELINE_M = 30;
const MAX_BASELINE_MISMATCH_M = 0.3;
const MAX_BASELINE_YAW_MISMATCH = toRadians(5);

/** One marker's pose in the session and on the site. */
export type MarkerMatch = { sessionPose: Pose; sitePose: Pose };

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[values.length >> 1] ?? NaN;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function combinePoses(poses: Pose[], combine: (values: number[]) => number): Pose {
  // Yaws are combined as offsets from their mean direction, because they wrap at ±π.
  const referenceYaw = Math.atan2(
    getMean(poses.map(({ yaw }) => Math.sin(yaw))),
    getMean(poses.map(({ yaw }) => Math.cos(yaw))),
  );
  return {
    x: combine(poses.map(({ x }) => x)),
    y: combine(poses.map(({ y }) => y)),
    z: combine(poses.map(({ z }) => z)),
    yaw: normalizeAngle(referenceYaw + combine(poses.map(({ yaw }) => normalizeAngle(yaw - referenceYaw)))),
  };
}

/** Averages the `sightings` that agree with their median. Returns null until enough of them agree. */
export function estimateMarkerPose(sightings: Pose[]): Pose | null {
  const median = combinePoses(sightings, getMedian);
  const inliers = sightings.filter(
    (sighting) =>
      Math.abs(normalizeAngle(sighting.yaw - median.yaw)) <= MAX_YAW_DEVIATION &&
      Math.hypot(getDistance(sighting, median), sighting.z - median.z) <= MAX_POSITION_DEVIATION_M,
  );
  const isStable = inliers.length >= Math.max(MIN_SIGHTING_COUNT, sightings.length * MIN_INLIER_FRACTION);
  return isStable ? combinePoses(inliers, getMean) : null;
}

function getBaselineYaw(first: MarkerMatch, second: MarkerMatch): number | null {
  const siteLength = getDistance(first.sitePose, second.sitePose);
  const sessionLength = getDistance(first.sessionPose, second.sessionPose);
  if (siteLength < MIN_BASELINE_M || siteLength > MAX_BASELINE_M) return null;
  if (Math.abs(siteLength - sessionLength) > MAX_BASELINE_MISMATCH_M) return null;
  return getBearing(first.sitePose, second.sitePose) - getBearing(first.sessionPose, second.sessionPose);
}

/**
 * Returns the session-to-site transform that puts `match` at its site pose. The line from `previousMatch`
 * gives the yaw when the two agree, because it is far longer than a marker is wide.
 */
export function alignToMarker(match: MarkerMatch, previousMatch?: MarkerMatch): Transform {
  const markerYaw = match.sitePose.yaw - match.sessionPose.yaw;
  const baselineYaw = previousMatch ? getBaselineYaw(previousMatch, match) : null;
  const isBaselineUsable =
    baselineYaw !== null && Math.abs(normalizeAngle(baselineYaw - markerYaw)) <= MAX_BASELINE_YAW_MISMATCH;
  return createTransform(match.sessionPose, match.sitePose, isBaselineUsable ? baselineYaw : markerYaw);
}

type MapPointInput = { camera: Pose; floorZ: number; standingPoint: Point2; facedPoint: Point2 };

/** Returns the session-to-site transform of a `camera` at `standingPoint` that points at `facedPoint`. */
export function alignToMapPoints({ camera, floorZ, standingPoint, facedPoint }: MapPointInput): Transform {
  const yaw = getBearing(standingPoint, facedPoint) - camera.yaw;
  return createTransform({ ...camera, z: floorZ }, { ...standingPoint, z: 0 }, yaw);
}
