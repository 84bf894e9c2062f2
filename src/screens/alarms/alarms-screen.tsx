import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmEventCard } from '@/components/alarms/alarm-event-card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useAlarmEvents } from '@/hooks/alarms/use-alarm-events';
import { useHome } from '@/hooks/home/use-home';
import { useHasRole } from '@/hooks/session/use-current-user';

const STATES = ['open', 'active', 'cleared'] as const;

export function AlarmsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const query = useAlarmEvents({ state });
  const { data: home } = useHome();

  const counts = { open: home?.open_alarm_count, active: home?.active_alarm_count, cleared: 0 };
  const stateOptions = STATES.map((value) => ({
    value,
    label: `${t(`alarms.states.${value}`)} ${counts[value] || ''}`.trim(),
  }));

  return (
    <Screen
      title={t('common.tabs.Alarms')}
      actions={
        <>
          <IconButton
            icon="filter"
            label={t('alarms.rulesTitle')}
            onPress={() => navigation.navigate('AlarmRules')}
          />
          {canEdit && (
            <IconButton
              icon="add"
              label={t('alarms.newAlarm')}
              onPress={() => navigation.navigate('AlarmEditor', {})}
            />
          )}
        </>
      }
      toolbar={<SegmentedControl options={stateOptions} value={state} onChange={setState} />}
    >
      <ItemList
        query={query}
        renderItem={(event) => <AlarmEventCard event={event} />}
        emptyState={
          <EmptyState
            icon={state === 'cleared' ? 'history' : 'checkCircle'}
            title={t(`alarms.empty.${state}`)}
            body={t('alarms.empty.body')}
          />
        }
      />
    </Screen>
  );
}
