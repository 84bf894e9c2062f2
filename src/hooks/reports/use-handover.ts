import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { readDraft, writeDraft } from '@/lib/messages/drafts';

export function useHandover(since: string): UseQueryResult<Schemas['Handover']> {
  return useQuery({
    queryKey: ['handover', since],
    queryFn: () => callApi((api) => api.GET('/handover', { params: { query: { since } } })),
  });
}

/** Adds `text` to the user's draft for a group, and returns the id of the group's conversation. */
export function useDraftGroupMessage(): UseMutationResult<string, Error, { groupId: string; text: string }> {
  const accountId = useCurrentUser().id;
  return useMutation({
    mutationFn: async ({ groupId, text }) => {
      const { id } = await callApi((api) => api.POST('/conversations', { body: { group_id: groupId } }));
      const draft = await readDraft(accountId, id);
      await writeDraft(accountId, id, { ...draft, text: `${draft.text}\n\n${text}`.trim() });
      return id;
    },
    meta: { invalidates: ['conversations'] },
  });
}
