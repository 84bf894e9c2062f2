import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useContentPadding } from '@/hooks/use-content-padding';

import { QueryState, type QueryStatus } from './query-state';
import { ScrollContent } from './screen';
import { CardsSkeleton } from './skeleton';

type Paging = { hasNextPage?: boolean; isFetching?: boolean; fetchNextPage?: () => unknown };

type ItemListProps<Item> = {
  query: QueryStatus<Item[]> & Paging;
  renderItem: (item: Item, index: number) => ReactNode;
  emptyState: ReactNode;
  header?: ReactElement;
  skeleton?: ReactNode;
};

/** A virtualized list of cards with pull to refresh, paging and every query state. */
export function ItemList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton,
}: ItemListProps<Item>): ReactNode {
  const padding = useContentPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshItems = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  };

  return (
    <QueryState query={query} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          <ScrollContent>
            {header}
            {emptyState}
          </ScrollContent>
        ) : (
          <LegendList
            data={items}
            extraData={renderItem}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => <View className="pb-3">{renderItem(item, index)}</View>}
            recycleItems={false}
            contentContainerStyle={padding}
            keyboardShouldPersistTaps="handled"
            refreshing={isRefreshing}
            onRefresh={refreshItems}
            onEndReached={loadNextPage}
            ListHeaderComponent={header && <View className="pb-3">{header}</View>}
            ListFooterComponent={query.hasNextPage ? <CardsSkeleton count={1} /> : null}
          />
        )
      }
    </QueryState>
  );
}
