import { format } from 'date-fns/format';

import type { StoredItem } from '@/lib/queue/types';

import type { Message, OutgoingMessage } from './types';

export type QueuedMessage = StoredItem<'message', OutgoingMessage>;

/** A row holds the separators above it, so that loading older messages only adds rows at the start. */
export type ThreadRow = {
  id: string;
  /** Epoch milliseconds. */
  time: number;
  startsDay: boolean;
  startsUnread: boolean;
  /** The first of consecutive messages from one sender. */
  startsRun: boolean;
} & ({ message: Message; queued?: undefined } | { message?: undefined; queued: QueuedMessage });

type ThreadContent = {
  /** Oldest first. */
  messages: Message[];
  queuedMessages: QueuedMessage[];
  userId: string;
  /** The sequences that were unread when the thread opened. */
  unreadRange: { after: number; through: number };
};

const MAX_RUN_PAUSE_MS = 10 * 60_000;

function getDay(time: number): string {
  return format(time, 'yyyy-MM-dd');
}

export function buildThreadRows({
  messages,
  queuedMessages,
  userId,
  unreadRange,
}: ThreadContent): ThreadRow[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const firstUnread = messages.find(
    ({ sequence, sender_id }) =>
      sequence > unreadRange.after && sequence <= unreadRange.through && sender_id !== userId,
  );
  const entries = [
    ...messages.map((message) => ({
      id: message.id,
      time: Date.parse(message.sent_at),
      senderId: message.sender_id,
      content: { message },
    })),
    // The socket can deliver a message before the response that removes it from the queue.
    ...queuedMessages
      .filter(({ id }) => !storedIds.has(id))
      .map((queued) => ({ id: queued.id, time: queued.createdAt, senderId: userId, content: { queued } })),
  ];

  return entries.map(({ id, time, senderId, content }, index) => {
    const previous = entries[index - 1];
    const startsDay = !previous || getDay(previous.time) < getDay(time);
    const startsUnread = id === firstUnread?.id;
    const continuesRun = previous?.senderId === senderId && time - previous.time < MAX_RUN_PAUSE_MS;
    return {
      id,
      time,
      startsDay,
      startsUnread,
      startsRun: startsDay || startsUnread || !continuesRun,
      ...content,
    };
  });
}
