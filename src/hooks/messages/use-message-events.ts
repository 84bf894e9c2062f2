import { useQueryClient } from '@tanstack/react-query';

import { useEventInvalidation } from '@/hooks/realtime/use-event-invalidation';
import { useSocketEvent } from '@/hooks/realtime/use-socket';
import { storeReceivedMessage } from '@/lib/messages/received-messages';

/** Keeps threads, the conversation list and the unread count current, whichever screen is open. */
export function useMessageEvents(): void {
  const queryClient = useQueryClient();

  useSocketEvent('message:new', (message) => storeReceivedMessage(queryClient, message));
  useSocketEvent('conversation:change', () => {
    // The user may have lost one of the cached threads.
    for (const resource of ['messages', 'received-messages']) {
      queryClient.removeQueries({
        queryKey: [resource],
        predicate: (query) => query.getObserversCount() === 0,
      });
    }
  });
  useEventInvalidation('message:new', ['conversations', 'home', 'map']);
  useEventInvalidation('conversation:read', ['conversations', 'home']);
  useEventInvalidation('conversation:change', ['conversations', 'conversation-members', 'home', 'map']);
}
