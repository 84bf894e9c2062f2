import { useEffect, useState } from 'react';

import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/services/registry';

type Annunciation = { isSounding: boolean; silenceEvents: () => void };

/** Sounds while one of the unacknowledged `events` is active and has not been silenced on this phone. */
export function useAnnunciation(events: readonly Schemas['AlarmEvent'][]): Annunciation {
  const [silencedIds, setSilencedIds] = useState<string[]>([]);
  const isSounding = events.some((event) => !event.cleared_at && !silencedIds.includes(event.id));

  useEffect(() => (isSounding ? getServices().annunciator.start() : undefined), [isSounding]);

  return { isSounding, silenceEvents: () => setSilencedIds(events.map((event) => event.id)) };
}
