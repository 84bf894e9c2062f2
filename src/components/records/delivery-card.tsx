import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { IconTile, StatusPill, type Tone } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';

type Delivery = Schemas['EmailDelivery'];

const STATE_TONES: Record<Delivery['state'], Tone> = { pending: 'info', sent: 'success', failed: 'error' };

export function DeliveryCard({ delivery, onPress }: { delivery: Delivery; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const { state, attempt_count: number, requested_by: requester } = delivery;
  const isRetrying = state === 'pending' && number > 0;
  const tone = isRetrying ? 'warning' : STATE_TONES[state];
  const origin = requester
    ? t('records.sentBy', { name: requester.display_name })
    : t('records.sentOnCompletion');

  return (
    <Card>
      <CardHeader
        title={`${delivery.work_order_reference} · ${delivery.work_order_title}`}
        subtitle={`${origin} · ${formatTimestamp(delivery.sent_at ?? delivery.created_at)}`}
        leading={<IconTile icon="mail" tone={tone} />}
        trailing={
          <StatusPill tone={tone} label={t(isRetrying ? 'records.retrying' : `records.states.${state}`)} />
        }
        onPress={onPress}
      />
      <View className="gap-1">
        {delivery.recipients.map((address) => (
          <View key={address} className="flex-row justify-between gap-3">
            <Text variant="caption" className="shrink">
              {address}
            </Text>
            {delivery.refused_recipients.includes(address) && (
              <Text variant="label" color="error">
                {t('records.refused')}
              </Text>
            )}
          </View>
        ))}
      </View>
      {(isRetrying || state === 'failed') && (
        <Notice
          tone={tone}
          text={
            isRetrying
              ? t('records.nextAttempt', { number, time: formatTimestamp(delivery.next_attempt_at) })
              : t('records.failed', { number })
          }
        >
          <Text variant="caption" color={isRetrying ? 'warning' : 'error'} selectable>
            {delivery.last_error}
          </Text>
        </Notice>
      )}
    </Card>
  );
}
