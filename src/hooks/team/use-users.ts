import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

export function useUsers(): UseQueryResult<Schemas['User'][]> {
  return useQuery({
    queryKey: ['users'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/users', { params: { query } }))),
  });
}

export function useCreateInvite(): UseMutationResult<Schemas['Invite'], Error, Schemas['InviteRequest']> {
  return useMutation({ mutationFn: (body) => callApi((api) => api.POST('/invites', { body })) });
}
