import type { Schemas } from '@/lib/api/types';

import type { Axis, Face, Vector } from './meshes';

/** A mesh that never changes, with the pose and colour that do. It is scaled, rotated, then moved. */
export type ModelPart = {
  faces: Face[];
  position: Vector;
  color: string;
  opacity?: number;
  heightScale?: number;
  rotation?: { axis: Axis; angle: number };
  /** Turns a second about the z axis. */
  spinRate?: number;
};

/** Scales a file's longest side to 1 and moves its centre to the origin. */
export type ModelFit = { scale: number; position: Vector; size: Vector };

export type ModelFile = { uri: string; fit: ModelFit; yaw: number };

/** What a renderer draws. It fits a cube of side 1 around the origin. */
export type ModelScene = { parts: ModelPart[]; file?: ModelFile };

export type Orbit = { yaw: number; pitch: number; zoom: number };

export const DEFAULT_ORBIT: Orbit = { yaw: -0.5, pitch: 0.35, zoom: 1 };

/** A GLB can be in metres, millimetres or no unit at all, so its own size is never used. */
export function computeModelFit(media: Pick<Schemas['Media'], 'model_size' | 'model_center'>): ModelFit {
  const [width = 1, height = 1, depth = 1] = media.model_size ?? [];
  const [x = 0, y = 0, z = 0] = media.model_center ?? [];
  const scale = 1 / Math.max(width, height, depth);
  return {
    scale,
    position: [-x * scale, -y * scale, -z * scale],
    size: [width * scale, height * scale, depth * scale],
  };
}

/** Blends two `#RRGGBB` colours; a `ratio` of 0 returns `first`. */
export function mixColors(first: string, second: string, ratio: number): string {
  const channels = [1, 3, 5].map((index) => {
    const [start = 0, end = 0] = [first, second].map((color) => parseInt(color.slice(index, index + 2), 16));
    return Math.round(start + (end - start) * ratio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
