import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { roundMetres } from '@/hooks/ar/use-guidance';

/** A route that ends further than this from its destination says so. */
const MAX_UNREMARKED_END_DISTANCE_M = 2.5;

type RouteSummaryProps = { label: string; distance?: number; endDistance?: number };

export function RouteSummary({ label, distance, endDistance = 0 }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (distance === undefined) return <Text variant="title">{label}</Text>;

  return (
    <View className="gap-1">
      <View className="flex-row items-baseline gap-2">
        <Text variant="title">{t('ar.navigate.distance', { metres: roundMetres(distance) })}</Text>
        <Text color="muted" numberOfLines={2} className="flex-1">
          {t('ar.navigate.destination', { label })}
        </Text>
      </View>
      {endDistance > MAX_UNREMARKED_END_DISTANCE_M && (
        <Text variant="caption" color="muted">
          {t('ar.navigate.endsShort', { metres: roundMetres(endDistance) })}
        </Text>
      )}
    </View>
  );
}
