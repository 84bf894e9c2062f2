import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

type Organization = Schemas['OrganizationSettings'];

/** For admins and managers. */
export function useOrganization(): UseQueryResult<Organization> {
  return useQuery({ queryKey: ['organization'], queryFn: () => callApi((api) => api.GET('/organization')) });
}

export function useTimeZones(): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['time-zones'],
    queryFn: async () => (await callApi((api) => api.GET('/time-zones'))).names,
    staleTime: Infinity,
  });
}

export function useUpdateOrganization(): UseMutationResult<
  Organization,
  Error,
  Schemas['PatchedOrganizationSettingsRequest']
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/organization', { body })),
    onSuccess: (organization) => queryClient.setQueryData(['organization'], organization),
    meta: { invalidates: ['me'], isErrorInline: true },
  });
}
