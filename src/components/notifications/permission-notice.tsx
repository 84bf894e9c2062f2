import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsNotificationPermissionDenied } from '@/hooks/notifications/use-notifications';

export function NotificationPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  if (!useIsNotificationPermissionDenied()) return null;
  return (
    <Notice tone="warning" icon="bellOff" text={t('inbox.permissionDenied')}>
      <Button
        isCompact
        variant="secondary"
        className="!bg-card"
        label={t('inbox.openSettings')}
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}
