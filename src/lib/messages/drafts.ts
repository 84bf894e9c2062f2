import { createEncryptedStorage, type RecordStorage } from '@/lib/encrypted-storage';

import { EMPTY_DRAFT, type Draft, type SharedCard } from './types';

// One storage an account, because only the operations of one storage keep their order.
const storagesByAccountId = new Map<string, RecordStorage<Draft>>();

function getDraftStorage(accountId: string): RecordStorage<Draft> {
  const storage =
    storagesByAccountId.get(accountId) ?? createEncryptedStorage<Draft>('message-draft', accountId);
  storagesByAccountId.set(accountId, storage);
  return storage;
}

export function hasContent({ text, media, location, card }: Draft): boolean {
  return text.trim() !== '' || media.length > 0 || location !== null || card !== null;
}

export async function readDraft(accountId: string, conversationId: string): Promise<Draft> {
  return (await getDraftStorage(accountId).read(conversationId)) ?? EMPTY_DRAFT;
}

export function writeDraft(accountId: string, conversationId: string, draft: Draft): Promise<void> {
  const storage = getDraftStorage(accountId);
  return hasContent(draft) ? storage.write(conversationId, draft) : storage.remove(conversationId);
}

export async function addCardToDraft(
  accountId: string,
  conversationId: string,
  card: SharedCard,
): Promise<void> {
  await writeDraft(accountId, conversationId, { ...(await readDraft(accountId, conversationId)), card });
}
