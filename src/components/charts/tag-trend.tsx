import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useTagHistory } from '@/hooks/tags/use-tag-history';
import { getErrorMessage } from '@/lib/api/errors';
import type { TagFormat } from '@/lib/tag-values';

import { CHART_HEIGHT, TrendChart, type ChartLimit } from './trend-chart';

const HOUR_MS = 3_600_000;
const RANGE_DURATIONS = {
  hour: HOUR_MS,
  day: 24 * HOUR_MS,
  week: 7 * 24 * HOUR_MS,
  month: 30 * 24 * HOUR_MS,
};

type RangeName = keyof typeof RANGE_DURATIONS;

type TagTrendProps = { tag: TagFormat & { id: string }; limit?: ChartLimit; hasRangeSelector?: boolean };

/** A tag's chart with every state. It opens on the last 24 hours. */
export function TagTrend({ tag, limit, hasRangeSelector = true }: TagTrendProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState<RangeName>('day');
  const { data: trend, error, refetch } = useTagHistory(tag.id, RANGE_DURATIONS[range]);
  const rangeOptions = (Object.keys(RANGE_DURATIONS) as RangeName[]).map((value) => ({
    value,
    label: t(`tags.ranges.${value}`),
  }));

  const renderChart = () => {
    if (trend?.buckets.length) return <TrendChart trend={trend} tag={tag} limit={limit} />;
    if (!trend && !error) {
      return (
        <Skeleton>
          <SkeletonBlock className="h-44" />
        </Skeleton>
      );
    }
    return (
      <View className="items-center gap-3">
        <Text color="muted" isCentered>
          {trend ? t('tags.noHistory') : getErrorMessage(error)}
        </Text>
        {!trend && (
          <Button isCompact variant="secondary" label={t('common.retry')} onPress={() => refetch()} />
        )}
      </View>
    );
  };

  return (
    <View className="gap-3">
      <View className="justify-center" style={{ minHeight: CHART_HEIGHT }}>
        {renderChart()}
      </View>
      {hasRangeSelector && <SegmentedControl options={rangeOptions} value={range} onChange={setRange} />}
    </View>
  );
}
