import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { usePositionSharing } from '@/hooks/map/use-position-sharing';
import { SocketContext } from '@/hooks/realtime/use-socket';
import { callApi } from '@/lib/api/client';
import { recordConnection, recordDisconnection } from '@/stores/connection-store';
import { setOwnPosition, usePositionStore } from '@/stores/position-store';
import { updatePreferences } from '@/stores/preferences-store';

import { signIn } from '../support/session';

jest.mock('@/lib/api/client');
jest.mock('@/hooks/sites/use-sites', () => ({
  useSites: () => ({ data: [{ id: 'site', bounds: { min_x: 0, min_y: 0, max_x: 30, max_y: 40 } }] }),
}));

const ON_SITE_FIX = { latitude: 51, longitude: 7, accuracy: 20 };
const api = { DELETE: jest.fn(async () => ({})) };

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function moveTo(x) {
  await act(async () => setOwnPosition({ siteId: 'site', x, y: 1 }));
  await advanceTime(1);
}

async function startSharing({ hasPermission = true } = {}) {
  const phone = { sentPositions: [] as number[], reportFix: (_fix) => {}, notifyAppState: () => {} };
  const location = {
    hasPermission: async () => hasPermission,
    watchLocation: async (onFix) => {
      phone.reportFix = (fix) => act(async () => onFix(fix));
      onFix(ON_SITE_FIX);
      return () => {};
    },
  };
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_name, listener) => {
    phone.notifyAppState = () => act(async () => listener(AppState.currentState));
    return { remove: () => {} };
  });
  const socket = { emit: (_name, { x }) => phone.sentPositions.push(x) };
  signIn(undefined, { location });
  renderHook(usePositionSharing, {
    wrapper: ({ children }) => <SocketContext value={socket as never}>{children}</SocketContext>,
  });
  await advanceTime(0);
  return phone;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(callApi).mockImplementation((call) => call(api as never));
  api.DELETE.mockClear();
  AppState.currentState = 'active';
  usePositionStore.setState(usePositionStore.getInitialState());
  updatePreferences({ isSharingPosition: true });
  recordConnection();
});
afterEach(() => jest.useRealTimers());

test('a burst of positions sends the first and the last', async () => {
  const phone = await startSharing();

  for (const x of [1, 2, 3]) await moveTo(x);
  await advanceTime(3000);

  expect(phone.sentPositions).toEqual([1, 3]);
});

test('nothing is sent without the location permission', async () => {
  const phone = await startSharing({ hasPermission: false });

  await moveTo(1);

  expect(phone.sentPositions).toEqual([]);
});

test('nothing is sent in the background', async () => {
  const phone = await startSharing();
  AppState.currentState = 'background';
  await phone.notifyAppState();

  await moveTo(1);

  expect(phone.sentPositions).toEqual([]);
});

test('switching sharing off while offline withdraws the position on reconnection', async () => {
  await startSharing();
  await act(async () => recordDisconnection());
  await act(async () => updatePreferences({ isSharingPosition: false }));
  expect(api.DELETE).not.toHaveBeenCalled();

  await act(async () => recordConnection());

  expect(api.DELETE).toHaveBeenCalledWith('/position');
});

test.each([
  ['1 km away', { latitude: 51.009, accuracy: 20 }, false],
  ['across the yard', { latitude: 51.001, accuracy: 20 }, true],
  ['1 km away by a fix that may be 2 km off', { latitude: 51.009, accuracy: 2000 }, true],
])('%s, the position is kept: %j gives %s', async (_name, fix, isKept) => {
  const phone = await startSharing();
  await moveTo(1);

  await phone.reportFix({ ...ON_SITE_FIX, ...fix });

  expect(usePositionStore.getState().position !== null).toBe(isKept);
});

test('a position expires after 30 minutes', async () => {
  await startSharing();
  await moveTo(1);

  await advanceTime(30 * 60_000);

  expect(usePositionStore.getState().position).toBeNull();
});
