import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultCard } from '@/components/map/search-result-card';
import { EmptyState } from '@/components/ui/empty-state';
import { ItemList } from '@/components/ui/item-list';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useDeviceDirectory, useSearch } from '@/hooks/map/use-search';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { searchDevices } from '@/lib/map/device-search';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim(), 150);

  return (
    <Screen
      title={t('map.search.title')}
      toolbar={
        <SearchField
          autoFocus
          label={t('map.search.placeholder')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      {query ? (
        <SearchResults query={query} />
      ) : (
        <ScrollContent>
          <EmptyState icon="search" title={t('map.search.promptTitle')} body={t('map.search.promptBody')} />
        </ScrollContent>
      )}
    </Screen>
  );
}

function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const { data: response, error, refetch } = useSearch(query);
  const { data: savedDevices } = useDeviceDirectory();
  const offlineResults = useIsOffline() && savedDevices ? searchDevices(savedDevices, query) : null;
  const notice = offlineResults
    ? t('map.search.offline')
    : response?.is_approximate && t('map.search.approximate');

  return (
    <ItemList
      query={{ data: offlineResults ?? response?.results, error, refetch }}
      header={notice ? <Notice text={notice} /> : undefined}
      renderItem={(result) => <SearchResultCard result={result} />}
      emptyState={
        <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('common.noMatchesBody')} />
      }
    />
  );
}
