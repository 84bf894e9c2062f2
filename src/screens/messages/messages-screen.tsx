import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationList } from '@/components/messages/conversation-list';
import { SyncBanner } from '@/components/sync/sync-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';

export function MessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createConversation = () => navigation.navigate('NewConversation');

  return (
    <Screen
      title={t('common.tabs.Messages')}
      banner={<SyncBanner />}
      actions={<IconButton icon="edit" label={t('messages.newConversation')} onPress={createConversation} />}
    >
      <ConversationList
        onSelect={(conversationId) => navigation.navigate('Conversation', { conversationId })}
        onCreate={createConversation}
      />
    </Screen>
  );
}
