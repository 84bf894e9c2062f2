import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getBearing, getDistance, interpolatePoint } from '@/lib/ar/geometry';

import type { Camera } from './camera';
import { FACES, FLOOR_SIZE, getFaceCorners, MARKERS, movePoint, type Face } from './plant';

const FLOOR_JOINT_SPACING_M = 2;

function getFloorJoints({ projectPolygon }: Camera): string {
  const { x: width, y: depth } = FLOOR_SIZE;
  const paths = [];
  for (let x = 0; x <= width; x += FLOOR_JOINT_SPACING_M)
    paths.push(projectPolygon([0, depth].map((y) => ({ x, y, z: 0 }))));
  for (let y = 0; y <= depth; y += FLOOR_JOINT_SPACING_M)
    paths.push(projectPolygon([0, width].map((x) => ({ x, y, z: 0 }))));
  return paths.join('');
}

function getFaceColor({ from, to, isWall }: Face, distance: number, extraLightness = 0): string {
  const lightness = (isWall ? 21 : 33) + (from.x === to.x ? 0 : 4) - Math.min(distance, 24) * 0.35;
  return `hsl(${isWall ? '215, 12%' : '200, 20%'}, ${(lightness + extraLightness).toFixed(1)}%)`;
}

function MarkerSheets({ camera }: { camera: Camera }) {
  return MARKERS.map((marker) => {
    const isFacingCamera = Math.cos(getBearing(marker, camera.pose) - marker.yaw) > 0;
    if (!isFacingCamera || getDistance(marker, camera.pose) > 5) return null;
    const projectSquare = (halfSide: number) => {
      const from = movePoint(marker, marker.yaw + Math.PI / 2, halfSide);
      const face = { from, to: interpolatePoint(from, marker, 2), height: 0, isWall: true };
      return camera.projectPolygon(getFaceCorners(face, marker.z - halfSide, marker.z + halfSide));
    };
    return (
      <G key={marker.id}>
        <Path d={projectSquare(0.11)} fill="white" />
        <Path d={[0.085, 0.06, 0.035].map(projectSquare).join('')} fill="black" fillRule="evenodd" />
      </G>
    );
  });
}

/** Stands in for the camera's image: the demo plant in perspective, far faces first. */
export function PlantView({ camera }: { camera: Camera }): ReactNode {
  const faces = FACES.map((face, index) => ({
    face,
    index,
    outline: camera.projectPolygon(getFaceCorners(face)),
    distance: getDistance(camera.pose, interpolatePoint(face.from, face.to, 0.5)),
  }))
    .filter(({ outline }) => outline)
    .sort((first, second) => second.distance - first.distance);

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id="plant-floor" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="hsl(215, 8%, 11%)" />
          <Stop offset="0.4" stopColor="hsl(215, 8%, 15%)" />
          <Stop offset="0.45" stopColor="hsl(215, 6%, 24%)" />
          <Stop offset="1" stopColor="hsl(215, 5%, 40%)" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#plant-floor)" />
      <Path d={getFloorJoints(camera)} stroke="white" strokeOpacity={0.07} fill="none" />
      {faces.map(({ face, index, outline, distance }) => (
        <G key={index}>
          <Path d={outline} fill={getFaceColor(face, distance)} stroke={getFaceColor(face, distance)} />
          <Path
            d={camera.projectPolygon(getFaceCorners(face, face.height * 0.78, face.height * 0.82))}
            fill={getFaceColor(face, distance, 11)}
          />
        </G>
      ))}
      <MarkerSheets camera={camera} />
    </Svg>
  );
}
