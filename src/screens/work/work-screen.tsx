import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProcedureList } from '@/components/procedures/procedure-list';
import { SyncBanner } from '@/components/sync/sync-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ActiveFilterChips, WorkFilterButton, type WorkFilter } from '@/components/work/work-filter';
import { WorkOrderList } from '@/components/work/work-order-list';
import { MANAGEMENT_ROLES, RESPONDER_ROLES, type Role } from '@/constants/roles';
import { useCurrentUser, useHasRole } from '@/hooks/session/use-current-user';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

type WorkView = 'mine' | 'team' | 'procedures' | 'training';

function getViews(role: Role): WorkView[] {
  if (role === 'contractor') return ['mine'];
  return role === 'trainee' ? ['mine', 'training'] : ['mine', 'team', 'procedures'];
}

export function WorkScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const canReadTriggers = useHasRole(RESPONDER_ROLES);
  const viewOptions = getViews(useCurrentUser().role).map((value) => ({
    value,
    label: t(`work.views.${value}`),
  }));
  const [view, setView] = useState<WorkView>('mine');
  const [filter, setFilter] = useState<WorkFilter>({ state: 'open' });
  // Null while the search field is closed.
  const [typedText, setTypedText] = useState<string | null>(null);
  const searchText = useDebouncedValue(typedText?.trim() ?? '');
  const showsOrders = view === 'mine' || view === 'team';

  const actions = (
    <>
      <IconButton
        icon={typedText === null ? 'search' : 'close'}
        label={t(typedText === null ? 'common.search' : 'work.closeSearch')}
        onPress={() => setTypedText(typedText === null ? '' : null)}
      />
      {showsOrders && <WorkFilterButton filter={filter} onChange={setFilter} />}
      {canReadTriggers && (
        <IconButton
          icon="calendar"
          label={t('triggers.title')}
          onPress={() => navigation.navigate('Triggers')}
        />
      )}
      {canEdit && (
        <IconButton
          icon="add"
          label={t(showsOrders ? 'work.newWorkOrder' : 'procedures.newProcedure')}
          onPress={() => navigation.navigate(showsOrders ? 'WorkOrderEditor' : 'ProcedureEditor', {})}
        />
      )}
    </>
  );
  const toolbar = (
    <>
      {viewOptions.length > 1 && <SegmentedControl options={viewOptions} value={view} onChange={setView} />}
      {typedText !== null && (
        <SearchField
          autoFocus
          label={t(showsOrders ? 'work.searchWork' : 'procedures.search')}
          value={typedText}
          onChange={setTypedText}
        />
      )}
      {showsOrders && <ActiveFilterChips filter={filter} onChange={setFilter} />}
    </>
  );

  return (
    <Screen title={t('common.tabs.Work')} actions={actions} toolbar={toolbar} banner={<SyncBanner />}>
      {showsOrders ? (
        <WorkOrderList key={view} view={view} filter={filter} searchText={searchText} />
      ) : (
        <ProcedureList searchText={searchText} />
      )}
    </Screen>
  );
}
