import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function useInvites(): PagedQuery<Schemas['Invite']> {
  return usePagedQuery({
    queryKey: ['invites'],
    fetchPage: (cursor) => callApi((api) => api.GET('/invites', { params: { query: { cursor } } })),
  });
}

export function useCreateInvite(): UseMutationResult<Schemas['Invite'], Error, Schemas['InviteRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/invites', { body })),
    meta: { invalidates: ['invites'], isErrorInline: true },
  });
}

export function useRevokeInvite(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.DELETE('/invites/{id}', { params: { path: { id } } })),
    meta: { invalidates: ['invites'] },
  });
}
