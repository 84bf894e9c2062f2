import { invertTransform, transformPoint, type Point2, type Point3, type Pose } from '@/lib/ar/geometry';

import { CAMERA_PITCH } from './simulator';

const NEAR_PLANE_M = 0.2;
const FOCAL_LENGTH_PER_HEIGHT = 0.55;

/** A pinhole camera in the plant's coordinates. */
export type Camera = {
  pose: Pose;
  /** Returns the view's pixel and the pixels a metre at that depth, or null behind the camera. */
  projectPoint(point: Point3): (Point2 & { pixelsPerMetre: number }) | null;
  /** Returns SVG path data for the part of the polygon that is in front of the camera. */
  projectPolygon(vertices: Point3[]): string;
};

/** `x` is the depth, `y` points left and `z` up. */
function clipToNearPlane(vertices: Point3[]): Point3[] {
  return vertices.flatMap((vertex, index) => {
    const next = vertices[(index + 1) % vertices.length] ?? vertex;
    const kept = vertex.x >= NEAR_PLANE_M ? [vertex] : [];
    if (vertex.x >= NEAR_PLANE_M === next.x >= NEAR_PLANE_M) return kept;
    const fraction = (NEAR_PLANE_M - vertex.x) / (next.x - vertex.x);
    const interpolate = (axis: 'y' | 'z') => vertex[axis] + (next[axis] - vertex[axis]) * fraction;
    return [...kept, { x: NEAR_PLANE_M, y: interpolate('y'), z: interpolate('z') }];
  });
}

export function createCamera(pose: Pose, { width, height }: { width: number; height: number }): Camera {
  const fromPlant = invertTransform(pose);
  const [cos, sin] = [Math.cos(CAMERA_PITCH), Math.sin(CAMERA_PITCH)];

  function toCameraPoint(point: Point3): Point3 {
    const { x, y, z } = transformPoint(fromPlant, point);
    return { x: x * cos + z * sin, y, z: z * cos - x * sin };
  }

  function toPixel({ x, y, z }: Point3) {
    const pixelsPerMetre = (height * FOCAL_LENGTH_PER_HEIGHT) / x;
    return { x: width / 2 - y * pixelsPerMetre, y: height / 2 - z * pixelsPerMetre, pixelsPerMetre };
  }

  return {
    pose,
    projectPoint(point) {
      const cameraPoint = toCameraPoint(point);
      return cameraPoint.x < NEAR_PLANE_M ? null : toPixel(cameraPoint);
    },
    projectPolygon(vertices) {
      const pixels = clipToNearPlane(vertices.map(toCameraPoint)).map(toPixel);
      return pixels.length
        ? `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`
        : '';
    },
  };
}
