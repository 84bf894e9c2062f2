import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { getQueueKind, type QueueItem } from '@/lib/queue/kinds';
import { confirmAction } from '@/stores/confirmation-store';
import { discardItem, retryItem } from '@/stores/queue-store';

const STATUS_TONES = { pending: 'neutral', rejected: 'error', late: 'warning' } as const;

export function QueueItemCard({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const retry = useMutation({ mutationFn: () => retryItem(item.id) });
  const discard = useMutation({ mutationFn: () => discardItem(item.id) });
  const { icon, title, subtitle } = getQueueKind(item).describe(item.payload);
  const tone = STATUS_TONES[item.status];
  const reason = item.reasonCode && getErrorMessage(new ApiError({ code: item.reasonCode }));

  const confirmDiscard = async () => {
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      body: t('sync.discardBody'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate();
  };

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={`${subtitle} · ${formatTimestamp(item.createdAt)}`}
        trailing={<StatusPill label={t(`sync.statuses.${item.status}`)} tone={tone} />}
      />
      {item.status === 'late' && (
        <>
          <Text>{`${reason} ${t('sync.lateBody')}`}</Text>
          <Button isCompact variant="secondary" label={t('sync.dismiss')} onPress={() => discard.mutate()} />
        </>
      )}
      {item.status === 'rejected' && (
        <>
          <Text>{reason}</Text>
          <View className="flex-row gap-3">
            <Button
              isCompact
              variant="destructive"
              className="flex-1"
              label={t('sync.discard')}
              onPress={confirmDiscard}
            />
            <Button
              isCompact
              variant="secondary"
              className="flex-1"
              label={t('common.retry')}
              onPress={() => retry.mutate()}
            />
          </View>
        </>
      )}
    </Card>
  );
}
