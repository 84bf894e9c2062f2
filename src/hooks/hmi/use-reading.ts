import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOffline } from '@/hooks/realtime/use-socket';
import { useDateFormat } from '@/hooks/use-date-format';
import { computeReading, type Reading, type ReadingInput } from '@/lib/hmi/reading';
import type { ValueWidget } from '@/lib/hmi/widgets';
import { useConnectionStore } from '@/stores/connection-store';
import { useLiveValueStore, watchTag } from '@/stores/live-value-store';

/** Subscribes to `tagIds` while the screen is in front. Only those tags render the caller again. */
export function useReadingInputs(tagIds: string[]): (tagId: string | undefined) => ReadingInput {
  const { formatTimestamp } = useDateFormat();
  const isOffline = useIsOffline();
  const lastSeenAt = useConnectionStore((state) => state.lastSeenAt);
  const samples = useLiveValueStore(useShallow((state) => tagIds.map((tagId) => state.samples[tagId])));
  // Offline, a subscription costs nothing, and ending it would discard the last value.
  const isWatching = useIsFocused() || isOffline;
  const watchedIdList = isWatching ? [...new Set(tagIds)].sort().join() : '';

  useEffect(() => {
    const stopFunctions = watchedIdList.split(',').filter(Boolean).map(watchTag);
    // Deferred until the next effect has run, so that a tag in both lists keeps its value.
    return () => void Promise.resolve().then(() => stopFunctions.forEach((stopWatching) => stopWatching()));
  }, [watchedIdList]);

  const lastSeenText = lastSeenAt === null ? null : formatTimestamp(lastSeenAt);
  return (tagId) => ({ sample: tagId ? samples[tagIds.indexOf(tagId)] : undefined, isOffline, lastSeenText });
}

export function useReading(widget: Pick<ValueWidget, 'config' | 'tag' | 'alarm_priority'>): Reading {
  const getReadingInput = useReadingInputs(widget.tag ? [widget.tag.id] : []);
  return computeReading(widget, getReadingInput(widget.tag?.id));
}
