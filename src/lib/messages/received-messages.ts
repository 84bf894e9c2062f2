import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Message } from './types';

/** Messages that arrive one by one are cached apart from the pages, so a fetch in flight cannot drop one. */
export function getReceivedMessagesKey(conversationId: string): QueryKey {
  return ['received-messages', conversationId];
}

export function storeReceivedMessage(queryClient: QueryClient, message: Message): void {
  queryClient.setQueryData<Message[]>(getReceivedMessagesKey(message.conversation_id), (messages = []) =>
    messages.some(({ id }) => id === message.id) ? messages : [...messages, message],
  );
}

/** Returns both lists as one, oldest first. `fetched` is newest first, and replaces what it overlaps. */
export function mergeMessages(fetched: Message[], received: Message[]): Message[] {
  const newestFetchedSequence = fetched[0]?.sequence ?? 0;
  return [...fetched, ...received.filter(({ sequence }) => sequence > newestFetchedSequence)].sort(
    (first, second) => first.sequence - second.sequence,
  );
}

/** Whether a message is missing between the first and the last of `messages`, which are in order. */
export function hasSequenceGap(messages: Message[]): boolean {
  const [first, last] = [messages[0], messages.at(-1)];
  return first !== undefined && last !== undefined && last.sequence - first.sequence >= messages.length;
}
