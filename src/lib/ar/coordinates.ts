/** The only module that converts between Viro's axes (Y up, degrees) and the app's (z up, radians). */
import { toDegrees, toRadians, type Point3, type Pose } from './geometry';

export type ViroVector = [number, number, number];

type ViroAnchorPose = { position: ViroVector; rotation: ViroVector };

// Beyond this vertical component, the horizontal part of a unit vector is too short to give a direction.
const MAX_FORWARD_Z = 0.95;
const MAX_UPRIGHT_NORMAL_Z = 0.5;

export function fromViroPoint([x, y, z]: ViroVector | [...ViroVector, number]): Point3 {
  return { x, y: -z, z: y };
}

export function toViroPoint({ x, y, z }: Point3): ViroVector {
  return [x, z, -y];
}

export function toViroRotation(yaw: number): ViroVector {
  return [0, toDegrees(yaw), 0];
}

/** Returns the rotation that turns Viro content, whose front is `+Z`, to face `yaw`. */
export function toViroFacing(yaw: number): ViroVector {
  return toViroRotation(yaw + Math.PI / 2);
}

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return [first * cos - second * sin, first * sin + second * cos];
}

/** Rotates about X, then Y, then Z: the order of ViroCore's `VROQuaternion::toEuler`. */
function rotateVector([x, y, z]: ViroVector, rotation: ViroVector): ViroVector {
  [y, z] = rotatePair(y, z, rotation[0]);
  [z, x] = rotatePair(z, x, rotation[1]);
  [x, y] = rotatePair(x, y, rotation[2]);
  return [x, y, z];
}

/** Returns the session coordinates of a plane's vertices, which Viro gives relative to its anchor. */
export function getPlaneVertices(anchor: ViroAnchorPose & { vertices?: ViroVector[] }): Point3[] {
  const origin = fromViroPoint(anchor.position);
  return (anchor.vertices ?? []).map((vertex) => {
    const offset = fromViroPoint(rotateVector(vertex, anchor.rotation));
    return { x: origin.x + offset.x, y: origin.y + offset.y, z: origin.z + offset.z };
  });
}

/** Returns null for a marker that is not upright. An image anchor's `+Y` is the printed side's normal. */
export function getMarkerPose(anchor: ViroAnchorPose): Pose | null {
  const normal = fromViroPoint(rotateVector([0, 1, 0], anchor.rotation));
  if (Math.abs(normal.z) > MAX_UPRIGHT_NORMAL_Z) return null;
  return { ...fromViroPoint(anchor.position), yaw: Math.atan2(normal.y, normal.x) };
}

/** A camera that points at the floor faces where its top edge points. */
export function getCameraPose(camera: { position: ViroVector; forward: ViroVector; up: ViroVector }): Pose {
  const forward = fromViroPoint(camera.forward);
  const up = fromViroPoint(camera.up);
  const yaw =
    Math.abs(forward.z) < MAX_FORWARD_Z
      ? Math.atan2(forward.y, forward.x)
      : Math.atan2(-forward.z * up.y, -forward.z * up.x);
  return { ...fromViroPoint(camera.position), yaw };
}
