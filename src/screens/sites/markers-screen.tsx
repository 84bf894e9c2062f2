import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkerPicture } from '@/components/sites/marker-picture';
import { MarkerPrinting } from '@/components/sites/marker-printing';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { useCreateMarker, useMarkers } from '@/hooks/sites/use-markers';
import { useSites } from '@/hooks/sites/use-sites';
import type { Schemas } from '@/lib/api/types';

export function MarkersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMarkers();
  const createMarker = useCreateMarker();
  const [isPrinting, setIsPrinting] = useState(false);
  const markers = query.data ?? [];

  return (
    <Screen
      title={t('sites.markers.title')}
      footer={
        <>
          {markers.length > 0 && (
            <Button
              variant="secondary"
              icon="print"
              label={t('sites.markers.print')}
              onPress={() => setIsPrinting(true)}
            />
          )}
          <Button
            icon="add"
            label={t('sites.markers.add')}
            isLoading={createMarker.isPending}
            onPress={() => createMarker.mutate()}
            className="flex-1"
          />
        </>
      }
    >
      <ItemList
        query={query}
        renderItem={(marker) => <MarkerCard marker={marker} />}
        emptyState={
          <EmptyState
            icon="qrCode"
            title={t('sites.markers.emptyTitle')}
            body={t('sites.markers.emptyBody')}
          />
        }
      />
      <Sheet isOpen={isPrinting} onClose={() => setIsPrinting(false)} title={t('sites.markers.printTitle')}>
        <MarkerPrinting markers={markers} onDone={() => setIsPrinting(false)} />
      </Sheet>
    </Screen>
  );
}

function MarkerCard({ marker }: { marker: Schemas['Marker'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const siteName = useSites().data?.find(({ id }) => id === marker.site_id)?.name;

  return (
    <Card>
      <CardHeader
        leading={<MarkerPicture marker={marker} size={44} />}
        title={t('sites.markers.name', { number: marker.number })}
        subtitle={[siteName ?? t('map.notPlaced'), marker.device_name].filter(Boolean).join(' · ')}
        trailing={<Icon name="forward" size={18} color="muted" />}
        onPress={() => navigation.navigate('MarkerEditor', { markerId: marker.id })}
      />
    </Card>
  );
}
