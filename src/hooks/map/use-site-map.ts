import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useSocketEvent } from '@/hooks/realtime/use-socket';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

type SiteMap = Schemas['SiteMap'];

/** The layers of a site. People move without a refetch. */
export function useSiteMap(siteId: string): UseQueryResult<SiteMap> {
  const queryClient = useQueryClient();
  const queryKey = ['map', siteId];

  const replacePosition = (userId: string, position: Schemas['MapUser'] | null) =>
    queryClient.setQueryData<SiteMap>(queryKey, (map) => {
      if (!map) return map;
      const others = map.user_positions.filter(({ id }) => id !== userId);
      return { ...map, user_positions: position ? [position, ...others] : others };
    });
  useSocketEvent('position:update', ({ user_id: id, site_id: positionSiteId, ...position }) =>
    replacePosition(id, positionSiteId === siteId ? { id, ...position } : null),
  );
  useSocketEvent('position:remove', ({ user_id: id }) => replacePosition(id, null));

  return useQuery({
    queryKey,
    queryFn: () => callApi((api) => api.GET('/sites/{id}/map', { params: { path: { id: siteId } } })),
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}
