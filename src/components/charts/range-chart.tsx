import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useTagHistory } from '@/hooks/tags/use-tag-history';
import { getErrorMessage } from '@/lib/api/errors';
import type { TagFormat } from '@/lib/tag-values';
import type { Interval, TimeRange } from '@/lib/time-range';

import { CHART_HEIGHT, TrendChart, type ChartLimit } from './trend-chart';

type RangeChartProps = {
  tag: TagFormat & { id: string };
  range: TimeRange;
  limit?: ChartLimit;
  highlights?: Interval[];
};

/** The chart of one range, with its loading, empty and error states at the same height. */
export function RangeChart({ tag, range, ...chartProps }: RangeChartProps): ReactNode {
  const { t } = useTranslation();
  const { data: trend, error, refetch } = useTagHistory(tag.id, range);

  if (trend?.buckets.length) return <TrendChart trend={trend} tag={tag} {...chartProps} />;
  return (
    <View className="justify-center" style={{ minHeight: CHART_HEIGHT }}>
      {trend || error ? (
        <View className="items-center gap-3">
          <Text color="muted" isCentered>
            {trend ? t('tags.noHistory') : getErrorMessage(error)}
          </Text>
          {!trend && (
            <Button isCompact variant="secondary" label={t('common.retry')} onPress={() => refetch()} />
          )}
        </View>
      ) : (
        <Skeleton>
          <SkeletonBlock className="h-44" />
        </Skeleton>
      )}
    </View>
  );
}
