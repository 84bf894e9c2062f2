import { computeNormal, mapVertices, rotateVector, type Face, type Vector } from './meshes';
import { mixColors, type ModelPart, type Orbit } from './scene';

export type ShadedPath = { path: string; color: string; opacity: number };

const LIGHT_DIRECTION: Vector = [-0.4, 0.65, 0.65];
const SHADE_LEVEL_COUNT = 14;
const MAX_SHADOW = 0.5;
const UNITS_PER_SIDE = 100;

/**
 * Projects `parts` to SVG paths, back to front, 100 units to the model's side with the origin at its centre.
 * A spinning part is drawn after `turnCount` turns.
 * Parts are sorted as wholes, which is right for convex parts that do not intersect.
 */
export function projectParts(parts: ModelPart[], orbit: Orbit, turnCount = 0): ShadedPath[] {
  return parts
    .map((part) => {
      const faces = mapVertices(part.faces, (vertex) => transformVertex(vertex, part, orbit, turnCount));
      return { part, faces, depth: getMeanDepth(faces.flat()) };
    })
    .sort((first, second) => first.depth - second.depth)
    .flatMap(({ part, faces }) => shadeFaces(part, faces));
}

function transformVertex([x, y, z]: Vector, part: ModelPart, orbit: Orbit, turnCount: number): Vector {
  let vertex: Vector = [x, y * (part.heightScale ?? 1), z];
  if (part.rotation) vertex = rotateVector(vertex, part.rotation.axis, part.rotation.angle);
  if (part.spinRate) vertex = rotateVector(vertex, 'z', 2 * Math.PI * turnCount);
  const [offsetX, offsetY, offsetZ] = part.position;
  const scale = orbit.zoom * UNITS_PER_SIDE;
  vertex = [(vertex[0] + offsetX) * scale, (vertex[1] + offsetY) * scale, (vertex[2] + offsetZ) * scale];
  return rotateVector(rotateVector(vertex, 'y', orbit.yaw), 'x', orbit.pitch);
}

function getMeanDepth(vertices: Vector[]): number {
  return vertices.reduce((sum, [, , z]) => sum + z, 0) / vertices.length;
}

/** Consecutive faces of one shade share a path, which keeps the number of native views low. */
function shadeFaces({ color, opacity = 1 }: ModelPart, faces: Face[]): ShadedPath[] {
  const paths: ShadedPath[] = [];
  const frontFaces = faces
    .map((face) => ({ face, normal: computeNormal(face), depth: getMeanDepth(face) }))
    .filter(({ normal }) => normal[2] > 0)
    .sort((first, second) => first.depth - second.depth);
  for (const { face, normal } of frontFaces) {
    const brightness = normal.reduce((sum, value, index) => sum + value * (LIGHT_DIRECTION[index] ?? 0), 0);
    const shadow = Math.round((1 - Math.max(brightness, 0)) * SHADE_LEVEL_COUNT) / SHADE_LEVEL_COUNT;
    const shade = mixColors(color, '#000000', shadow * MAX_SHADOW);
    const path = `M${face.map(([x, y]) => `${x.toFixed(1)} ${(-y).toFixed(1)}`).join('L')}Z`;
    const previous = paths.at(-1);
    if (previous?.color === shade) previous.path += path;
    else paths.push({ path, color: shade, opacity });
  }
  return paths;
}
