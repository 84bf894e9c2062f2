import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { MANAGEMENT_ROLES } from '@/constants/roles';
import { useHasRole } from '@/hooks/session/use-current-user';
import { useDetailLink } from '@/hooks/use-detail-pane';
import { useProcedures } from '@/hooks/work/use-procedures';
import type { Schemas } from '@/lib/api/types';

export function ProcedureList({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasRole(MANAGEMENT_ROLES);
  const query = useProcedures({ q: searchText });

  return (
    <ItemList
      query={query}
      renderItem={(procedure) => <ProcedureCard procedure={procedure} />}
      emptyState={
        searchText ? (
          <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('common.noMatchesBody')} />
        ) : (
          <EmptyState
            icon="list"
            title={t('procedures.emptyTitle')}
            body={t('procedures.emptyBody')}
            action={
              canEdit && (
                <Button
                  icon="add"
                  label={t('procedures.newProcedure')}
                  onPress={() => navigation.navigate('ProcedureEditor', {})}
                />
              )
            }
          />
        )
      }
    />
  );
}

function ProcedureCard({ procedure }: { procedure: Schemas['ProcedureSummary'] }) {
  const { t } = useTranslation();
  const { id, title, step_count, version, is_training } = procedure;
  const { openDetail, cardClassName } = useDetailLink({ name: 'Procedure', params: { procedureId: id } });

  return (
    <Card className={cardClassName}>
      <CardHeader
        leading={<IconTile icon={is_training ? 'training' : 'list'} />}
        title={title}
        subtitle={`${t('procedures.stepCount', { count: step_count })} · ${t('procedures.version', { version })}`}
        trailing={
          is_training ? (
            <StatusPill label={t('procedures.training')} tone="info" />
          ) : (
            <Icon name="forward" size={18} color="muted" />
          )
        }
        onPress={openDetail}
      />
    </Card>
  );
}
