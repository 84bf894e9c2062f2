import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useMarkers } from '@/hooks/sites/use-markers';
import { useSite, useSites } from '@/hooks/sites/use-sites';
import type { Schemas } from '@/lib/api/types';
import { storeMarkerImage } from '@/lib/ar/marker-images';
import { toMarkerTarget } from '@/lib/ar/markers';
import { buildNavigationMesh, type NavigationMesh } from '@/lib/routing/navigation-mesh';
import { loadGrid } from '@/lib/routing/stored-grid';

type MeshQuery = { data: NavigationMesh | undefined; error: Error | null; refetch: () => unknown };

const meshesByGrid = new WeakMap<Schemas['WalkableGrid'], NavigationMesh>();

function getMesh(grid: Schemas['WalkableGrid']): NavigationMesh {
  const mesh = meshesByGrid.get(grid) ?? buildNavigationMesh(grid);
  meshesByGrid.set(grid, mesh);
  return mesh;
}

export function useNavigationMesh(siteId: string): MeshQuery {
  const siteQuery = useSite(siteId);
  const site = siteQuery.data;
  const { data, error, refetch } = useQuery({
    queryKey: ['grids', siteId, site?.revision],
    queryFn: site ? () => loadGrid(site) : skipToken,
    placeholderData: (grid, query) => (query?.queryKey[1] === siteId ? keepPreviousData(grid) : undefined),
  });
  if (!site) return { ...siteQuery, data: undefined };
  return { data: data && getMesh(data), error, refetch };
}

/** Stores each site's grid and marker images on the phone, so that navigation works offline. */
export function useOfflineNavigation(): void {
  const sites = useSites().data?.filter((site) => site.bounds) ?? [];
  const markers = useMarkers().data?.filter((marker) => marker.site_id) ?? [];

  useQuery({
    // A marker's image URL expires, so a new one is a new attempt.
    queryKey: [
      'offline-navigation',
      sites.map(({ id, revision }) => [id, revision]),
      markers.map(toMarkerTarget),
    ],
    queryFn: async () => {
      for (const site of sites) await loadGrid(site);
      for (const marker of markers) await storeMarkerImage(toMarkerTarget(marker));
      return null;
    },
  });
}
