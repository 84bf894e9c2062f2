import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { IconTile } from '@/components/ui/status-pill';
import { useGroups } from '@/hooks/team/use-groups';
import type { Schemas } from '@/lib/api/types';

export function GroupList(): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useGroups()}
      emptyState={<EmptyState icon="group" title={t('team.noGroupsTitle')} body={t('team.noGroupsBody')} />}
      renderItem={(group) => <GroupCard group={group} />}
    />
  );
}

export function GroupCard({ group }: { group: Schemas['Group'] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <CardHeader
        leading={<IconTile icon="group" />}
        title={group.name}
        subtitle={t('team.memberCount', { count: group.member_ids.length })}
        trailing={<Icon name="forward" size={18} color="muted" />}
        onPress={() => navigation.navigate('GroupEditor', { groupId: group.id })}
      />
    </Card>
  );
}
