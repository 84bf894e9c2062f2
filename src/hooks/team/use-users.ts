import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

type User = Schemas['User'];

export function useUsers(): UseQueryResult<User[]> {
  return useQuery({
    queryKey: ['users'],
    queryFn: () => fetchAllPages((query) => callApi((api) => api.GET('/users', { params: { query } }))),
  });
}

export function useUser(id: string): UseQueryResult<User> {
  return useQuery({
    queryKey: ['users', id],
    queryFn: () => callApi((api) => api.GET('/users/{id}', { params: { path: { id } } })),
  });
}

export function useUpdateUser(id: string): UseMutationResult<User, Error, Schemas['PatchedUserRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/users/{id}', { params: { path: { id } }, body })),
    meta: { invalidates: ['users', 'invites', 'staffing-gaps', 'conversations'] },
  });
}

/** With `userId`, only what has nobody but that user. */
export function useStaffingGaps(userId?: string): UseQueryResult<Schemas['StaffingGaps']> {
  return useQuery({
    queryKey: ['staffing-gaps', userId],
    queryFn: () => callApi((api) => api.GET('/staffing-gaps', { params: { query: { user_id: userId } } })),
    staleTime: 0,
  });
}
