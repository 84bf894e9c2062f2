import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { QueryFallback } from '@/components/ui/query-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useTagSamples } from '@/hooks/tags/use-tag-history';
import { useDateFormat } from '@/hooks/use-date-format';
import { formatValue, type TagFormat } from '@/lib/tag-values';
import type { TimeRange } from '@/lib/time-range';

type SampleListProps = { tag: TagFormat & { id: string }; range: TimeRange };

/** Each change of a tag in `range`, newest first. */
export function SampleList({ tag, range }: SampleListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const query = useTagSamples(tag.id, range);

  if (!query.data) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock className="h-24" />
      </Skeleton>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  if (query.data.length === 0) {
    return (
      <Text color="muted" isCentered className="py-6">
        {t('tags.noHistory')}
      </Text>
    );
  }
  return (
    <View className="gap-2.5">
      {query.data.map(({ ts, value }) => (
        <View key={ts} className="flex-row items-center gap-3 border-t border-fill pt-2.5">
          <Text variant="caption" color="muted" className="min-w-[116px]">
            {formatDate(ts, 'd MMM HH:mm:ss')}
          </Text>
          <Text color={value === null ? 'muted' : 'foreground'} className="flex-1">
            {value === null ? t('tags.noData') : formatValue(value, tag)}
          </Text>
        </View>
      ))}
      {query.hasNextPage && (
        <Button
          isCompact
          variant="secondary"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}
