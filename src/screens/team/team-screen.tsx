import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { IconTile, StatusPill } from '@/components/ui/status-pill';
import { useGroups } from '@/hooks/team/use-groups';
import { useUsers } from '@/hooks/team/use-users';

const LIST_NAMES = ['people', 'groups'] as const;

export function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('people');

  return (
    <Screen
      title={t('team.title')}
      toolbar={
        <SegmentedControl
          options={LIST_NAMES.map((value) => ({ value, label: t(`team.${value}`) }))}
          value={listName}
          onChange={setListName}
        />
      }
      footer={
        listName === 'people' ? (
          <Button
            className="flex-1"
            icon="invite"
            label={t('team.invite')}
            onPress={() => navigation.navigate('Invite')}
          />
        ) : (
          <Button
            className="flex-1"
            icon="add"
            label={t('team.newGroup')}
            onPress={() => navigation.navigate('GroupEditor', {})}
          />
        )
      }
    >
      {listName === 'people' ? <PeopleList /> : <GroupList />}
    </Screen>
  );
}

function PeopleList() {
  const { t } = useTranslation();
  return (
    <ItemList
      query={useUsers()}
      emptyState={null}
      renderItem={(user) => (
        <Card>
          <CardHeader
            leading={<Avatar name={user.display_name} />}
            title={user.display_name}
            subtitle={user.email}
            trailing={<StatusPill label={t(`common.roles.${user.role}`)} />}
          />
        </Card>
      )}
    />
  );
}

function GroupList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ItemList
      query={useGroups()}
      emptyState={<EmptyState icon="group" title={t('team.noGroupsTitle')} body={t('team.noGroupsBody')} />}
      renderItem={(group) => (
        <Card>
          <CardHeader
            leading={<IconTile icon="group" />}
            title={group.name}
            subtitle={t('team.memberCount', { count: group.member_ids.length })}
            trailing={<Icon name="forward" size={18} color="muted" />}
            onPress={() => navigation.navigate('GroupEditor', { groupId: group.id })}
          />
        </Card>
      )}
    />
  );
}
