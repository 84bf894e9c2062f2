import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countGaps, StaffingGapCards } from '@/components/team/staffing-gaps';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useStaffingGaps } from '@/hooks/team/use-users';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';

export function StaffingGapsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useStaffingGaps();
  useRefetchOnFocus(query.refetch);

  return (
    <Screen title={t('team.gaps.title')}>
      <QueryState query={query}>
        {(gaps) => (
          <ScrollContent>
            {countGaps(gaps) > 0 ? (
              <StaffingGapCards gaps={gaps} tone="warning" />
            ) : (
              <EmptyState
                icon="checkCircle"
                title={t('team.gaps.emptyTitle')}
                body={t('team.gaps.emptyBody')}
              />
            )}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
