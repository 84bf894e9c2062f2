import type { FloorShape } from '@/components/map/floor-layers';
import { parsePolygon } from '@/lib/map/geometry';

import { useZones } from './use-zones';

export function useZoneShapes(siteId: string): FloorShape[] {
  const { data: zones = [] } = useZones(siteId);
  return zones.map(({ id, kind, points }) => ({ id, kind, points: parsePolygon(points) }));
}
