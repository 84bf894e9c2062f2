import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useLiveSample } from '@/hooks/realtime/use-live-sample';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useTagHistory } from '@/hooks/tags/use-tag-history';
import { getErrorMessage } from '@/lib/api/errors';
import type { TagFormat } from '@/lib/tag-values';
import type { Interval, TimeRange } from '@/lib/time-range';
import { appendLiveValue } from '@/lib/trend';

import { CHART_HEIGHT, TrendChart, type ChartLimit } from './trend-chart';

type RangeChartProps = {
  tag: TagFormat & { id: string };
  range: TimeRange;
  limit?: ChartLimit;
  highlights?: Interval[];
  workPeriod?: Interval;
};

/** The chart of one range, with its loading, empty and error states at the same height. */
export function RangeChart({ tag, range, ...chartProps }: RangeChartProps): ReactNode {
  const { t } = useTranslation();
  const { data: trend, error, refetch } = useTagHistory(tag.id, range);
  const liveValue = useLiveSample(tag.id)?.value ?? null;
  const isLive = !useIsOffline() && typeof range === 'number' && liveValue !== null;

  if (trend?.buckets.length) {
    const liveTrend = isLive ? appendLiveValue(trend, Number(liveValue)) : trend;
    return <TrendChart trend={liveTrend} tag={tag} isLive={isLive} {...chartProps} />;
  }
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
