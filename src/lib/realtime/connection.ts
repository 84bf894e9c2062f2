import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { io, type Socket } from 'socket.io-client';

import { getAccessToken, refreshAccessToken } from '@/lib/api/access-token';
import { recordConnection, recordDisconnection } from '@/stores/connection-store';

import type { ClientEvents, ServerEvents } from './events';

export type RealtimeSocket = Socket<ServerEvents, ClientEvents>;

const REAUTHENTICATION_DELAY_MS = 1000;

// NetInfo would otherwise probe a public host for internet access, which the app does not need.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** One socket serves a whole session, so its listeners are added once however often it reconnects. */
export function createSocket(serverUrl: string): RealtimeSocket {
  const { origin, pathname } = new URL(serverUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 500,
    reconnectionDelayMax: 10_000,
    // Without a token the server refuses the connection, which starts the retry below.
    auth: (sendAuth) => {
      getAccessToken().then(
        (token) => sendAuth({ token }),
        () => sendAuth({}),
      );
    },
  });
}

/** Connects `socket` and keeps it connected. Returns the function that closes it. */
export function maintainConnection(socket: RealtimeSocket): () => void {
  let isClosed = false;
  let lastContactTime = Date.now();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost transport by itself, but not a refusal or a disconnection by the server.
  const handleFailure = (reason: unknown) => {
    recordDisconnection(lastContactTime);
    if (socket.active || reason === 'io client disconnect') return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      refreshAccessToken().then(() => !isClosed && socket.connect(), handleFailureUnlessClosed);
    }, REAUTHENTICATION_DELAY_MS);
  };
  const handleFailureUnlessClosed = (reason: unknown) => !isClosed && handleFailure(reason);

  // A suspended app's socket can look connected after the server has timed it out.
  const reconnect = () => socket.disconnect().connect();

  let previousAppState = AppState.currentState;
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && previousAppState === 'background') reconnect();
    if (appState !== 'inactive') previousAppState = appState;
  });

  let hadNetwork = true;
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    if (hasNetwork !== hadNetwork) reconnect();
    hadNetwork = hasNetwork;
  });

  const handleConnection = () => {
    lastContactTime = Date.now();
    recordConnection();
  };
  // A suspended app receives its buffered pings on resuming, possibly hours after they were sent.
  const handlePing = () => {
    if (previousAppState !== 'background') lastContactTime = Date.now();
  };

  socket.io.on('ping', handlePing);
  socket.on('connect', handleConnection).on('disconnect', handleFailure).on('connect_error', handleFailure);
  socket.connect();

  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    appStateSubscription.remove();
    removeNetworkListener();
    socket.io.off('ping', handlePing);
    socket
      .off('connect', handleConnection)
      .off('disconnect', handleFailure)
      .off('connect_error', handleFailure);
    socket.disconnect();
  };
}
