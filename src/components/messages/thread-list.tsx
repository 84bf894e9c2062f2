import { KeyboardAwareLegendList } from '@legendapp/list/keyboard';
import type { LegendListRef } from '@legendapp/list/react-native';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW } from '@/constants/colors';
import type { Thread } from '@/hooks/messages/use-thread';
import { useColors } from '@/hooks/use-colors';
import { useDateFormat } from '@/hooks/use-date-format';
import type { ThreadRow } from '@/lib/messages/thread-rows';
import type { Message } from '@/lib/messages/types';

import { MessageActionsSheet } from './message-actions-sheet';
import { StoredMessage } from './stored-message';
import { UnsentMessage } from './unsent-message';

const ESTIMATED_ROW_HEIGHT = 96;

type ThreadListProps = { thread: Thread; isDirect: boolean; targetSequence: number | undefined };

/** Opens at `targetSequence`, else at the first unread message, else at the end. */
export function ThreadList({
  thread: { rows, query },
  isDirect,
  targetSequence,
}: ThreadListProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const list = useRef<LegendListRef>(null);
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const [initialIndex] = useState(() =>
    rows.findIndex((row) =>
      targetSequence === undefined ? row.startsUnread : row.message?.sequence === targetSequence,
    ),
  );

  const lastRow = rows.at(-1);
  const lastQueuedId = lastRow?.queued?.id;
  useEffect(() => {
    if (lastQueuedId) void list.current?.scrollToEnd({ animated: true });
  }, [lastQueuedId]);

  const loadOlderMessages = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  const trackScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
    setIsFarFromEnd(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height);

  const renderRow = ({ item: row }: { item: ThreadRow }) => (
    <View className={`px-5 ${row.startsRun ? 'pt-3' : 'pt-1'}`}>
      {row.startsDay && <DaySeparator time={row.time} />}
      {row.startsUnread && <UnreadSeparator />}
      {row.message ? (
        <StoredMessage
          message={row.message}
          startsRun={row.startsRun}
          isDirect={isDirect}
          isHighlighted={row.message.sequence === targetSequence}
          onOpenActions={() => setSelectedMessage(row.message)}
        />
      ) : (
        <UnsentMessage queued={row.queued} />
      )}
    </View>
  );

  return (
    <>
      <KeyboardAwareLegendList
        ref={list}
        testID="thread"
        style={{ flex: 1 }}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={renderRow}
        extraData={targetSequence}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        alignItemsAtEnd
        initialScrollAtEnd={initialIndex < 0}
        initialScrollIndex={initialIndex < 0 ? undefined : initialIndex}
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={loadOlderMessages}
        onScroll={(event) => trackScroll(event.nativeEvent)}
        keyboardOffset={insets.bottom}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<HistoryStatus query={query} onRetry={loadOlderMessages} />}
      />
      {isFarFromEnd && (
        <View className="absolute bottom-2 end-5 rounded-full" style={FLOATING_SHADOW}>
          <IconButton
            icon="down"
            variant="fill"
            label={t('messages.jumpToLatest')}
            onPress={() => list.current?.scrollToEnd({ animated: false })}
          />
        </View>
      )}
      {selectedMessage && (
        <MessageActionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </>
  );
}

/** Its height is the same in every state, so the messages below it do not move. */
function HistoryStatus({ query, onRetry }: { query: Thread['query']; onRetry: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className="h-14 items-center justify-center px-5">
      {query.hasNextPage && query.isError && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('messages.loadOlder')}
          onPress={onRetry}
        />
      )}
      {query.hasNextPage && !query.isError && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />
      )}
      {query.data && !query.hasNextPage && (
        <Text variant="caption" color="muted" isCentered>
          {t('messages.threadStart')}
        </Text>
      )}
    </View>
  );
}

function DaySeparator({ time }: { time: number }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatDay = () => {
    if (isToday(time)) return t('messages.today');
    if (isYesterday(time)) return t('messages.yesterday');
    return formatDate(time, isThisYear(time) ? 'EEEE d MMMM' : 'd MMMM yyyy');
  };

  return (
    <Text role="heading" variant="caption" color="muted" isCentered className="pb-3">
      {formatDay()}
    </Text>
  );
}

function UnreadSeparator() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-3">
      <View className="h-px flex-1 bg-input-border" />
      <Text variant="label">{t('messages.newMessages')}</Text>
      <View className="h-px flex-1 bg-input-border" />
    </View>
  );
}
