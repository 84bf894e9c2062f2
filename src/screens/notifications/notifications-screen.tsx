import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotificationPermissionNotice } from '@/components/notifications/permission-notice';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useHome } from '@/hooks/home/use-home';
import { useOpenNotification } from '@/hooks/notifications/use-notification-opening';
import { useMarkAllNotificationsRead, useNotifications } from '@/hooks/notifications/use-notifications';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { getNotificationLink } from '@/lib/notification-links';

const KIND_APPEARANCES = {
  alarm: { icon: 'alarm', tone: 'error' },
  source: { icon: 'source', tone: 'warning' },
  work_order: { icon: 'work', tone: 'info' },
  message: { icon: 'message', tone: 'neutral' },
} as const;

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutate: markAllRead, isPending } = useMarkAllNotificationsRead();
  const unreadCount = useHome().data?.unread_notification_count;

  return (
    <Screen
      title={t('inbox.title')}
      toolbar={<NotificationPermissionNotice />}
      actions={
        <IconButton
          icon="check"
          label={t('inbox.markAllRead')}
          isDisabled={!unreadCount || isPending}
          onPress={() => markAllRead()}
        />
      }
    >
      <ItemList
        query={useNotifications()}
        emptyState={<EmptyState icon="bell" title={t('inbox.emptyTitle')} body={t('inbox.emptyBody')} />}
        renderItem={(notification) => <NotificationCard notification={notification} />}
      />
    </Screen>
  );
}

function NotificationCard({ notification }: { notification: Schemas['Notification'] }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { formatTimestamp } = useDateFormat();
  const openNotification = useOpenNotification();
  const { icon, tone } = KIND_APPEARANCES[notification.kind];
  const isUnread = notification.read_at === null;

  return (
    <Touchable
      onPress={() => openNotification({ id: notification.id, link: getNotificationLink(notification, role) })}
    >
      <Card className="flex-row items-center">
        <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
        <View className="flex-1">
          <Text variant={isUnread ? 'strong' : 'body'}>{notification.title}</Text>
          <Text variant="caption" color="muted">
            {notification.body}
          </Text>
          <Text variant="caption" color="muted">
            {formatTimestamp(notification.created_at)}
          </Text>
        </View>
        {isUnread && (
          <View
            role="img"
            aria-label={t('inbox.unread')}
            className="h-2.5 w-2.5 rounded-full bg-foreground"
          />
        )}
      </Card>
    </Touchable>
  );
}
