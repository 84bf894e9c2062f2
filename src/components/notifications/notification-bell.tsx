import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useHome } from '@/hooks/home/use-home';
import { useIsNotificationPermissionDenied } from '@/hooks/notifications/use-notifications';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useHome().data?.unread_notification_count ?? 0;
  const isDenied = useIsNotificationPermissionDenied();

  return (
    <IconButton
      icon={isDenied ? 'bellOff' : 'bell'}
      label={unreadCount > 0 ? `${t('inbox.title')}: ${unreadCount}` : t('inbox.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
