import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/session/use-current-user';
import type { Schemas } from '@/lib/api/types';
import type { Conversation } from '@/lib/messages/types';

/** The other person of a direct conversation. */
export function getDirectPartner(conversation: Conversation, userId: string): Schemas['Member'] | undefined {
  return conversation.kind === 'direct'
    ? conversation.participants.find(({ id }) => id !== userId)
    : undefined;
}

export function useGetConversationTitle(): (conversation: Conversation) => string {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;

  return ({ kind, title, group_name, participants }) => {
    if (kind === 'organization') return t('messages.everyone');
    if (group_name !== null) {
      const [guest] = participants;
      return guest
        ? t('messages.groupWithGuest', { group: group_name, name: guest.display_name })
        : group_name;
    }
    const names = participants.filter(({ id }) => id !== userId).map((member) => member.display_name);
    return title || names.sort().join(t('common.listSeparator')) || t('messages.onlyYou');
  };
}
