import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { roundMetres } from '@/hooks/ar/use-guidance';
import type { Route } from '@/lib/routing/find-route';

type RouteSummaryProps = { label: string; distance?: number; route?: Route };

export function RouteSummary({ label, distance, route }: RouteSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1">
      {distance === undefined ? (
        <Text variant="title">{label}</Text>
      ) : (
        <View className="flex-row items-baseline gap-2">
          <Text variant="title">{t('ar.navigate.distance', { metres: roundMetres(distance) })}</Text>
          <Text color="muted" numberOfLines={2} className="flex-1">
            {t('ar.navigate.destination', { label })}
          </Text>
        </View>
      )}
      {route?.isPartial && (
        <Text variant="caption" color="warning">
          {t('ar.navigate.endsShort', { metres: roundMetres(route.endDistance) })}
        </Text>
      )}
    </View>
  );
}
