import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmEventCard } from '@/components/alarms/alarm-event-card';
import { PriorityBadge } from '@/components/alarms/priority-badge';
import { Card, CardHeader } from '@/components/ui/card';
import { IconTile } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { WorkOrderCard } from '@/components/work/work-order-card';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';

import { CountedSection } from './counted-section';

/** What is still open comes first, because the next shift acts on it. */
export function HandoverSections({ handover }: { handover: Schemas['Handover'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const getSectionProps = (name: keyof Schemas['HandoverCounts']) => ({
    title: t(`handover.sections.${name}`),
    count: handover.counts[name],
    emptyText: t('handover.none'),
  });
  const renderWorkOrder = (workOrder: Schemas['WorkOrderSummary']) => (
    <WorkOrderCard key={workOrder.id} workOrder={workOrder} />
  );

  return (
    <>
      <CountedSection {...getSectionProps('open_events')}>
        {handover.open_events.map((event) => (
          <AlarmEventCard key={event.id} event={event} />
        ))}
      </CountedSection>
      <CountedSection {...getSectionProps('open_work_orders')}>
        {handover.open_work_orders.map(renderWorkOrder)}
      </CountedSection>
      <CountedSection {...getSectionProps('triggered_alarms')}>
        {handover.triggered_alarms.map((alarm) => (
          <Card key={alarm.last_event_id}>
            <CardHeader
              leading={<PriorityBadge priority={alarm.priority} />}
              title={alarm.name}
              subtitle={[alarm.device_name, formatTimestamp(alarm.last_triggered_at)]
                .filter(Boolean)
                .join(' · ')}
              trailing={<Text variant="heading" isNumeric>{`${alarm.event_count} ×`}</Text>}
              onPress={() => navigation.navigate('AlarmEvent', { eventId: alarm.last_event_id })}
            />
          </Card>
        ))}
      </CountedSection>
      <CountedSection {...getSectionProps('completed_work_orders')}>
        {handover.completed_work_orders.map(renderWorkOrder)}
      </CountedSection>
      <CountedSection {...getSectionProps('notes')}>
        {handover.notes.map((note) => (
          <Card key={note.id}>
            <CardHeader
              leading={<IconTile icon="document" />}
              title={note.device_name}
              subtitle={`${note.author_name} · ${formatTimestamp(note.created_at)}`}
              onPress={() => navigation.navigate('Device', { deviceId: note.device_id })}
            />
            <Text>{note.text}</Text>
          </Card>
        ))}
      </CountedSection>
    </>
  );
}
