import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  PersistQueryClientProvider,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createQueryClient } from '@/lib/query-client';
import { getAccountId, useSessionStore } from '@/stores/session-store';

function isSignedIn(accountId: string | null): boolean {
  return accountId !== null && getAccountId(useSessionStore.getState()) === accountId;
}

function createPersistOptions(accountId: string | null): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    // Writes are throttled, so one can be due after sign-out has removed the cache.
    setItem: async (key: string, value: string) => isSignedIn(accountId) && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({ key: `queries.${accountId}`, storage }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  };
}

/** One query cache for one account. It is deleted when the account signs out. */
export function QueryProvider({
  accountId,
  children,
}: PropsWithChildren<{ accountId: string | null }>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(accountId));

  useEffect(
    () => () => {
      if (isSignedIn(accountId)) return;
      queryClient.clear();
      void persistOptions.persister.removeClient();
    },
    [accountId, queryClient, persistOptions],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
