import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import type { FilePath } from '@/services/files';
import { getServices } from '@/services/registry';
import { getAccountId, useSessionStore } from '@/stores/session-store';

// A restored query is never garbage-collected, so without a limit the file would grow until sign-out.
const MAX_UNUSED_AGE_MS = 30 * 24 * 3_600_000;

export function isSignedIn(accountId: string | null): boolean {
  return accountId !== null && getAccountId(useSessionStore.getState()) === accountId;
}

function shouldPersistQuery(query: Query): boolean {
  if (query.meta?.isPersisted !== true || query.state.data === undefined) return false;
  return query.getObserversCount() > 0 || Date.now() - query.state.dataUpdatedAt < MAX_UNUSED_AGE_MS;
}

/**
 * Keeps the account's query cache in a file. On Android, AsyncStorage cannot read a value over 2 MB,
 * and the offline queue needs its 6 MB in total.
 */
export function createPersistOptions(
  accountId: string | null,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const { files } = getServices();
  const path: FilePath = `document/queries/${accountId}.json`;
  const storage = {
    getItem: () => files.readText(path),
    removeItem: () => files.remove(path),
    // Writes are throttled and slow, so one can start or finish after sign-out has removed the file.
    async setItem(_key: string, value: string) {
      if (!isSignedIn(accountId)) return;
      await files.writeText(path, value);
      if (!isSignedIn(accountId)) await files.remove(path);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage }),
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
