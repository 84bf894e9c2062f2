import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { showToast } from '@/lib/toast';
import { useConnectionStore } from '@/stores/connection-store';
import { flushQueue, openQueue } from '@/stores/queue-store';

function sendQueuedItems(): void {
  flushQueue().catch(() => showToast({ title: t('sync.errors.storage_failed'), isError: true }));
}

/** Opens the account's queue, and sends it at launch, on reconnection and on return to the foreground. */
export function useQueueDelivery(): void {
  const queryClient = useQueryClient();
  const accountId = useCurrentUser().id;

  useEffect(() => {
    const closeQueue = openQueue(accountId, queryClient);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') sendQueuedItems();
    });
    const unsubscribeFromConnection = useConnectionStore.subscribe(({ status }) => {
      if (status === 'online') sendQueuedItems();
    });
    sendQueuedItems();

    return () => {
      unsubscribeFromConnection();
      appStateSubscription.remove();
      closeQueue();
    };
  }, [accountId, queryClient]);
}
