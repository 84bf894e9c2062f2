import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage, isRetryableError, ApiError } from './api/errors';
import { showToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Kept on the phone, unencrypted, for use offline. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** First elements of the query keys that a success makes stale. */
      invalidates?: string[];
      /** The caller displays the error, so no toast is shown. */
      isErrorInline?: boolean;
    };
  }
}

export function invalidateResources(queryClient: QueryClient, resources: string[]): void {
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A plant network has no internet, so only a failed request shows that the server is out of reach.
      queries: { networkMode: 'always', staleTime: 10_000, retry: shouldRetryQuery },
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, { meta }) =>
        invalidateResources(queryClient, meta?.invalidates ?? []),
      onError: (error, _variables, _context, { meta }) => {
        if (!meta?.isErrorInline) showToast({ title: getErrorMessage(error), isError: true });
      },
    }),
  });
  return queryClient;
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTimeout = error instanceof ApiError && error.code === 'request_timeout';
  return failureCount < 1 && isRetryableError(error) && !isTimeout;
}
