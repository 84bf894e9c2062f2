import { create } from 'zustand';

type ConnectionState = {
  /** `connecting` until the session's first attempt has succeeded or failed. */
  status: 'connecting' | 'online' | 'offline';
  /** The last contact before the connection was lost, in epoch milliseconds; null if there was none. */
  lastSeenAt: number | null;
};

export const useConnectionStore = create<ConnectionState>(() => ({ status: 'connecting', lastSeenAt: null }));

export function recordConnection(): void {
  useConnectionStore.setState({ status: 'online' });
}

export function recordDisconnection(lastContactTime = Date.now()): void {
  useConnectionStore.setState(({ status, lastSeenAt }) => ({
    status: 'offline',
    lastSeenAt: status === 'online' ? lastContactTime : lastSeenAt,
  }));
}

export function resetConnection(): void {
  useConnectionStore.setState(useConnectionStore.getInitialState());
}
