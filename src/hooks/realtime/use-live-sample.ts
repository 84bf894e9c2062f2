import { useEffect } from 'react';

import type { TagUpdate } from '@/lib/realtime/events';
import { useLiveValueStore, watchTag } from '@/stores/live-value-store';

/** Subscribes to a tag while mounted. Only a change of this tag renders the caller again. */
export function useLiveSample(tagId: string): TagUpdate | undefined {
  useEffect(() => watchTag(tagId), [tagId]);
  return useLiveValueStore((state) => state.samples[tagId]);
}
