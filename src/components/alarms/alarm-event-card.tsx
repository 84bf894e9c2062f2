import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sparkline } from '@/components/charts/sparkline';
import { LiveValue } from '@/components/tags/live-value';
import { Card, CardHeader } from '@/components/ui/card';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { RESPONDER_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import { useDetailLink } from '@/hooks/use-detail-pane';
import type { Schemas } from '@/lib/api/types';
import { HOUR_MS } from '@/lib/time-range';

import { AcknowledgeButton } from './acknowledge-button';
import { PriorityBadge } from './priority-badge';

export function AlarmEventCard({ event }: { event: Schemas['AlarmEvent'] }): ReactNode {
  const { t } = useTranslation();
  const { openDetail, cardClassName } = useDetailLink({ name: 'AlarmEvent', params: { eventId: event.id } });
  const { formatDuration, formatTimestamp } = useDateFormat();
  const currentTime = useCurrentTime();
  const canAcknowledge = useHasRole(RESPONDER_ROLES) && !event.ack_at && !event.is_shelved;
  const hasSparkline = !canAcknowledge && !event.cleared_at && event.tag.data_type === 'number';

  const describeState = () => {
    if (event.is_shelved)
      return t('alarms.shelving.triggeredAt', { time: formatTimestamp(event.triggered_at) });
    if (event.cleared_at) {
      const time = formatTimestamp(event.cleared_at);
      return event.ack_at
        ? t('alarms.clearedAcknowledged', { time, name: event.ack_by_name })
        : t('alarms.clearedUnacknowledged', { time });
    }
    if (event.ack_at)
      return t('alarms.acknowledgedBy', { name: event.ack_by_name, time: formatTimestamp(event.ack_at) });
    return t('alarms.activeFor', { duration: formatDuration(currentTime - Date.parse(event.triggered_at)) });
  };

  return (
    <Card className={`!gap-1.5 ${cardClassName}`}>
      <CardHeader
        leading={<PriorityBadge priority={event.priority} />}
        title={event.alarm_name}
        subtitle={event.tag.device_name ?? event.tag.name}
        trailing={
          event.cleared_at ? <StatusPill label={t('alarms.cleared')} /> : <LiveValue tag={event.tag} />
        }
        onPress={openDetail}
      />
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <Text variant="caption" color="muted" className="min-w-28 flex-1">
          {describeState()}
        </Text>
        {canAcknowledge && <AcknowledgeButton isCompact eventIds={[event.id]} />}
        {hasSparkline && (
          <View className="w-24">
            <Sparkline tagId={event.tag.id} durationMs={HOUR_MS} height={28} />
          </View>
        )}
      </View>
      {event.ack_note ? (
        <Text variant="caption">{t('alarms.quotedNote', { note: event.ack_note })}</Text>
      ) : null}
    </Card>
  );
}
