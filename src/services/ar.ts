import type { ComponentType, Ref } from 'react';

import type { Point3, Pose, Transform } from '@/lib/ar/geometry';
import type { ArNode } from '@/lib/ar/nodes';

export type TrackingState = 'starting' | 'normal' | 'excessive_motion' | 'insufficient_features' | 'lost';

/** In session coordinates: metres, `z` up, from an origin that differs every time the view mounts. */
export type ArEvent =
  | { type: 'camera'; pose: Pose; timeMs: number }
  | { type: 'tracking'; tracking: TrackingState; timeMs: number }
  /** `isTracked` is false when `pose` is only the last known one. */
  | { type: 'marker'; id: string; pose: Pose; isTracked: boolean; timeMs: number }
  /** Replaces the plane with the same `id`. A removed plane has no vertices. */
  | { type: 'plane'; id: string; vertices: Point3[] }
  | { type: 'points'; points: Point3[] };

export type MarkerTarget = { id: string; imageUrl: string; widthM: number };

export type ArSceneHandle = {
  /** Returns the surface at the centre of the view, in session coordinates. */
  hitTest(): Promise<Point3 | null>;
};

export type ArSceneProps = {
  nodes: ArNode[];
  /** From the coordinates of `nodes` to session coordinates. */
  rootTransform: Transform;
  markerTargets: MarkerTarget[];
  /** Also reports and displays feature points. */
  isScanning: boolean;
  onEvent: (event: ArEvent) => void;
  onNodePress?: (nodeId: string) => void;
  ref?: Ref<ArSceneHandle>;
};

export type ArService = {
  /** The scene is an activity of its own, which puts the app's window in the background. */
  isHeadset?: boolean;
  isSupported(): Promise<boolean>;
  /** Prompts if the system still allows it. Returns whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  hasCameraPermission(): Promise<boolean>;
  /** Null where the torch cannot be lit while AR holds the camera. */
  setTorch: ((isOn: boolean) => void) | null;
  /** The camera view. It fills its parent, and only one may be mounted at a time. */
  Scene: ComponentType<ArSceneProps>;
};
