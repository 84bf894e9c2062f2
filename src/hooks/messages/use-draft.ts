import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { hasContent, readDraft, writeDraft } from '@/lib/messages/drafts';
import { EMPTY_DRAFT, type Draft } from '@/lib/messages/types';

const SAVE_DELAY_MS = 400;

type UpdateDraft = (getChanges: (draft: Draft) => Partial<Draft>) => void;

/** The composer's content. It is kept, encrypted, when the user leaves the thread or the app ends. */
export function useDraft(conversationId: string): [Draft, UpdateDraft] {
  const accountId = useCurrentUser().id;
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isLoaded, setIsLoaded] = useState(false);
  // If storage fails, the draft stays on screen, and sending it reports the failure.
  const saveDraft = useEffectEvent(() => {
    if (isLoaded) writeDraft(accountId, conversationId, draft).catch(() => undefined);
  });

  useEffect(() => {
    void readDraft(accountId, conversationId)
      .catch(() => EMPTY_DRAFT)
      .then((storedDraft) => {
        setDraft((typedDraft) => (hasContent(typedDraft) ? typedDraft : storedDraft));
        setIsLoaded(true);
      });
    return () => saveDraft();
  }, [accountId, conversationId]);

  useEffect(() => {
    // A draft that was just sent is removed at once, so that a restart cannot offer it again.
    const timer = setTimeout(() => saveDraft(), hasContent(draft) ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [draft, isLoaded]);

  return [draft, (getChanges) => setDraft((current) => ({ ...current, ...getChanges(current) }))];
}
