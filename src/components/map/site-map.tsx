import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SiteArButton } from '@/components/hmi/site-ar-button';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Touchable } from '@/components/ui/touchable';
import { MAX_CONTENT_WIDTH, TAB_BAR_CLEARANCE } from '@/constants/layout';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useZoneShapes } from '@/hooks/sites/use-zone-shapes';
import { useIsTabScreen } from '@/hooks/use-content-padding';
import type { Schemas } from '@/lib/api/types';
import { clusterItems, isSameSpot } from '@/lib/map/clustering';
import { useOwnPosition } from '@/stores/position-store';

import { ClusterPin } from './entry-pins';
import { EntrySheet } from './entry-sheet';
import { FloorView, type FloorFocus, type FloorPin } from './floor-view';
import { MAP_LAYERS, type LayerName, type MapEntry } from './map-layers';
import { OwnPositionSheet } from './own-position-sheet';
import { OwnPositionPin } from './pins';
import { useMapEntries } from './use-map-entries';

const OWN_POSITION_ID = 'own-position';
const CLUSTER_ZOOM_FACTOR = 2.5;
// The bar and the row of chips, with their padding.
const HEADER_HEIGHT = 124;

type SiteMapProps = {
  site: Schemas['Site'];
  /** The row at the top. */
  bar: ReactNode;
  /** Comes before the layers' chips. */
  leadingChip?: ReactNode;
  /** Selected at first, and shown whether or not a layer holds it. */
  initialEntry?: MapEntry;
};

/** A whole screen: the floor with its live layers, and the sheet of the selected pin. */
export function SiteMap({ site, bar, leadingChip, initialEntry }: SiteMapProps): ReactNode {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTabScreen = useIsTabScreen();
  const { role } = useCurrentUser();
  const anyPosition = useOwnPosition();
  const position = anyPosition?.siteId === site.id ? anyPosition : null;
  const [hiddenLayers, setHiddenLayers] = useState<LayerName[]>([]);
  const [selectedId, setSelectedId] = useState(initialEntry?.id ?? null);
  const [focus, setFocus] = useState<FloorFocus | null>(null);
  const shapes = useZoneShapes(site.id);
  const { entries: layerEntries, query } = useMapEntries(site.id, hiddenLayers);

  const isInitialEntryMissing = initialEntry && !layerEntries.some(({ id }) => id === initialEntry.id);
  const entries = isInitialEntryMissing ? [...layerEntries, initialEntry] : layerEntries;
  const selectedEntry = entries.find(({ id }) => id === selectedId);

  const toggleLayer = (name: LayerName) =>
    setHiddenLayers(
      hiddenLayers.includes(name) ? hiddenLayers.filter((other) => other !== name) : [...hiddenLayers, name],
    );

  const listPins = (scale: number): FloorPin[] => {
    const clusterPins = clusterItems(entries, scale).map((cluster) => {
      const { x, y, items, isStack } = cluster;
      const openCluster = () =>
        isStack ? setSelectedId(items[0].id) : setFocus({ x, y, scale: scale * CLUSTER_ZOOM_FACTOR });
      const isSelected = items.some(({ id }) => id === selectedId);
      return {
        id: items[0].id,
        x,
        y,
        content: <ClusterPin cluster={cluster} isSelected={isSelected} onPress={openCluster} />,
      };
    });
    if (!position) return clusterPins;
    const content = (
      <Touchable aria-label={t('map.position.title')} onPress={() => setSelectedId(OWN_POSITION_ID)}>
        <OwnPositionPin />
      </Touchable>
    );
    return [{ id: OWN_POSITION_ID, x: position.x, y: position.y, content }, ...clusterPins];
  };

  return (
    <View className="flex-1">
      <FloorView
        site={site}
        pins={listPins}
        shapes={shapes}
        focus={focus}
        insets={{
          top: safeArea.top + HEADER_HEIGHT,
          bottom: safeArea.bottom + (isTabScreen ? TAB_BAR_CLEARANCE - 8 : 8),
        }}
        onPress={() => setSelectedId(null)}
        renderControls={() => (
          <>
            <SiteArButton siteId={site.id} />
            {position && (
              <IconButton
                icon="myPosition"
                label={t('map.showMe')}
                onPress={() => setFocus({ x: position.x, y: position.y })}
              />
            )}
          </>
        )}
      />
      <View
        pointerEvents="box-none"
        className="absolute top-0 w-full self-center"
        style={{
          maxWidth: MAX_CONTENT_WIDTH,
          paddingTop: safeArea.top + 12,
          paddingLeft: safeArea.left,
          paddingRight: safeArea.right,
        }}
      >
        <View className="flex-row items-center gap-2 px-5">{bar}</View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-5 py-2"
        >
          {leadingChip}
          {MAP_LAYERS.filter(({ roles }) => roles.includes(role)).map(({ name }) => (
            <Chip
              key={name}
              label={t(`map.layers.${name}`)}
              isSelected={!hiddenLayers.includes(name)}
              onPress={() => toggleLayer(name)}
            />
          ))}
        </ScrollView>
        <View pointerEvents="box-none" className="px-5">
          <LayerStatus query={query} />
        </View>
      </View>
      {isFocused && selectedEntry && (
        <EntrySheet
          siteId={site.id}
          entry={selectedEntry}
          neighbours={entries.filter((entry) => entry !== selectedEntry && isSameSpot(entry, selectedEntry))}
          onSelect={({ id }) => setSelectedId(id)}
          onClose={() => setSelectedId(null)}
          onHeightChange={(bottomInset) => setFocus({ x: selectedEntry.x, y: selectedEntry.y, bottomInset })}
        />
      )}
      {isFocused && position && selectedId === OWN_POSITION_ID && (
        <OwnPositionSheet position={position} onClose={() => setSelectedId(null)} />
      )}
    </View>
  );
}

/** An empty map must not pass for a quiet plant. */
function LayerStatus({ query }: Pick<ReturnType<typeof useMapEntries>, 'query'>) {
  const { t } = useTranslation();
  if (useIsOffline()) return <OfflineBanner />;
  if (query.error) {
    return (
      <Notice tone="error" text={t('map.layersFailed')}>
        <Button isCompact variant="secondary" label={t('common.retry')} onPress={() => query.refetch()} />
      </Notice>
    );
  }
  return query.data?.truncated_layers.length ? <Notice tone="info" text={t('map.truncated')} /> : null;
}
