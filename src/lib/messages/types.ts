import type { Schemas } from '@/lib/api/types';
import type { LocalMedia } from '@/lib/files/local-media';

export type Conversation = Schemas['Conversation'];
export type Message = Schemas['Message'];

/** An object to share. `title` is shown only until the server has built the card. */
export type SharedCard = Schemas['NewCardRequest'] & { title: string };

export type Draft = {
  text: string;
  media: LocalMedia[];
  location: Schemas['NewLocationRequest'] | null;
  card: SharedCard | null;
};

export type OutgoingMessage = Draft & { conversationId: string; conversationTitle: string | null };

export const EMPTY_DRAFT: Draft = { text: '', media: [], location: null, card: null };

/** The server enforces the same limits. */
export const MAX_TEXT_LENGTH = 4000;
export const MAX_ATTACHMENT_COUNT = 10;
