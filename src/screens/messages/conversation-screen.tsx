import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Composer } from '@/components/messages/composer';
import { ConversationGate } from '@/components/messages/conversation-gate';
import { ThreadList } from '@/components/messages/thread-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { getDirectPartner, useGetConversationTitle } from '@/hooks/messages/use-conversation-title';
import { useConversationMembers } from '@/hooks/messages/use-conversations';
import { useThread } from '@/hooks/messages/use-thread';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import type { Conversation } from '@/lib/messages/types';

/** `sequence` names the message to open at. */
type ConversationParams = { conversationId: string; sequence?: number };

export function ConversationScreen({ route }: StaticScreenProps<ConversationParams>): ReactNode {
  const { conversationId, sequence } = route.params;
  return (
    <ConversationGate key={conversationId} conversationId={conversationId} skeleton={<ThreadSkeleton />}>
      {(conversation) => <ConversationView conversation={conversation} targetSequence={sequence} />}
    </ConversationGate>
  );
}

type ConversationViewProps = { conversation: Conversation; targetSequence: number | undefined };

function ConversationView({ conversation, targetSequence }: ConversationViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useGetConversationTitle()(conversation);
  const partner = getDirectPartner(conversation, useCurrentUser().id);
  const memberCount = useConversationMembers(conversation.id).data?.length;
  const memberCountText = memberCount ? t('team.memberCount', { count: memberCount }) : undefined;

  return (
    <Screen
      title={title}
      subtitle={partner ? t(`common.roles.${partner.role}`) : memberCountText}
      actions={
        <IconButton
          icon={partner ? 'info' : 'group'}
          label={t('messages.details.title')}
          onPress={() => navigation.navigate('ConversationDetails', { conversationId: conversation.id })}
        />
      }
      toolbar={
        partner?.active === false && (
          <Notice tone="warning" text={t('messages.recipientDeactivated', { name: partner.display_name })} />
        )
      }
      footer={<Composer conversationId={conversation.id} conversationTitle={title} />}
    >
      <ThreadContent conversation={conversation} targetSequence={targetSequence} />
    </Screen>
  );
}

function ThreadContent({ conversation, targetSequence }: ConversationViewProps) {
  const { t } = useTranslation();
  const thread = useThread(conversation, targetSequence);
  const { query, rows, isSeeking } = thread;
  const isLoaded = query.data !== undefined;
  // Offline, unsent messages are shown even though the history has not loaded.
  const showsRows = rows.length > 0 && !isSeeking && (isLoaded || query.isError);

  if (showsRows) {
    return (
      <>
        {!isLoaded && (
          <View className="px-5">
            <Notice icon="history" text={t('messages.offlineThread')} />
          </View>
        )}
        <ThreadList
          thread={thread}
          isDirect={conversation.kind === 'direct'}
          targetSequence={targetSequence}
        />
      </>
    );
  }
  return (
    <ScrollContent>
      {isLoaded && !isSeeking ? (
        <EmptyState
          icon="message"
          title={t('messages.threadEmptyTitle')}
          body={t('messages.threadEmptyBody')}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      )}
    </ScrollContent>
  );
}

function ThreadSkeleton() {
  return (
    <View className="grow justify-end">
      <Skeleton>
        <SkeletonBlock className="h-16 w-3/5" />
        <SkeletonBlock className="h-40 w-3/4" />
        <SkeletonBlock className="h-14 w-2/3 self-end" />
      </Skeleton>
    </View>
  );
}
