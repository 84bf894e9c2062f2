import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { createQueryClient } from '@/lib/query-client';
import { createPersistOptions, isSignedIn } from '@/lib/query-persistence';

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
