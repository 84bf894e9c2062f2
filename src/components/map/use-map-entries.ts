import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSiteMap } from '@/hooks/map/use-site-map';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Schemas } from '@/lib/api/types';
import { usePositionStore } from '@/stores/position-store';

import { MAP_LAYERS, type LayerName, type MapEntry } from './map-layers';

type MapEntries = { entries: MapEntry[]; query: UseQueryResult<Schemas['SiteMap']> };

export function useMapEntries(siteId: string, hiddenLayers: LayerName[]): MapEntries {
  const { t } = useTranslation();
  const { formatDuration } = useDateFormat();
  const currentTime = useCurrentTime();
  const user = useCurrentUser();
  const hasOwnPosition = usePositionStore((state) => state.position !== null);
  const query = useSiteMap(siteId);
  const { data: map } = query;

  const formatAge = (instant: string) => formatDuration(currentTime - Date.parse(instant));
  const entries = MAP_LAYERS.filter(({ name }) => !hiddenLayers.includes(name))
    .flatMap((layer) => (map ? layer.listEntries(map, { t, currentTime, formatAge }) : []))
    // The phone's own position is newer than the server's copy, and has its own pin.
    .filter(({ id }) => !(hasOwnPosition && id === user.id));
  return { entries, query };
}
