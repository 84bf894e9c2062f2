import type { Pose } from '@/lib/ar/geometry';

export type Vertex = [x: number, y: number, z: number];

export type ScanPlane = { id: string; vertices: Vertex[] };

/** The body that the server takes, in site coordinates for a rescan and otherwise in the session's. */
export type Scan = {
  trajectory: Vertex[];
  points: Vertex[];
  planes: ScanPlane[];
  markers: (Pose & { id: string })[];
};

/** `id` makes a repeated upload harmless. `recordedAt` is in epoch milliseconds. */
export type ScanDraft = { id: string; recordedAt: number; scan: Scan };
