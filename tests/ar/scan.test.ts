import { measureCoverage } from '@/lib/scan/coverage';
import { createScanRecorder } from '@/lib/scan/scan-recorder';

import { expectPose, SITE_MARKER, startSession } from './support';

const createSquare = (side, z, x = 0) => [
  { x, y: 0, z },
  { x: x + side, y: 0, z },
  { x: x + side, y: side, z },
  { x, y: side, z },
];

function startScan(options = { isRescan: false }) {
  const driver = startSession();
  const recorder = createScanRecorder(options);
  driver.session.addEventListener((event) => recorder.recordEvent(event, driver.getState()));
  driver.moveCamera();
  const sendPlane = (id, vertices) => driver.sendEvent({ type: 'plane', id, vertices });
  return { ...driver, ...recorder, sendPlane };
}

test('an updated plane replaces the one with its id', () => {
  const { sendPlane, getScan } = startScan();
  sendPlane('floor', createSquare(4, -1.4));
  sendPlane('floor', createSquare(2, -1.4));
  expect(measureCoverage(getScan()).area).toBe(4);
});

test('a removed plane leaves the scan', () => {
  const { sendPlane, getScan } = startScan();
  sendPlane('floor', createSquare(4, -1.4));
  sendPlane('floor', []);
  expect(getScan().planes).toEqual([]);
});

test('a table is an obstacle, and its area is not floor', () => {
  const { sendPlane, getScan } = startScan();
  sendPlane('table', createSquare(1, -0.7, 2));
  sendPlane('floor', createSquare(4, -1.4));
  const { area, obstacles } = measureCoverage(getScan());
  expect([area, obstacles.length]).toEqual([15, 1]);
});

test('points are thinned to one a voxel', () => {
  const { sendEvent, getScan } = startScan();
  sendEvent({ type: 'points', points: [1, 1.01, 1.02, 2].map((x) => ({ x, y: 0, z: -1 })) });
  expect(getScan().points).toEqual([
    [1, 0, -1],
    [2, 0, -1],
  ]);
});

test('nothing is recorded during a pose jump and limited tracking', () => {
  const { moveCamera, setTracking, sendEvent, getScan } = startScan();
  const expectedScan = getScan();
  moveCamera({ y: 2 });
  setTracking('excessive_motion');
  moveCamera({ y: 2.5 }, 50);
  sendEvent({ type: 'points', points: [{ x: 1, y: 2, z: -1 }] });
  expect(getScan()).toEqual(expectedScan);
});

test('a plane found during limited tracking is recorded when tracking returns', () => {
  const { setTracking, sendPlane, getScan } = startScan();
  setTracking('insufficient_features');
  sendPlane('floor', createSquare(2, -1.4));
  setTracking('normal');
  expect(getScan().planes).toHaveLength(1);
});

test('a pose jump does not count as distance walked', () => {
  const { moveCamera, getScan } = startScan();
  moveCamera({ y: 2 }, 30);
  moveCamera({ y: 2.5 });
  expect(measureCoverage(getScan()).walkedDistance).toBe(0.5);
});

test('a marker is recorded with its estimated pose', () => {
  const { seeMarker, getScan } = startScan();
  seeMarker({ yaw: 3 });
  expectPose(getScan().markers[0], { x: 1, y: 0, yaw: 3 });
});

test('a rescan records only once aligned, in site coordinates', () => {
  const { seeMarker, moveCamera, getScan } = startScan({ isRescan: true });
  seeMarker();
  moveCamera();
  expect(getScan().trajectory).toEqual([[9, 1, 1.5]]);
});

test('a rescan does not move a placed marker', () => {
  const { seeMarker, getScan } = startScan({ isRescan: true, fixedMarkerIds: [SITE_MARKER.id] });
  seeMarker();
  expect(getScan().markers).toEqual([]);
});

test('a scan stops growing before the server’s size limit', () => {
  const { moveCamera, getScan, isFull } = startScan();
  for (let x = 0; x < 400; x += 0.5) moveCamera({ x });
  expect([isFull(), getScan().trajectory.at(-1)[0]]).toEqual([true, 260.5]);
});
