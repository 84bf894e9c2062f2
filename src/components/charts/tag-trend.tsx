import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SampleList } from '@/components/tags/sample-list';
import type { TagFormat } from '@/lib/tag-values';
import { DAY_MS, type TimeRange } from '@/lib/time-range';

import { RangeChart } from './range-chart';
import { RangeSelector } from './range-selector';
import type { ChartLimit } from './trend-chart';

type TagTrendProps = {
  tag: TagFormat & { id: string };
  limit?: ChartLimit;
  hasRangeSelector?: boolean;
  initialRange?: TimeRange;
};

/** A tag's history with every state: a chart, or for a text tag the list of its changes. */
export function TagTrend({
  tag,
  limit,
  hasRangeSelector = true,
  initialRange = DAY_MS,
}: TagTrendProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  return (
    <View className="gap-3">
      {tag.data_type === 'string' ? (
        <SampleList tag={tag} range={range} />
      ) : (
        <RangeChart tag={tag} range={range} limit={limit} />
      )}
      {hasRangeSelector && <RangeSelector range={range} onChange={setRange} />}
    </View>
  );
}
