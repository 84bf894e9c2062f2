import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { describeTag } from '@/lib/tag-values';

import { AcknowledgeButton, NoteField } from './acknowledge-button';
import { PriorityBadge } from './priority-badge';

type AlarmEvent = Schemas['AlarmEvent'];

const MAX_LISTED_EVENT_COUNT = 50;

/** Offers to acknowledge the unacknowledged `events` together, when there is more than one. */
export function AcknowledgeSeveral({ events }: { events: AlarmEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  // Copied when the sheet opens, so that an event which arrives later is not acknowledged unseen.
  const [listedEvents, setListedEvents] = useState<AlarmEvent[]>([]);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [note, setNote] = useState('');

  const openSheet = () => {
    const firstEvents = events.slice(0, MAX_LISTED_EVENT_COUNT);
    setListedEvents(firstEvents);
    setSelectedIds(firstEvents.map((event) => event.id));
  };
  const closeSheet = () => setListedEvents([]);
  const toggleEvent = (id: string) =>
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );

  return (
    <>
      {events.length > 1 && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label" color="muted">
            {t('alarms.unacknowledgedCount', { eventCount: events.length })}
          </Text>
          <Button
            isCompact
            variant="plain"
            icon="checkAll"
            label={t('alarms.acknowledgeSeveral')}
            onPress={openSheet}
          />
        </View>
      )}
      <Sheet isOpen={listedEvents.length > 0} onClose={closeSheet} title={t('alarms.acknowledgeSeveral')}>
        <View>
          {listedEvents.map((event) => (
            <OptionRow
              key={event.id}
              isMultiple
              leading={<PriorityBadge priority={event.priority} />}
              label={event.alarm_name}
              description={`${formatTimestamp(event.triggered_at)} · ${describeTag(event.tag)}`}
              isSelected={selectedIds.includes(event.id)}
              onPress={() => toggleEvent(event.id)}
            />
          ))}
        </View>
        <NoteField value={note} onChange={setNote} />
        <AcknowledgeButton
          eventIds={selectedIds}
          note={note}
          label={t('alarms.acknowledgeSelected', { eventCount: selectedIds.length })}
          onAcknowledged={() => {
            setNote('');
            closeSheet();
          }}
        />
      </Sheet>
    </>
  );
}
