import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import { getReceivedMessagesKey, hasSequenceGap, mergeMessages } from '@/lib/messages/received-messages';
import { buildThreadRows, type QueuedMessage, type ThreadRow } from '@/lib/messages/thread-rows';
import type { Conversation, Message } from '@/lib/messages/types';
import { useQueueStore } from '@/stores/queue-store';

import { useMarkConversationRead } from './use-conversations';

// Keeps a thread readable through a shift's walks out of coverage.
const THREAD_CACHE_TIME_MS = 12 * 3_600_000;

export type Thread = {
  query: PagedQuery<Message>;
  rows: ThreadRow[];
  /** The pages back to `targetSequence` are still loading. */
  isSeeking: boolean;
};

/** A conversation's stored and queued messages. It marks them read while the screen is in view. */
export function useThread(conversation: Conversation, targetSequence: number | undefined): Thread {
  const { id } = conversation;
  const userId = useCurrentUser().id;
  const [unreadRange] = useState({ after: conversation.read_sequence, through: conversation.last_sequence });
  const query = usePagedQuery({
    queryKey: ['messages', id],
    fetchPage: (cursor) =>
      callApi((api) =>
        api.GET('/conversations/{id}/messages', { params: { path: { id }, query: { cursor } } }),
      ),
    gcTime: THREAD_CACHE_TIME_MS,
  });
  const { data: received } = useQuery<Message[]>({
    queryKey: getReceivedMessagesKey(id),
    queryFn: skipToken,
    gcTime: THREAD_CACHE_TIME_MS,
  });
  const queuedMessages = useQueueStore((state) => state.items).filter(
    (item): item is QueuedMessage => item.kind === 'message' && item.payload.conversationId === id,
  );
  const messages = mergeMessages(query.data ?? [], received ?? []);
  const { refetch, fetchNextPage, hasNextPage, isFetching, isError } = query;

  const hasGap = hasSequenceGap(messages);
  useEffect(() => {
    if (hasGap) void refetch();
  }, [hasGap, refetch]);

  const oldestSequence = messages[0]?.sequence ?? 0;
  const isSeeking =
    targetSequence !== undefined && targetSequence <= oldestSequence && hasNextPage && !isError;
  useEffect(() => {
    if (isSeeking && !isFetching) void fetchNextPage();
  }, [isSeeking, isFetching, oldestSequence, fetchNextPage]);

  useReadMarker(conversation, query.data ? (messages.at(-1)?.sequence ?? 0) : 0);

  const rows = buildThreadRows({ messages, queuedMessages, userId, unreadRange });
  // The oldest row's separators depend on the next page, and changing them would move the rows below.
  return { query, isSeeking, rows: hasNextPage ? rows.slice(1) : rows };
}

function useReadMarker(conversation: Conversation, newestSequence: number): void {
  const { mutate: markRead } = useMarkConversationRead(conversation.id);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isAppActive = useIsAppActive();
  const shouldMark = isFocused && isAppActive && !isOffline && newestSequence > conversation.read_sequence;

  useEffect(() => {
    if (shouldMark) markRead(newestSequence);
  }, [shouldMark, newestSequence, markRead]);
}
