import type { Schemas } from '@/lib/api/types';
import { usePreferencesStore } from '@/stores/preferences-store';

import { useSites } from './use-sites';

/** Returns the site of `preferredId`, or else the one last chosen, or else the first. */
export function useCurrentSite(preferredId?: string | null): Schemas['Site'] | undefined {
  const { data: sites = [] } = useSites();
  const lastChosenId = usePreferencesStore((state) => state.siteId);
  const findSite = (id?: string | null) => sites.find((site) => site.id === id);
  return findSite(preferredId) ?? findSite(lastChosenId) ?? sites[0];
}
