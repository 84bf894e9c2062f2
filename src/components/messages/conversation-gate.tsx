import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui/query-state';
import { useConversation } from '@/hooks/messages/use-conversations';
import { ApiError } from '@/lib/api/errors';
import type { Conversation } from '@/lib/messages/types';

type ConversationGateProps = {
  conversationId: string;
  skeleton?: ReactNode;
  children: (conversation: Conversation) => ReactNode;
};

/** A `QueryScreen` that also withdraws a cached conversation once the user is no longer its member. */
export function ConversationGate({ conversationId, skeleton, children }: ConversationGateProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useConversation(conversationId);
  const hasLostAccess = error instanceof ApiError && error.code === 'not_found';

  return (
    <QueryScreen
      title={t('common.tabs.Messages')}
      query={{ data: hasLostAccess ? undefined : data, error, refetch }}
      skeleton={skeleton}
    >
      {children}
    </QueryScreen>
  );
}
