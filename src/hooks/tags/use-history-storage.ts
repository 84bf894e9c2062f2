import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

type StorageUsage = Schemas['StorageUsage'];

export function useHistoryStorage(): UseQueryResult<StorageUsage> {
  return useQuery({
    queryKey: ['history-storage'],
    queryFn: () => callApi((api) => api.GET('/history-storage')),
  });
}

export function useSetRetention(): UseMutationResult<StorageUsage, Error, number | null> {
  return useMutation({
    mutationFn: (retention_days) =>
      callApi((api) => api.PATCH('/history-storage', { body: { retention_days } })),
    meta: { invalidates: ['history-storage'] },
  });
}
