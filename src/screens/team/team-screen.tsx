import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupList } from '@/components/team/group-list';
import { InviteList } from '@/components/team/invite-list';
import { PeopleList } from '@/components/team/people-list';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';

const LIST_NAMES = ['people', 'invites', 'groups'] as const;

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
        listName === 'groups' ? (
          <Button
            className="flex-1"
            icon="add"
            label={t('team.newGroup')}
            onPress={() => navigation.navigate('GroupEditor', {})}
          />
        ) : (
          <Button
            className="flex-1"
            icon="invite"
            label={t('team.invite')}
            onPress={() => navigation.navigate('Invite')}
          />
        )
      }
    >
      {listName === 'people' && <PeopleList />}
      {listName === 'invites' && <InviteList />}
      {listName === 'groups' && <GroupList />}
    </Screen>
  );
}
