import { parsePolygon, type FloorShape } from '@/lib/map/geometry';

import { useZones } from './use-zones';

export function useZoneShapes(siteId: string): FloorShape[] {
  const { data: zones = [] } = useZones(siteId);
  return zones.map(({ id, kind, points }) => ({ id, kind, points: parsePolygon(points) }));
}
