import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NoMatches } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { RESPONDER_ROLES } from '@/constants/roles';
import { useAlarmEvents } from '@/hooks/alarms/use-alarm-events';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useHasRole } from '@/hooks/session/use-current-user';
import { sortByUrgency } from '@/lib/alarm-events';
import type { QueryOf } from '@/lib/api/types';

import { AcknowledgeSeveral } from './acknowledge-several';
import { AlarmEventCard } from './alarm-event-card';
import { AlarmRuleCard } from './alarm-rule-card';

// The list is sorted on the phone, so one page should hold a whole flood.
const OPEN_PAGE_SIZE = 200;

type EventListProps = { filter: QueryOf<'/alarm-events'>; isFiltered: boolean };

export function OpenEventList({ filter, isFiltered }: EventListProps): ReactNode {
  const { t } = useTranslation();
  const canAcknowledge = useHasRole(RESPONDER_ROLES);
  const query = useAlarmEvents({ ...filter, page_size: OPEN_PAGE_SIZE });
  const events = query.data && sortByUrgency(query.data);
  const unacknowledgedEvents = events?.filter((event) => canAcknowledge && !event.ack_at) ?? [];

  return (
    <ItemList
      query={{ ...query, data: events }}
      header={
        unacknowledgedEvents.length > 1 ? <AcknowledgeSeveral events={unacknowledgedEvents} /> : undefined
      }
      renderItem={(event) => <AlarmEventCard event={event} />}
      emptyState={
        isFiltered ? (
          <NoMatches />
        ) : (
          <EmptyState icon="checkCircle" title={t('alarms.empty.open')} body={t('alarms.empty.body')} />
        )
      }
    />
  );
}

export function EventHistoryList({ filter, isFiltered }: EventListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useAlarmEvents(filter)}
      renderItem={(event) => <AlarmEventCard event={event} />}
      emptyState={
        isFiltered ? (
          <NoMatches />
        ) : (
          <EmptyState icon="history" title={t('alarms.empty.history')} body={t('alarms.empty.body')} />
        )
      }
    />
  );
}

export function ShelvedAlarmList({ searchText }: { searchText?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useAlarms({ is_shelved: true, q: searchText })}
      renderItem={(alarm) => <AlarmRuleCard alarm={alarm} />}
      emptyState={
        searchText ? (
          <NoMatches />
        ) : (
          <EmptyState icon="bellOff" title={t('alarms.empty.shelved')} body={t('alarms.empty.shelvedBody')} />
        )
      }
    />
  );
}
