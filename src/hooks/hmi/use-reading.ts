import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useDateFormat } from '@/hooks/use-date-format';
import { computeReading, type Reading } from '@/lib/hmi/reading';
import type { ValueWidget } from '@/lib/hmi/widgets';
import { useConnectionStore } from '@/stores/connection-store';
import { useLiveValueStore, watchTag } from '@/stores/live-value-store';

/** Subscribes to the widget's tag while its screen is in front. Only that tag renders the caller again. */
export function useReading(widget: Pick<ValueWidget, 'config' | 'tag' | 'alarm_priority'>): Reading {
  'use no memo'; // The reading's texts depend on the language, which is not an argument.
  const { formatTimestamp } = useDateFormat();
  const tagId = widget.tag?.id;
  const isOffline = useIsOffline();
  const lastSeenAt = useConnectionStore((state) => state.lastSeenAt);
  const sample = useLiveValueStore((state) => (tagId ? state.samples[tagId] : undefined));
  // Offline, a subscription costs nothing, and ending it would discard the last value.
  const isWatching = useIsFocused() || isOffline;

  useEffect(() => (tagId && isWatching ? watchTag(tagId) : undefined), [tagId, isWatching]);

  const lastSeenText = lastSeenAt === null ? null : formatTimestamp(lastSeenAt);
  return computeReading(widget, { sample, isOffline, lastSeenText });
}
