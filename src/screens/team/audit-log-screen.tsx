import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AuditEntryCard } from '@/components/team/audit-entry-card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { useAuditEntries } from '@/hooks/team/use-audit-entries';

const FILTERS = [
  { name: 'all', targetTypes: [] },
  { name: 'people', targetTypes: ['user', 'invite', 'group'] },
  { name: 'sources', targetTypes: ['data_source', 'tag'] },
  { name: 'alarms', targetTypes: ['alarm'] },
  { name: 'settings', targetTypes: ['organization'] },
] as const;

export function AuditLogScreen({ route }: StaticScreenProps<{ targetId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const targetId = route.params?.targetId;
  const [selectedFilter, setSelectedFilter] = useState<(typeof FILTERS)[number]>(FILTERS[0]);
  const query = useAuditEntries({ target_id: targetId, target_type: [...selectedFilter.targetTypes] });

  const filterChips = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
      contentContainerClassName="gap-2 px-5 py-1"
    >
      {FILTERS.map((filter) => (
        <Chip
          key={filter.name}
          label={t(`audit.filters.${filter.name}`)}
          isSelected={filter === selectedFilter}
          onPress={() => setSelectedFilter(filter)}
        />
      ))}
    </ScrollView>
  );

  return (
    <Screen title={t(targetId ? 'team.history' : 'audit.title')} toolbar={targetId ? null : filterChips}>
      <ItemList
        query={query}
        emptyState={<EmptyState icon="history" title={t('audit.emptyTitle')} body={t('audit.emptyBody')} />}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
      />
    </Screen>
  );
}
