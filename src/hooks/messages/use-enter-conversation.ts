import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import { addCardToDraft } from '@/lib/messages/drafts';
import type { SharedCard } from '@/lib/messages/types';
import { showToast } from '@/lib/toast';

/** Returns a function that replaces the current screen with a thread, whose composer holds `card`. */
export function useEnterConversation(
  card: SharedCard | undefined,
): (conversationId: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useCurrentUser().id;

  return (conversationId) =>
    (card ? addCardToDraft(accountId, conversationId, card) : Promise.resolve()).then(
      () => navigation.dispatch(StackActions.replace('Conversation', { conversationId })),
      () => showToast({ title: t('messages.notQueued'), isError: true }),
    );
}
