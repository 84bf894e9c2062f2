import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmEventCard } from '@/components/alarms/alarm-event-card';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { WorkOrderCard } from '@/components/work/work-order-card';
import { RESPONDER_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDeviceTimeline } from '@/hooks/tags/use-device-timeline';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { formatResultValue } from '@/lib/work/steps';

export function DeviceTimeline({ deviceId }: { deviceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useHasRole(RESPONDER_ROLES);
  const addNoteButton = (
    <Button
      isCompact
      variant="secondary"
      icon="edit"
      label={t('timeline.addNote')}
      onPress={() => navigation.navigate('DeviceNote', { deviceId })}
    />
  );

  return (
    <ItemList
      query={useDeviceTimeline(deviceId)}
      header={canWrite ? addNoteButton : undefined}
      renderItem={(entry) => <TimelineEntry entry={entry} />}
      emptyState={
        <EmptyState icon="history" title={t('timeline.emptyTitle')} body={t('timeline.emptyBody')} />
      }
    />
  );
}

function TimelineEntry({ entry }: { entry: Schemas['TimelineEntry'] }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();

  return (
    <View className="gap-1.5">
      <Text variant="label" color="muted">
        {formatTimestamp(entry.occurred_at)}
      </Text>
      {entry.alarm_event && <AlarmEventCard event={entry.alarm_event} />}
      {entry.work_order && <WorkOrderCard workOrder={entry.work_order} />}
      {entry.reading && <ReadingCard reading={entry.reading} />}
      {entry.note && (
        <Card>
          <CardHeader
            leading={<IconTile icon="document" />}
            title={t('timeline.note')}
            subtitle={entry.note.author_name}
          />
          <Text selectable>{entry.note.text}</Text>
        </Card>
      )}
    </View>
  );
}

function ReadingCard({ reading }: { reading: Schemas['TimelineReading'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <CardHeader
        leading={<IconTile icon="gauge" tone={reading.out_of_range ? 'warning' : 'neutral'} />}
        title={reading.step_text.split('\n')[0] ?? ''}
        subtitle={[reading.recorded_by_name, reading.out_of_range && t('timeline.outOfRange')]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          reading.value && (
            <Text variant="heading" isNumeric className="max-w-[40%]">
              {reading.step_type === 'check'
                ? formatResultValue(reading.value, { type: 'check', unit: '' })
                : `${reading.value} ${reading.unit}`.trim()}
            </Text>
          )
        }
        onPress={() => navigation.navigate('WorkOrder', { workOrderId: reading.work_order_id })}
      />
      {reading.note ? <Text>{reading.note}</Text> : null}
    </Card>
  );
}
