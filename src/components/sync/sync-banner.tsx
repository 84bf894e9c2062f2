import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useQueueStore } from '@/stores/queue-store';

// Online, an item usually leaves the queue at once, and a banner for it would only flicker.
const SLOW_DELIVERY_MS = 10_000;

/** The offline banner, or the state of the queue with a link to the sync screen. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const currentTime = useCurrentTime(5000);
  const items = useQueueStore((state) => state.items);
  const pendingItems = items.filter((item) => item.status === 'pending');
  const attentionCount = items.length - pendingItems.length;
  const isWaiting = pendingItems.some((item) => isOffline || currentTime - item.createdAt > SLOW_DELIVERY_MS);

  if (attentionCount === 0 && !isWaiting) return <OfflineBanner />;
  const waitingText = t(isOffline ? 'sync.offlineBanner' : 'sync.waitingBanner', {
    count: pendingItems.length,
  });
  const { icon, text, color, className } =
    attentionCount > 0
      ? ({
          icon: 'warning',
          text: t('sync.attentionBanner', { count: attentionCount }),
          color: 'warning',
          className: 'bg-warning-fill',
        } as const)
      : ({
          icon: isOffline ? 'offline' : 'sync',
          text: waitingText,
          color: 'background',
          className: 'bg-foreground',
        } as const);

  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-2 ${className}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {text}
      </Text>
      <Icon name="forward" size={18} color={color} />
    </Touchable>
  );
}
