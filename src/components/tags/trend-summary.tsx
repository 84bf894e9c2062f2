import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTagHistory } from '@/hooks/tags/use-tag-history';
import { formatValue, type TagFormat } from '@/lib/tag-values';
import type { TimeRange } from '@/lib/time-range';
import { summarizeTrend } from '@/lib/trend';

const STATISTICS = ['min', 'mean', 'max'] as const;

export function TrendSummary({
  tag,
  range,
}: {
  tag: TagFormat & { id: string };
  range: TimeRange;
}): ReactNode {
  const { t } = useTranslation();
  const { data: trend } = useTagHistory(tag.id, range);
  const summary = trend && summarizeTrend(trend);

  return (
    <View className="flex-row gap-3">
      {STATISTICS.map((name) => (
        <View key={name} className="flex-1">
          <Text variant="caption" color="muted" isCentered>
            {t(`tags.statistics.${name}`)}
          </Text>
          <Text variant="strong" isCentered isNumeric>
            {summary ? formatValue(summary[name], tag) : '—'}
          </Text>
        </View>
      ))}
    </View>
  );
}
