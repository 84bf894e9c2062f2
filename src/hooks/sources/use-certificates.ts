import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useClientCertificate(): UseQueryResult<Schemas['Certificate']> {
  return useQuery({
    queryKey: ['client-certificate'],
    queryFn: () => callApi((api) => api.GET('/datasources/client-certificate')),
  });
}

/** Pins the fingerprint, then tests, so that the screen shows the next step at once. */
export function useTrustCertificate(id: string): UseMutationResult<Schemas['DataSource'], Error, string> {
  const params = { path: { id } };
  return useMutation({
    mutationFn: async (server_fingerprint) => {
      await callApi((api) => api.PATCH('/datasources/{id}', { params, body: { server_fingerprint } }));
      return callApi((api) => api.POST('/datasources/{id}/test', { params }));
    },
    meta: { invalidates: ['sources', 'home'] },
  });
}
