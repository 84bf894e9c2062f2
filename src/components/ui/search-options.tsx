import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { PagedQuery } from '@/hooks/use-paged-query';

import { Button } from './button';
import { OptionRow, type Option } from './option-row';
import { QueryFallback } from './query-state';
import { SearchField } from './search-field';
import { CardsSkeleton } from './skeleton';
import { Text } from './text';

type SearchOptionsProps<Item> = {
  useItems: (query: { q: string }) => PagedQuery<Item>;
  describeItem: (item: Item) => Omit<Option<unknown>, 'value'>;
  selectedId: string | null;
  onSelect: (item: Item) => void;
  /** Says how to create the first item. */
  emptyText: string;
};

/** The content of a picker sheet whose options are searched on the server. */
export function SearchOptions<Item extends { id: string }>({
  useItems,
  describeItem,
  selectedId,
  onSelect,
  emptyText,
}: SearchOptionsProps<Item>): ReactNode {
  'use no memo'; // React Compiler does not compile a component that receives a hook.
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useItems({ q: useDebouncedValue(searchText.trim()) });

  return (
    <View className="min-h-80 gap-2">
      <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      {!query.data && <QueryFallback query={query} skeleton={<CardsSkeleton count={3} />} />}
      <View>
        {query.data?.map((item) => (
          <OptionRow
            key={item.id}
            {...describeItem(item)}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        ))}
      </View>
      {query.data?.length === 0 && (
        <Text color="muted" isCentered className="py-6">
          {searchText ? t('common.noMatchesBody') : emptyText}
        </Text>
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          isLoading={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}
