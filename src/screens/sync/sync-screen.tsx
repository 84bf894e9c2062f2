import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueItemCard } from '@/components/sync/queue-item-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { flushQueue, useQueueStore } from '@/stores/queue-store';

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { items, unreadableCount, isLoaded } = useQueueStore();
  const flush = useMutation({ mutationFn: flushQueue });
  const pendingItems = items.filter((item) => item.status === 'pending');
  const attentionItems = items.filter((item) => item.status !== 'pending');

  return (
    <Screen
      title={t('sync.title')}
      footer={
        (pendingItems.length > 0 || !isLoaded) && (
          <Button
            className="flex-1"
            icon="sync"
            label={t('sync.syncNow')}
            isLoading={flush.isPending}
            onPress={() => flush.mutate()}
          />
        )
      }
    >
      <ScrollContent>
        {!isLoaded && <CardsSkeleton />}
        {unreadableCount > 0 && (
          <Notice tone="warning" text={t('sync.unreadable', { count: unreadableCount })} />
        )}
        {attentionItems.length > 0 && (
          <Section title={t('sync.needsAttention')}>
            {attentionItems.map((item) => (
              <QueueItemCard key={item.id} item={item} />
            ))}
          </Section>
        )}
        {pendingItems.length > 0 && (
          <Section title={t('sync.waiting')}>
            <Text color="muted">{t('sync.waitingBody')}</Text>
            {pendingItems.map((item) => (
              <QueueItemCard key={item.id} item={item} />
            ))}
          </Section>
        )}
        {isLoaded && items.length === 0 && (
          <EmptyState icon="checkCircle" title={t('sync.emptyTitle')} body={t('sync.emptyBody')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
