import { useEffect } from 'react';

import type { Schemas } from '@/lib/api/types';
import { useLiveValueStore, watchTag } from '@/stores/live-value-store';

/** Subscribes to a tag while mounted. Only a change of this tag renders the caller again. */
export function useLiveSample(tagId: string): Schemas['Sample'] | undefined {
  useEffect(() => watchTag(tagId), [tagId]);
  return useLiveValueStore((state) => state.samples[tagId]);
}
