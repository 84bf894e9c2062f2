import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useLiveSample } from '@/hooks/realtime/use-live-sample';
import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useDateFormat } from '@/hooks/use-date-format';
import { formatBareValue, type TagFormat } from '@/lib/tag-values';
import { useConnectionStore } from '@/stores/connection-store';

type LiveValueProps = { tag: TagFormat & { id: string }; isLarge?: boolean };

/** A tag's current value. One that is not live is grey and says why; a bad one has no number. */
export function LiveValue({ tag, isLarge = false }: LiveValueProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormat();
  const sample = useLiveSample(tag.id);
  const isOffline = useIsOffline();
  const lastSeenAt = useConnectionStore((state) => state.lastSeenAt);
  const value = sample?.value ?? null;

  const getCaveat = () => {
    if (isOffline)
      return sample && lastSeenAt
        ? t('tags.offlineSince', { time: formatTimestamp(lastSeenAt) })
        : t('common.offline');
    if (sample?.is_stale) return t('tags.staleSince', { time: formatTimestamp(sample.ts) });
    return sample && sample.quality !== 'good' ? t(`tags.qualities.${sample.quality}`) : null;
  };
  const caveat = getCaveat();
  const color = caveat || value === null ? 'muted' : 'foreground';

  return (
    <View className={`shrink ${isLarge ? 'items-start' : 'max-w-[45%] items-end'}`}>
      <Text variant={isLarge ? 'display' : 'heading'} color={color} isNumeric>
        {value === null ? '—' : formatBareValue(value, tag)}
        {value !== null && tag.unit ? (
          <Text variant="heading" color={isLarge ? 'muted' : color} isNumeric>
            {` ${tag.unit}`}
          </Text>
        ) : null}
      </Text>
      {caveat && (
        <Text variant="caption" color="muted">
          {caveat}
        </Text>
      )}
    </View>
  );
}
