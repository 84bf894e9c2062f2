import { chooseHitPoint, createViroHandlers } from '@/services/device/ar/viro-events';

jest.mock('@reactvision/react-viro', () => require('@reactvision/react-viro/dist/components/ViroConstants'));

const ANCHOR = { anchorId: 'a', position: [0, 0, -1], rotation: [90, 0, 0], scale: [1, 1, 1] };

function collectEvents(sendCallbacks) {
  const events = [];
  sendCallbacks(createViroHandlers((event) => events.push(event)));
  return events;
}

test.each([
  ['tracking', true],
  ['lastKnownPose', false],
  [undefined, true],
])('a marker with trackingMethod %s is tracked: %s', (trackingMethod, isTracked) => {
  const events = collectEvents(({ handleMarker }) =>
    handleMarker('m', { ...ANCHOR, type: 'image', trackingMethod }),
  );
  expect(events).toMatchObject([{ type: 'marker', id: 'm', isTracked }]);
});

test('a removed plane is reported with no vertices', () => {
  const events = collectEvents(({ handleAnchorRemoval }) =>
    handleAnchorRemoval({ ...ANCHOR, type: 'plane', vertices: [[1, 0, 0]] }),
  );
  expect(events).toEqual([{ type: 'plane', id: 'a', vertices: [] }]);
});

test('an image anchor is not a plane', () => {
  expect(collectEvents(({ handleAnchor }) => handleAnchor({ ...ANCHOR, type: 'image' }))).toEqual([]);
});

test('limited tracking carries its reason', () => {
  expect(collectEvents(({ handleTracking }) => handleTracking(2, 2))).toMatchObject([
    { tracking: 'excessive_motion' },
  ]);
});

test('a hit on a detected plane is preferred to a feature point', () => {
  const results = [
    { type: 'FeaturePoint', transform: { position: [1, 1, -1] } },
    { type: 'ExistingPlaneUsingExtent', transform: { position: [2, 2, -2] } },
  ];
  expect(chooseHitPoint(results)).toEqual({ x: 2, y: 2, z: 2 });
});
