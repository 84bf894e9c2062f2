import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-state';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAlarmEvents } from '@/hooks/alarms/use-alarm-events';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { formatValue } from '@/lib/tag-values';

const PAGE_SIZE = 5;

/** Every trigger, acknowledgement and clearing of one alarm, newest first. */
export function AlarmHistory({ alarmId }: { alarmId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useAlarmEvents({ alarm_id: alarmId, page_size: PAGE_SIZE });

  if (!query.data) return <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />;
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('alarms.history')}
      </Text>
      {query.data.map((event) => (
        <EventEntries key={event.id} event={event} />
      ))}
      {query.hasNextPage && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.showMore')}
          isLoading={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Card>
  );
}

function EventEntries({ event }: { event: Schemas['AlarmEvent'] }) {
  const { t } = useTranslation();
  const { formatTimestamp, formatDuration } = useDateFormat();
  const getElapsed = (time: string) => formatDuration(Date.parse(time) - Date.parse(event.triggered_at));

  const triggerText =
    event.value === null
      ? t('alarms.triggeredByBadSignal')
      : t('alarms.triggeredAt', { value: formatValue(event.value, event.tag) });
  const entries = [{ time: event.triggered_at, text: triggerText }];
  if (event.ack_at) {
    const text = t('alarms.acknowledgedAfter', {
      name: event.ack_by_name,
      duration: getElapsed(event.ack_at),
    });
    const note = event.ack_note && `\n${t('alarms.quotedNote', { note: event.ack_note })}`;
    entries.push({ time: event.ack_at, text: text + note });
  }
  if (event.escalated_at) entries.push({ time: event.escalated_at, text: t('alarms.escalation.escalated') });
  if (event.cleared_at) {
    const text = t(`alarms.clearReasons.${event.clear_reason ?? 'recovered'}`, {
      duration: getElapsed(event.cleared_at),
    });
    entries.push({ time: event.cleared_at, text });
  }
  entries.sort((first, second) => Date.parse(second.time) - Date.parse(first.time));

  return (
    <View className="gap-2 border-t border-fill pt-3">
      {entries.map(({ time, text }) => (
        <View key={text} className="flex-row gap-3">
          <Text variant="caption" color="muted" className="min-w-[84px]">
            {formatTimestamp(time)}
          </Text>
          <Text variant="caption" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
