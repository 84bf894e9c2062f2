import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getDistance } from '@/lib/map/geometry';
import { useOwnPosition } from '@/stores/position-store';

import type { MapEntry } from './map-layers';

const MAX_LISTED_ENTRY_COUNT = 30;

type EntrySheetProps = {
  siteId: string;
  entry: MapEntry;
  /** The other entries at the same spot. */
  neighbours: MapEntry[];
  onSelect: (entry: MapEntry) => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
};

export function EntrySheet({
  siteId,
  entry,
  neighbours,
  onSelect,
  onClose,
  onHeightChange,
}: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const position = useOwnPosition();
  const distance = position?.siteId === siteId ? Math.round(getDistance(position, entry)) : 0;
  const subtitle = [entry.subtitle, distance > 0 && t('map.away', { value: distance })]
    .filter(Boolean)
    .join(' · ');

  return (
    <Sheet
      isOpen
      isModal={false}
      title={entry.title}
      subtitle={subtitle}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <Fragment key={entry.id}>
        {entry.renderDetails({ siteId, x: entry.x, y: entry.y, label: entry.title }, onClose)}
      </Fragment>
      {neighbours.length > 0 && (
        <View className="gap-1">
          <Text variant="label" color="muted">
            {t('map.alsoHere')}
          </Text>
          {neighbours.slice(0, MAX_LISTED_ENTRY_COUNT).map((neighbour) => (
            <CardHeader
              key={neighbour.id}
              leading={neighbour.icon ?? neighbour.pin}
              title={neighbour.title}
              subtitle={neighbour.subtitle}
              trailing={<Icon name="forward" size={18} color="muted" />}
              onPress={() => onSelect(neighbour)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
