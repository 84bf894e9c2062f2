import { createArSession } from '@/lib/ar/session';

/** A repeatable generator of numbers from 0 to 1. */
export function createRandom(seed) {
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    return ((Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97) ^ mixed) >>> 0) / 2 ** 32;
  };
}

export const CAMERA = { x: 0, y: 0, z: 0, yaw: 0 };
/** One metre in front of `CAMERA`, facing it. */
export const SESSION_MARKER = { x: 1, y: 0, z: 0, yaw: Math.PI };
export const SITE_MARKER = { id: 'marker-1', number: 1, pose: { x: 9, y: 0, z: 1.5, yaw: Math.PI / 2 } };

/** Sends events to `handleEvent` on a clock that advances 100 ms with each camera frame. */
export function createDriver(handleEvent) {
  let timeMs = 0;
  const sendEvent = (event) =>
    handleEvent({ ...event, timeMs: (timeMs += event.type === 'camera' ? 100 : 0) });
  const driver = {
    sendEvent,
    setTracking: (tracking) => sendEvent({ type: 'tracking', tracking }),
    moveCamera(changes = {}, frameCount = 1) {
      for (let index = 0; index < frameCount; index++)
        sendEvent({ type: 'camera', pose: { ...CAMERA, ...changes } });
    },
    seeMarker({ count = 10, id = SITE_MARKER.id, isTracked = true, ...changes } = {}) {
      for (let index = 0; index < count; index++)
        sendEvent({ type: 'marker', id, isTracked, pose: { ...SESSION_MARKER, ...changes } });
    },
    startTracking() {
      driver.setTracking('normal');
      driver.moveCamera();
    },
  };
  return driver;
}

export function startSession() {
  const session = createArSession();
  const driver = createDriver(session.handleEvent);
  session.setSiteMarkers([SITE_MARKER]);
  driver.startTracking();
  return { session, getState: session.store.getState, ...driver };
}

export function expectPose(actual, expected, digitCount = 5) {
  for (const [name, value] of Object.entries(expected)) expect(actual[name]).toBeCloseTo(value, digitCount);
}
