import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import { fetchAllPages, type Page } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import type { Conversation } from '@/lib/messages/types';

// No query here is persisted: they hold message text, and the persisted cache is not encrypted.

const LIST_KEY = ['conversations', 'list'];

export function useConversations(): PagedQuery<Conversation> {
  return usePagedQuery({
    queryKey: LIST_KEY,
    fetchPage: (cursor) => callApi((api) => api.GET('/conversations', { params: { query: { cursor } } })),
    gcTime: Infinity,
  });
}

/** Starts from the list's copy, so that a conversation opens at once, and offline. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const queryClient = useQueryClient();
  const list = queryClient.getQueryState<InfiniteData<Page<Conversation>>>(LIST_KEY);
  return useQuery({
    queryKey: ['conversations', 'detail', id],
    queryFn: () => callApi((api) => api.GET('/conversations/{id}', { params: { path: { id } } })),
    initialData: () => list?.data?.pages.flatMap((page) => page.results).find((row) => row.id === id),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useConversationMembers(id: string): UseQueryResult<Schemas['Member'][]> {
  return useQuery({
    queryKey: ['conversation-members', id],
    queryFn: () =>
      fetchAllPages((query) =>
        callApi((api) => api.GET('/conversations/{id}/members', { params: { path: { id }, query } })),
      ),
  });
}

export function useOpenConversation(): UseMutationResult<
  Conversation,
  Error,
  Schemas['NewConversationRequest']
> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/conversations', { body })),
    meta: { invalidates: ['conversations'] },
  });
}

export function useUpdateConversation(
  id: string,
): UseMutationResult<unknown, Error, Schemas['PatchedConversationUpdateRequest']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/conversations/{id}', { params: { path: { id } }, body })),
    meta: { invalidates: ['conversations', 'conversation-members'], isErrorInline: true },
  });
}

export function useLeaveConversation(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/conversations/{id}/leave', { params: { path: { id } } })),
    meta: { invalidates: ['conversations', 'home'] },
  });
}

export function useMuteConversation(id: string): UseMutationResult<unknown, Error, boolean> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isMuted) =>
      callApi((api) =>
        api.POST('/conversations/{id}/mute', { params: { path: { id } }, body: { is_muted: isMuted } }),
      ),
    // The mutation stays pending until the refetch ends, so the switch never flips back in between.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['conversations'] }),
    meta: { invalidates: ['home'] },
  });
}

export function useMarkConversationRead(id: string): UseMutationResult<unknown, Error, number> {
  return useMutation({
    mutationFn: (sequence) =>
      callApi((api) =>
        api.POST('/conversations/{id}/read', { params: { path: { id } }, body: { sequence } }),
      ),
    // After a failure the messages stay unread, which needs no message.
    meta: { invalidates: ['conversations', 'home'], isErrorInline: true },
  });
}
