// Model coordinates follow glTF: y is up and +z is the front.
export type Vector = [number, number, number];
/** A flat convex polygon, counterclockwise when seen from outside. */
export type Face = Vector[];
export type Axis = 'x' | 'y' | 'z';

const SEGMENT_COUNT = 20;

export function rotateVector([x, y, z]: Vector, axis: Axis, angle: number): Vector {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  if (axis === 'x') return [x, y * cos - z * sin, y * sin + z * cos];
  if (axis === 'y') return [x * cos + z * sin, y, z * cos - x * sin];
  return [x * cos - y * sin, x * sin + y * cos, z];
}

export function mapVertices(faces: Face[], transform: (vertex: Vector) => Vector): Face[] {
  return faces.map((face) => face.map(transform));
}

/** Returns the unit normal by Newell's method, which tolerates repeated vertices. */
export function computeNormal(face: Face): Vector {
  let [normalX, normalY, normalZ] = [0, 0, 0];
  face.forEach(([x, y, z], index) => {
    const [nextX, nextY, nextZ] = face[(index + 1) % face.length] ?? [x, y, z];
    normalX += (y - nextY) * (z + nextZ);
    normalY += (z - nextZ) * (x + nextX);
    normalZ += (x - nextX) * (y + nextY);
  });
  const length = Math.hypot(normalX, normalY, normalZ) || 1;
  return [normalX / length, normalY / length, normalZ / length];
}

/** Revolves `profile`, a list of [radius, offset along `axis`] that runs from the low end to the high end. */
export function createLathe(profile: [number, number][], axis: Axis = 'y'): Face[] {
  const getVertex = ([radius, offset]: [number, number], segment: number): Vector => {
    const vertex = rotateVector([radius, offset, 0], 'y', (2 * Math.PI * segment) / SEGMENT_COUNT);
    if (axis === 'y') return vertex;
    return axis === 'x' ? rotateVector(vertex, 'z', -Math.PI / 2) : rotateVector(vertex, 'x', Math.PI / 2);
  };
  return profile.flatMap((low, index) => {
    const high = profile[index + 1];
    if (!high) return [];
    return Array.from({ length: SEGMENT_COUNT }, (_, segment) => [
      getVertex(low, segment),
      getVertex(low, segment + 1),
      getVertex(high, segment + 1),
      getVertex(high, segment),
    ]);
  });
}

/** The cylinder starts at the origin and extends along `axis`. */
export function createCylinder(radius: number, length: number, axis: Axis = 'y'): Face[] {
  // prettier-ignore
  return createLathe([[0, 0], [radius, 0], [radius, length], [0, length]], axis);
}

/** Returns a lathe profile of a sphere's surface, from `startAngle` above the equator up to the pole. */
export function createSphereProfile(radius: number, startAngle = -Math.PI / 2): [number, number][] {
  const ringCount = 6;
  return Array.from({ length: ringCount + 1 }, (_, index) => {
    const angle = startAngle + ((Math.PI / 2 - startAngle) * index) / ringCount;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  });
}

export function createBox([x0, y0, z0]: Vector, [x1, y1, z1]: Vector): Face[] {
  // prettier-ignore
  return [
    [[x0, y0, z1], [x1, y0, z1], [x1, y1, z1], [x0, y1, z1]],
    [[x1, y0, z0], [x0, y0, z0], [x0, y1, z0], [x1, y1, z0]],
    [[x1, y0, z1], [x1, y0, z0], [x1, y1, z0], [x1, y1, z1]],
    [[x0, y0, z0], [x0, y0, z1], [x0, y1, z1], [x0, y1, z0]],
    [[x0, y1, z1], [x1, y1, z1], [x1, y1, z0], [x0, y1, z0]],
    [[x0, y0, z0], [x1, y0, z0], [x1, y0, z1], [x0, y0, z1]],
  ];
}

type Triangles = { vertices: Vector[]; normals: Vector[]; indices: number[] };

const trianglesByFaces = new WeakMap<Face[], Triangles>();

/** The result is cached, so that a renderer sees the same arrays and uploads the mesh once. */
export function triangulateFaces(faces: Face[]): Triangles {
  const cachedTriangles = trianglesByFaces.get(faces);
  if (cachedTriangles) return cachedTriangles;
  const triangles: Triangles = { vertices: [], normals: [], indices: [] };
  for (const face of faces) {
    const firstIndex = triangles.vertices.length;
    const normal = computeNormal(face);
    triangles.vertices.push(...face);
    triangles.normals.push(...face.map(() => normal));
    for (let corner = 2; corner < face.length; corner++)
      triangles.indices.push(firstIndex, firstIndex + corner - 1, firstIndex + corner);
  }
  trianglesByFaces.set(faces, triangles);
  return triangles;
}
