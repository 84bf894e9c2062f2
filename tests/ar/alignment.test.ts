import fc from 'fast-check';

import { alignToMapPoints, alignToMarker, estimateMarkerPose } from '@/lib/ar/alignment';
import { getDistance, invertTransform, toRadians, transformPoint, transformPose } from '@/lib/ar/geometry';
import { getSitePose } from '@/lib/ar/session-state';

import { createRandom, expectPose, startSession } from './support';

const numberBetween = (min, max) => fc.double({ min, max, noNaN: true });
const anyPose = fc.record({
  x: numberBetween(-100, 100),
  y: numberBetween(-100, 100),
  z: numberBetween(-2, 2),
  yaw: numberBetween(-Math.PI, Math.PI),
});
const ALIGNED_CAMERA = { x: 9, y: 1, z: 1.5, yaw: -Math.PI / 2 };

/** The error of `transform` at the point 10 m in front of `sitePose`. */
function measureError(transform, trueTransform, sitePose) {
  const sitePoint = transformPoint(sitePose, { x: 10, y: 0, z: 0 });
  const estimate = transformPoint(transform, transformPoint(invertTransform(trueTransform), sitePoint));
  return Math.hypot(getDistance(estimate, sitePoint), estimate.z - sitePoint.z);
}

test('30 sightings with ±1° and ±1 cm of noise, 3 of them 5° off, align to 10 cm at 10 m', () => {
  const property = fc.property(anyPose, anyPose, fc.nat(), (trueTransform, sitePose, seed) => {
    const random = createRandom(seed);
    const createNoise = (amplitude) => (random() * 2 - 1) * amplitude;
    const { x, y, z, yaw } = transformPose(invertTransform(trueTransform), sitePose);
    const sightings = Array.from({ length: 30 }, (_, index) => ({
      x: x + createNoise(0.01),
      y: y + createNoise(0.01),
      z: z + createNoise(0.01),
      yaw: yaw + toRadians(createNoise(1) + (index < 3 ? 5 : 0)),
    }));
    const transform = alignToMarker({ sessionPose: estimateMarkerPose(sightings), sitePose });
    expect(measureError(transform, trueTransform, sitePose)).toBeLessThan(0.1);
  });
  fc.assert(property, { numRuns: 500, seed: 1 });
});

test('a second marker 8 m from the first corrects a steady 3° error', () => {
  const property = fc.property(anyPose, anyPose, (trueTransform, sitePose) => {
    const createMatch = (pose) => {
      const sessionPose = transformPose(invertTransform(trueTransform), pose);
      return { sitePose: pose, sessionPose: { ...sessionPose, yaw: sessionPose.yaw + toRadians(3) } };
    };
    const transform = alignToMarker(createMatch(sitePose), createMatch({ ...sitePose, x: sitePose.x + 8 }));
    expect(measureError(transform, trueTransform, sitePose)).toBeLessThan(0.001);
  });
  fc.assert(property);
});

test('two exact map points recover the transform', () => {
  const property = fc.property(anyPose, anyPose, (trueTransform, sitePose) => {
    const transform = alignToMapPoints({
      camera: transformPose(invertTransform(trueTransform), sitePose),
      floorZ: -trueTransform.z,
      standingPoint: sitePose,
      facedPoint: transformPoint(sitePose, { x: 5, y: 0, z: 0 }),
    });
    expect(measureError(transform, trueTransform, sitePose)).toBeLessThan(0.001);
  });
  fc.assert(property);
});

test('one sighting does not align', () => {
  const { seeMarker, getState } = startSession();
  seeMarker({ count: 1 });
  expect(getState().alignment).toBeNull();
});

test('a first sighting that is 5° off does not affect the alignment', () => {
  const { seeMarker, getState } = startSession();
  seeMarker({ count: 1, yaw: Math.PI - toRadians(5) });
  seeMarker();
  expectPose(getSitePose(getState()), ALIGNED_CAMERA);
});

test('a last known pose does not move the alignment', () => {
  const { seeMarker, getState } = startSession();
  seeMarker();
  seeMarker({ count: 40, isTracked: false, y: 0.5 });
  expectPose(getSitePose(getState()), ALIGNED_CAMERA);
});

test('a marker behind the camera is not a sighting', () => {
  const { seeMarker, getState } = startSession();
  seeMarker({ x: -1 });
  expect(getState().alignment).toBeNull();
});

test('a marker with no pose on the site does not align', () => {
  const { seeMarker, getState } = startSession();
  seeMarker({ id: 'unplaced' });
  expect(getState().alignment).toBeNull();
});

test('a pose jump requires a new alignment', () => {
  const { seeMarker, moveCamera, getState } = startSession();
  seeMarker();
  moveCamera({ y: 2 }, 30);
  expect(getState().alignment).toBeNull();
});

test.each([
  [5, true],
  [15, false],
])('after %i s of limited tracking, the alignment is kept: %s', (seconds, isKept) => {
  const { seeMarker, setTracking, moveCamera, getState } = startSession();
  seeMarker();
  setTracking('insufficient_features');
  moveCamera({}, seconds * 10);
  setTracking('normal');
  expect(getState().alignment !== null).toBe(isKept);
});
