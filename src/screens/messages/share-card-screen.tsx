import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationList } from '@/components/messages/conversation-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useEnterConversation } from '@/hooks/messages/use-enter-conversation';
import type { SharedCard } from '@/lib/messages/types';

export function ShareCardScreen({ route: { params: card } }: StaticScreenProps<SharedCard>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enterConversation = useEnterConversation(card);
  const createConversation = () => navigation.dispatch(StackActions.replace('NewConversation', card));

  return (
    <Screen
      title={t('messages.share')}
      subtitle={card.title}
      actions={<IconButton icon="edit" label={t('messages.newConversation')} onPress={createConversation} />}
    >
      <ConversationList onSelect={enterConversation} onCreate={createConversation} />
    </Screen>
  );
}
