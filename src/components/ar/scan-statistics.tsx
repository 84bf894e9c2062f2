import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Coverage } from '@/lib/scan/coverage';

export function ScanStatistics({
  coverage,
  markerCount,
}: {
  coverage: Coverage;
  markerCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const statistics = [
    { label: t('ar.scan.areaLabel'), value: t('ar.scan.area', { area: Math.round(coverage.area) }) },
    {
      label: t('ar.scan.walkedLabel'),
      value: t('ar.navigate.distance', { metres: Math.round(coverage.walkedDistance) }),
    },
    { label: t('ar.scan.markersLabel'), value: String(markerCount) },
  ];

  return (
    <View className="flex-row flex-wrap gap-3">
      {statistics.map(({ label, value }) => (
        <View key={label} accessible className="grow basis-24">
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
