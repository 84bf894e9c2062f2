import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { RealtimeSocket } from '@/lib/realtime/connection';
import type { ServerEvents } from '@/lib/realtime/events';
import { useConnectionStore } from '@/stores/connection-store';

export const SocketContext = createContext<RealtimeSocket | null>(null);

export function useSocket(): RealtimeSocket {
  const socket = use(SocketContext);
  if (!socket) throw new Error('useSocket() was called outside RealtimeProvider.');
  return socket;
}

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  handler: (payload: Parameters<ServerEvents[Name]>[0]) => void,
): void {
  const socket = useSocket();
  const handlePayload = useEffectEvent(handler);

  useEffect(() => {
    // Socket.IO's listener type does not resolve for a generic event name.
    const listener = ((payload: Parameters<ServerEvents[Name]>[0]) => handlePayload(payload)) as never;
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }, [socket, name]);
}

export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline');
}
