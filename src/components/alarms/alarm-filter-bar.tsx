import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SearchField } from '@/components/ui/search-field';
import type { AlarmFilters, AlarmListName } from '@/lib/alarm-filters';

const STATES = ['active', 'unacknowledged'] as const;
const DAY_COUNTS = [1, 7, 30] as const;

type AlarmFilterBarProps = {
  listName: AlarmListName;
  filters: AlarmFilters;
  onChange: (filters: AlarmFilters) => void;
};

export function AlarmFilterBar({ listName, filters, onChange }: AlarmFilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={t('alarms.filters.search')}
        value={filters.searchText}
        onChange={(searchText) => onChange({ ...filters, searchText })}
      />
      {listName !== 'shelved' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          <Chip
            label={t('alarms.filters.urgent')}
            isSelected={filters.isUrgentOnly}
            onPress={() => onChange({ ...filters, isUrgentOnly: !filters.isUrgentOnly })}
          />
          {listName === 'open' &&
            STATES.map((state) => (
              <Chip
                key={state}
                label={t(`alarms.filters.${state}`)}
                isSelected={filters.state === state}
                onPress={() => onChange({ ...filters, state: filters.state === state ? null : state })}
              />
            ))}
          {listName === 'history' &&
            DAY_COUNTS.map((dayCount) => (
              <Chip
                key={dayCount}
                label={t(`alarms.filters.days.${dayCount}`)}
                isSelected={filters.dayCount === dayCount}
                onPress={() =>
                  onChange({ ...filters, dayCount: filters.dayCount === dayCount ? null : dayCount })
                }
              />
            ))}
        </ScrollView>
      )}
    </>
  );
}
