import { randomUUID } from 'expo-crypto';

import { enqueueItem } from '@/stores/queue-store';

import { EMPTY_DRAFT, type OutgoingMessage, type SharedCard } from './types';

/** Resolves once the message is on disk. A conversation's messages are sent in order. */
export function enqueueMessage(message: OutgoingMessage): Promise<void> {
  return enqueueItem({
    id: randomUUID(),
    kind: 'message',
    lane: `conversation:${message.conversationId}`,
    payload: { ...message, text: message.text.trim() },
  });
}

export function enqueueCard(conversationId: string, card: SharedCard): Promise<void> {
  return enqueueMessage({ ...EMPTY_DRAFT, card, conversationId, conversationTitle: null });
}
