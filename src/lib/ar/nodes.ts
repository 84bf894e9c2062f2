import type { Point3 } from './geometry';
import type { Panel } from './panels';

/** The data of each kind of scene content. Each kind has a renderer in the Viro adapter and in the stand-in. */
export type ArNodeKinds = {
  /** A chevron that lies on the floor and points along `yaw`. */
  arrow: { opacity: number };
  label: { text: string };
  panel: Panel;
};

export type ArNode<Kind extends keyof ArNodeKinds = keyof ArNodeKinds> = {
  [Name in Kind]: ArNodeKinds[Name] & {
    kind: Name;
    id: string;
    position: Point3;
    /** The direction that the front faces. Without it, the node turns to the camera. */
    yaw?: number;
    scale?: number;
  };
}[Kind];

/** An arrow's three points, in metres from its position. */
export const ARROW_OUTLINE = [
  { forward: -0.16, left: 0.28 },
  { forward: 0.16, left: 0 },
  { forward: -0.16, left: -0.28 },
];
export const ARROW_THICKNESS_M = 0.07;
