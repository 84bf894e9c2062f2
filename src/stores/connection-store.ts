import { create } from 'zustand';

type ConnectionState = {
  /** `connecting` until the session's first attempt has succeeded or failed. */
  status: 'connecting' | 'online' | 'offline';
  /** When the connection was lost, in epoch milliseconds; null if there has been none. */
  lastSeenAt: number | null;
};

export const useConnectionStore = create<ConnectionState>(() => ({ status: 'connecting', lastSeenAt: null }));

export function recordConnection(): void {
  useConnectionStore.setState({ status: 'online' });
}

export function recordDisconnection(): void {
  useConnectionStore.setState(({ status, lastSeenAt }) => ({
    status: 'offline',
    lastSeenAt: status === 'online' ? Date.now() : lastSeenAt,
  }));
}

export function resetConnection(): void {
  useConnectionStore.setState(useConnectionStore.getInitialState());
}
