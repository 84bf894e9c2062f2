import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { DetailSkeleton } from '@/components/ui/skeleton';
import { useMarkers } from '@/hooks/sites/use-markers';
import type { Schemas } from '@/lib/api/types';
import { getReadingPosition } from '@/lib/map/markers';
import { showToast } from '@/lib/toast';
import { setOwnPosition } from '@/stores/position-store';

/** Where a marker's QR code leads, from the app's scanner or the phone's camera. It stays only to explain a failure. */
export function ScannedMarkerScreen({ route }: StaticScreenProps<{ markerId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMarkers();
  const marker = query.data?.find(({ id }) => id === route.params.markerId);
  const isUsable = marker !== undefined && (marker.device_id !== null || marker.x !== null);

  const followMarker = useEffectEvent((scannedMarker: Schemas['Marker']) => {
    const { device_id: deviceId, site_id: siteId, number } = scannedMarker;
    const position = getReadingPosition(scannedMarker);
    if (position) {
      setOwnPosition(position);
      showToast({ title: t('map.scanner.located', { number }) });
    }
    navigation.dispatch(
      deviceId
        ? StackActions.replace('Device', { deviceId })
        : StackActions.popTo('Tabs', { screen: 'Map', params: { siteId } }),
    );
  });
  useEffect(() => {
    if (isUsable) followMarker(marker);
  }, [isUsable, marker]);

  const scanAgain = () => navigation.dispatch(StackActions.replace('MarkerScanner'));
  const isPending = isUsable || (!marker && (query.isFetching || query.isError || !query.data));
  return (
    <Screen title={t('map.scanner.title')}>
      <ScrollContent>
        {isPending ? (
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        ) : (
          <EmptyState
            icon="qrCode"
            title={
              marker
                ? t('map.scanner.unplacedTitle', { number: marker.number })
                : t('map.scanner.unknownTitle')
            }
            body={t(marker ? 'map.scanner.unplacedBody' : 'map.scanner.unknownBody')}
            action={<Button icon="qrCode" label={t('map.scanner.title')} onPress={scanAgain} />}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
