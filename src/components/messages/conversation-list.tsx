import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useGetConversationTitle } from '@/hooks/messages/use-conversation-title';
import { useConversations } from '@/hooks/messages/use-conversations';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Conversation } from '@/lib/messages/types';
import { containsText } from '@/lib/text-search';

import { ConversationAvatar } from './conversation-avatar';

type ConversationListProps = { onSelect: (conversationId: string) => void; onCreate: () => void };

export function ConversationList({ onSelect, onCreate }: ConversationListProps): ReactNode {
  const { t } = useTranslation();
  const getTitle = useGetConversationTitle();
  const [searchText, setSearchText] = useState('');
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useConversations();
  const matches = data?.filter((conversation) => containsText(getTitle(conversation), searchText));

  // Titles are composed on the phone, so a search needs every page.
  const needsNextPage = searchText !== '' && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return (
    <>
      {data && data.length > 0 && (
        <View className="px-5 pb-2 pt-1">
          <SearchField label={t('messages.search')} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <ItemList
        query={{ data: matches, error, refetch, hasNextPage, isFetching, fetchNextPage }}
        renderItem={(conversation) => (
          <ConversationCard conversation={conversation} onPress={() => onSelect(conversation.id)} />
        )}
        emptyState={
          searchText ? (
            <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('common.noMatchesBody')} />
          ) : (
            <EmptyState
              icon="message"
              title={t('messages.emptyTitle')}
              body={t('messages.emptyBody')}
              action={<Button icon="edit" label={t('messages.start')} onPress={onCreate} />}
            />
          )
        }
      />
    </>
  );
}

function ConversationCard({ conversation, onPress }: { conversation: Conversation; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const userId = useCurrentUser().id;
  const title = useGetConversationTitle()(conversation);
  const {
    last_message: message,
    last_activity_at: time,
    unread_count: unreadCount,
    is_muted: isMuted,
  } = conversation;

  const describeLastMessage = () => {
    if (!message) return t('messages.noMessages');
    const text = message.text.replace(/\s+/g, ' ') || t(`messages.contentKinds.${message.content_kind}`);
    if (message.sender.id === userId) return t('messages.preview', { name: t('messages.you'), text });
    if (conversation.kind === 'direct') return text;
    return t('messages.preview', { name: message.sender.display_name.split(/\s+/)[0], text });
  };

  return (
    <Touchable onPress={onPress}>
      <Card className="flex-row items-center">
        <ConversationAvatar conversation={conversation} size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            <Text variant="caption" color="muted">
              {isYesterday(time)
                ? t('messages.yesterday')
                : formatDate(time, isToday(time) ? 'HH:mm' : 'd MMM')}
            </Text>
          </View>
          <View className="flex-row items-center gap-2">
            <Text
              variant="caption"
              color={unreadCount > 0 ? 'foreground' : 'muted'}
              numberOfLines={2}
              className="flex-1"
            >
              {describeLastMessage()}
            </Text>
            {isMuted && (
              <View role="img" aria-label={t('messages.muted')}>
                <Icon name="bellOff" size={16} color="muted" />
              </View>
            )}
            {unreadCount > 0 && (
              <View
                role="img"
                aria-label={t('messages.unreadCount', { amount: unreadCount })}
                className={`min-h-6 min-w-6 items-center justify-center rounded-full px-1.5 ${isMuted ? 'bg-fill' : 'bg-primary'}`}
              >
                <Text variant="micro" color={isMuted ? 'foreground' : 'ink'} isNumeric>
                  {unreadCount > 99 ? '99+' : unreadCount}
                </Text>
              </View>
            )}
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
