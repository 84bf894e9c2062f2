import { EventEmitter } from 'node:events';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useUrgentEvents } from '@/hooks/alarms/use-alarm-events';
import { useEventInvalidation } from '@/hooks/realtime/use-event-invalidation';
import { SocketContext } from '@/hooks/realtime/use-socket';
import { callApi } from '@/lib/api/client';

jest.mock('@/lib/api/client');
jest.mock('@/hooks/session/use-current-user', () => ({ useHasRole: () => true }));

const RESPONSE_DELAY_MS = 1500;
const socket = new EventEmitter();
let result;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function setServerEvents(results) {
  callApi.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, { results })),
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  setServerEvents([]);
  const queryClient = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <SocketContext value={socket}>{children}</SocketContext>
    </QueryClientProvider>
  );
  ({ result } = await renderHook(
    () => {
      useEventInvalidation('alarm:event', ['alarm-events']);
      return useUrgentEvents();
    },
    { wrapper },
  ));
  await advanceTime(2 * RESPONSE_DELAY_MS);
  setServerEvents([{ id: 'event-1' }]);
});

test('an alarm appears during a burst of events on a slow connection', async () => {
  for (let eventCount = 0; eventCount < 10; eventCount++) {
    socket.emit('alarm:event');
    await advanceTime(500);
  }

  expect(result.current).toEqual([{ id: 'event-1' }]);
});

test('an urgent alarm appears even if its socket event is lost', async () => {
  await advanceTime(35_000);

  expect(result.current).toEqual([{ id: 'event-1' }]);
});
