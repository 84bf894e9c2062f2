import { randomUUID } from 'expo-crypto';

import { enqueueItem } from '@/stores/queue-store';

import type { OutgoingMessage } from './types';

/** Resolves once the message is on disk. A conversation's messages are sent in order. */
export function enqueueMessage(message: OutgoingMessage): Promise<void> {
  return enqueueItem({
    id: randomUUID(),
    kind: 'message',
    lane: `conversation:${message.conversationId}`,
    payload: { ...message, text: message.text.trim() },
  });
}
