import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useDateFormat } from '@/hooks/use-date-format';
import { useConnectionStore } from '@/stores/connection-store';

import { Icon } from './icon';
import { Text } from './text';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const isOffline = useIsOffline();
  const lastSeenAt = useConnectionStore((state) => state.lastSeenAt);

  if (!isOffline) return null;
  return (
    <View role="status" className="min-h-11 flex-row items-center gap-3 rounded-2xl bg-foreground px-4 py-2">
      <Icon name="offline" size={18} color="background" />
      <Text variant="label" color="background" className="flex-1">
        {lastSeenAt
          ? t('common.offlineSince', { time: formatTimestamp(lastSeenAt) })
          : t('common.offlineNoConnection')}
      </Text>
    </View>
  );
}
