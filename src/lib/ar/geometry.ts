import type { Point as Point2 } from '@/lib/map/geometry';

export { getDistance, type Point as Point2 } from '@/lib/map/geometry';

/** Metres, right-handed, with `z` up. */
export type Point3 = Point2 & { z: number };

/** A position and the direction that it faces, in radians counterclockwise from `+x`. */
export type Pose = Point3 & { yaw: number };

/** A rotation by `yaw` about the vertical axis, then a translation. Gravity fixes the other two angles. */
export type Transform = Pose;

export const IDENTITY_TRANSFORM: Transform = { x: 0, y: 0, z: 0, yaw: 0 };

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns `angle` in the range −π to π. */
export function normalizeAngle(angle: number): number {
  return Math.atan2(Math.sin(angle), Math.cos(angle));
}

export function getBearing(from: Point2, to: Point2): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function interpolatePoint(from: Point2, to: Point2, fraction: number): Point2 {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function transformPoint(transform: Transform, { x, y, z }: Point3): Point3 {
  const cos = Math.cos(transform.yaw);
  const sin = Math.sin(transform.yaw);
  return { x: x * cos - y * sin + transform.x, y: x * sin + y * cos + transform.y, z: z + transform.z };
}

export function transformPose(transform: Transform, pose: Pose): Pose {
  return { ...transformPoint(transform, pose), yaw: normalizeAngle(pose.yaw + transform.yaw) };
}

/** Returns the transform that rotates by `yaw` and moves `source` onto `destination`. */
export function createTransform(source: Point3, destination: Point3, yaw: number): Transform {
  const rotated = transformPoint({ ...IDENTITY_TRANSFORM, yaw }, source);
  return {
    x: destination.x - rotated.x,
    y: destination.y - rotated.y,
    z: destination.z - rotated.z,
    yaw: normalizeAngle(yaw),
  };
}

export function invertTransform(transform: Transform): Transform {
  return createTransform(transform, IDENTITY_TRANSFORM, -transform.yaw);
}
