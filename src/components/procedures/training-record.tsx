import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { QueryFallback } from '@/components/ui/query-state';
import { Section } from '@/components/ui/section';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useDateFormat } from '@/hooks/use-date-format';
import { useWorkOrders } from '@/hooks/work/use-work-orders';
import type { Schemas } from '@/lib/api/types';

/** Who completed which version of a training procedure. */
export function TrainingRecord({ procedure }: { procedure: Schemas['Procedure'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormat();
  const query = useWorkOrders({ procedure_id: procedure.id, state: 'completed' });

  return (
    <Section title={t('procedures.completedBy')}>
      {!query.data && <QueryFallback query={query} skeleton={<CardsSkeleton count={1} />} />}
      {query.data?.length === 0 && <Text color="muted">{t('procedures.noCompletions')}</Text>}
      {query.data?.map(({ id, assignees, completed_at, procedure_version: version }) => {
        const names = assignees.map((user) => user.display_name).join(t('common.listSeparator'));
        return (
          <Card key={id}>
            <CardHeader
              leading={<Avatar name={names} />}
              title={names}
              subtitle={completed_at && formatTimestamp(completed_at)}
              trailing={
                <StatusPill
                  label={t('procedures.version', { version })}
                  tone={version === procedure.version ? 'success' : 'neutral'}
                />
              }
              onPress={() => navigation.navigate('WorkOrder', { workOrderId: id })}
            />
          </Card>
        );
      })}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          isLoading={query.isFetching}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
