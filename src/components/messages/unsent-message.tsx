import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { copyMessageText } from '@/lib/messages/clipboard';
import type { QueuedMessage } from '@/lib/messages/thread-rows';
import { confirmAction } from '@/stores/confirmation-store';
import { discardItem, retryItem } from '@/stores/queue-store';

import { MessageBubble } from './message-bubble';
import { SharedCardView } from './shared-card';

export function UnsentMessage({ queued }: { queued: QueuedMessage }): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { text, media, card, location } = queued.payload;
  const isRejected = queued.status === 'rejected';
  const code = queued.reasonCode ?? 'send_failed';
  const pendingLabel = t(isOffline ? 'messages.waiting' : 'messages.sending');

  const confirmDiscard = async () => {
    const isConfirmed = await confirmAction({
      title: t('messages.discardTitle'),
      body: t('messages.discardBody'),
      confirmLabel: t('messages.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardItem(queued.id);
  };

  return (
    <View className="items-end gap-1.5">
      <MessageBubble isOwn text={text} media={media}>
        {card && <SharedCardView card={card} isOwn />}
        <View role="status" className="flex-row items-center justify-end gap-1">
          {location && <Icon name="location" size={15} color="ink" />}
          <Text variant="caption" color="ink">
            {isRejected ? t('messages.failed') : pendingLabel}
          </Text>
          <Icon name={isRejected ? 'error' : 'clock'} size={15} color="ink" />
        </View>
      </MessageBubble>
      {isRejected && (
        <View className="w-[85%]">
          <Notice
            tone="error"
            text={
              code === 'does_not_exist'
                ? t('messages.removedTarget')
                : getErrorMessage(new ApiError({ code }))
            }
          >
            <View className="flex-row flex-wrap justify-end gap-x-3">
              {text ? (
                <Button
                  isCompact
                  variant="plain"
                  label={t('messages.copy')}
                  onPress={() => copyMessageText(text)}
                />
              ) : null}
              <Button isCompact variant="plain" label={t('messages.discard')} onPress={confirmDiscard} />
              <Button
                isCompact
                variant="plain"

                label={t('common.retry')}
                onPress={() => retryItem(queued.id)}
              />
            </View>
          </Notice>
        </View>
      )}
    </View>
  );
}
