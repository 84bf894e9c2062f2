import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { SocketContext } from '@/hooks/realtime/use-socket';
import { createSocket, maintainConnection } from '@/lib/realtime/connection';
import { maintainTagSubscription } from '@/lib/realtime/tag-subscription';
import { resetConnection } from '@/stores/connection-store';
import { getServerUrl } from '@/stores/preferences-store';

export function RealtimeProvider({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const [socket] = useState(() => createSocket(getServerUrl() ?? ''));

  useEffect(() => {
    // The server replays no events, so anything can have changed while the socket was down.
    const refetchAll = () => void queryClient.invalidateQueries();
    socket.on('connect', refetchAll);
    const stopTagSubscription = maintainTagSubscription(socket);
    const closeConnection = maintainConnection(socket);
    return () => {
      closeConnection();
      stopTagSubscription();
      socket.off('connect', refetchAll);
      resetConnection();
    };
  }, [socket, queryClient]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}
