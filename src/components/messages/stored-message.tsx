import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '@/components/team/user-avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLocationLabel } from '@/hooks/messages/use-location-label';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Message } from '@/lib/messages/types';

import { MessageBubble } from './message-bubble';
import { SharedCardView } from './shared-card';

const AVATAR_SIZE = 32;
// Extends the 18-point footer to a 48-point target.
const FOOTER_HIT_SLOP = 15;

type StoredMessageProps = {
  message: Message;
  startsRun: boolean;
  isDirect: boolean;
  isHighlighted: boolean;
  onOpenActions: () => void;
};

export function StoredMessage({
  message,
  startsRun,
  isDirect,
  isHighlighted,
  onOpenActions,
}: StoredMessageProps): ReactNode {
  const { t } = useTranslation();
  const { sender, card } = message;
  const isOwn = sender.id === useCurrentUser().id;
  const showsSender = !isOwn && !isDirect;
  const time = useDateFormat().formatDate(message.sent_at, 'HH:mm');
  const locationLabel = useLocationLabel(message.location);
  const color = isOwn ? 'ink' : 'muted';
  const footerLabel = [
    locationLabel,
    isOwn && t('messages.sentAt', { time }),
    t('messages.options', { time }),
  ];

  return (
    <View className={`flex-row items-start gap-2 ${isOwn ? 'justify-end' : 'justify-start'}`}>
      {showsSender && (
        <View style={{ width: AVATAR_SIZE }}>
          {startsRun && <UserAvatar user={sender} size={AVATAR_SIZE} />}
        </View>
      )}
      <MessageBubble
        isOwn={isOwn}
        text={message.text}
        media={message.media}
        heading={
          showsSender && startsRun
            ? `${sender.display_name} · ${t(`common.roles.${sender.role}`)}`
            : undefined
        }
        isHighlighted={isHighlighted}
        onLongPress={onOpenActions}
      >
        {card && <SharedCardView card={card} isOwn={isOwn} />}
        <Touchable
          aria-label={footerLabel.filter(Boolean).join('. ')}
          hitSlop={FOOTER_HIT_SLOP}
          onPress={onOpenActions}
          className="flex-row items-center justify-end gap-1"
        >
          {locationLabel ? (
            <>
              <Icon name="location" size={15} color={isOwn ? 'ink' : 'foreground'} />
              <Text
                variant="label"
                color={isOwn ? 'ink' : 'foreground'}
                numberOfLines={1}
                className="shrink grow pe-3"
              >
                {locationLabel}
              </Text>
            </>
          ) : null}
          <Text variant="caption" color={color} isNumeric>
            {time}
          </Text>
          {isOwn && <Icon name="check" size={15} color={color} />}
          <Icon name="more" size={15} color={color} />
        </Touchable>
      </MessageBubble>
    </View>
  );
}
