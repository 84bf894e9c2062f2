import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { ADMIN_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useCurrentSite } from '@/hooks/sites/use-current-site';
import { useSites } from '@/hooks/sites/use-sites';
import type { Schemas } from '@/lib/api/types';

import { NewSiteButtons } from './new-site-buttons';

type RequireSiteProps = {
  title: string;
  preferredId?: string | null;
  /** Returns the whole screen. */
  children: (site: Schemas['Site']) => ReactNode;
};

/** Renders `children` with the current site, or a screen that says why there is none. */
export function RequireSite({ title, preferredId, children }: RequireSiteProps): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useHasRole(ADMIN_ROLES);
  const query = useSites();
  const site = useCurrentSite(preferredId);

  if (site) return children(site);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-12" />
      <SkeletonBlock className="h-96" />
    </Skeleton>
  );
  return (
    <Screen title={title}>
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <ScrollContent>
            <EmptyState
              icon="map"
              title={t('map.emptyTitle')}
              body={t(isAdmin ? 'map.emptyAdminBody' : 'map.emptyBody')}
              action={isAdmin && <NewSiteButtons />}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
