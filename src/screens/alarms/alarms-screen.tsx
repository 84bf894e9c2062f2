import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmFilterBar } from '@/components/alarms/alarm-filter-bar';
import { EventHistoryList, OpenEventList, ShelvedAlarmList } from '@/components/alarms/alarm-lists';
import { ActionSheetButton } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useHome } from '@/hooks/home/use-home';
import { useShareApiFile } from '@/hooks/media/use-share';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import {
  buildEventQuery,
  EMPTY_FILTERS,
  hasFilters,
  type AlarmFilters,
  type AlarmListName,
} from '@/lib/alarm-filters';

const LIST_NAMES = ['open', 'shelved', 'history'] as const;

export function AlarmsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const [listName, setListName] = useState<AlarmListName>('open');
  // Null while the filter bar is closed, so that no hidden filter can hide an alarm.
  const [filters, setFilters] = useState<AlarmFilters | null>(null);
  const appliedFilters = useDebouncedValue(filters) ?? EMPTY_FILTERS;
  const currentTime = useCurrentTime();
  const query = buildEventQuery(listName, appliedFilters, currentTime);
  const shareFile = useShareApiFile();
  const { data: home } = useHome();
  const { data: shelvedAlarms } = useAlarms({ is_shelved: true });

  const exportHistory = () =>
    shareFile.mutate({
      apiPath: '/alarm-events/export',
      query: buildEventQuery('history', appliedFilters, currentTime),
      fileName: 'alarm-history.csv',
      mimeType: 'text/csv',
    });

  const counts = { open: home?.open_alarm_count, shelved: shelvedAlarms?.length, history: 0 };
  const listOptions = LIST_NAMES.map((value) => ({
    value,
    label: `${t(`alarms.lists.${value}`)} ${counts[value] || ''}`.trim(),
  }));

  return (
    <Screen
      title={t('common.tabs.Alarms')}
      actions={
        <>
          <IconButton
            icon={filters ? 'close' : 'search'}
            label={t(filters ? 'alarms.filters.close' : 'alarms.filters.open')}
            onPress={() => setFilters(filters ? null : EMPTY_FILTERS)}
          />
          {canEdit && (
            <IconButton
              icon="add"
              label={t('alarms.newAlarm')}
              onPress={() => navigation.navigate('AlarmEditor', {})}
            />
          )}
          <ActionSheetButton
            title={t('common.tabs.Alarms')}
            actions={[
              {
                icon: 'filter',
                label: t('alarms.rulesTitle'),
                onPress: () => navigation.navigate('AlarmRules'),
              },
              {
                icon: 'device',
                label: t('tags.equipmentTitle'),
                onPress: () => navigation.navigate('Equipment'),
              },
              { icon: 'download', label: t('alarms.exportHistory'), onPress: exportHistory },
            ]}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl options={listOptions} value={listName} onChange={setListName} />
          {filters && <AlarmFilterBar listName={listName} filters={filters} onChange={setFilters} />}
        </>
      }
    >
      {listName === 'open' && <OpenEventList filter={query} isFiltered={hasFilters(query)} />}
      {listName === 'shelved' && <ShelvedAlarmList searchText={query.q} />}
      {listName === 'history' && <EventHistoryList filter={query} isFiltered={hasFilters(query)} />}
    </Screen>
  );
}
