import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FLOATING_SHADOW } from '@/constants/colors';
import { useLiveSample } from '@/hooks/realtime/use-live-sample';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import type { Schemas } from '@/lib/api/types';
import type { Cluster } from '@/lib/map/clustering';
import { formatValue } from '@/lib/tag-values';

import type { MapEntry } from './map-layers';
import { NumberPin } from './pins';

/** Shows a number only while it is live and good. */
export function DevicePin({ tag }: { tag: Schemas['MapTag'] }): ReactNode {
  const sample = useLiveSample(tag.id);
  const isOffline = useIsOffline();
  const value = !isOffline && sample?.quality === 'good' ? sample.value : null;

  return (
    <View
      className="h-8 max-w-[120px] justify-center rounded-full border border-border bg-card px-2.5"
      style={FLOATING_SHADOW}
    >
      {value === null ? (
        <Icon name={sample && !isOffline ? 'badSignal' : 'device'} size={18} color="muted" />
      ) : (
        <Text variant="label" isNumeric numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {formatValue(value, tag)}
        </Text>
      )}
    </View>
  );
}

export function PersonPin({ name, age }: { name: string; age: string }): ReactNode {
  return (
    <View className="items-center">
      <View className="rounded-full border-2 border-card" style={FLOATING_SHADOW}>
        <Avatar name={name} size={32} />
      </View>
      <View className="-mt-1.5 rounded-full bg-card px-1.5">
        <Text variant="micro" color="muted" maxFontSizeMultiplier={1.3}>
          {age}
        </Text>
      </View>
    </View>
  );
}

type ClusterPinProps = { cluster: Cluster<MapEntry>; isSelected: boolean; onPress: () => void };

/** A cluster with an alarm shows its worst one; a stack shows its most important entry. */
export function ClusterPin({ cluster: { items, isStack }, isSelected, onPress }: ClusterPinProps): ReactNode {
  const { t } = useTranslation();
  const [topEntry] = items;
  const showsTopEntry = isStack || topEntry.priority !== undefined;
  const labels = [
    showsTopEntry && topEntry.title,
    items.length > 1 && t('map.cluster', { count: items.length }),
  ];

  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(t('common.listSeparator'))}
      onPress={onPress}
      className={`min-h-12 min-w-12 items-center justify-center rounded-full border-2 px-1 ${isSelected ? 'border-foreground bg-primary/60' : 'border-transparent bg-transparent'}`}
    >
      <View>
        {showsTopEntry ? topEntry.pin : <NumberPin value={items.length} />}
        {showsTopEntry && items.length > 1 && (
          <View className="absolute -right-2.5 -top-2.5">
            <NumberPin value={items.length} size={22} />
          </View>
        )}
      </View>
    </Touchable>
  );
}
