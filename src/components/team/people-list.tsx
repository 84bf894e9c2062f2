import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { SearchField } from '@/components/ui/search-field';
import { StatusPill } from '@/components/ui/status-pill';
import { useUsers } from '@/hooks/team/use-users';
import { containsText } from '@/lib/text-search';

import { StaffingGapNotice } from './staffing-gaps';
import { UserAvatar } from './user-avatar';

export function PeopleList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const { data: users, error, refetch } = useUsers();
  const matches = users
    ?.filter((user) => containsText(`${user.display_name} ${user.email}`, searchText))
    .sort((first, second) => Number(second.active) - Number(first.active));

  return (
    <>
      <View className="gap-3 px-5 pb-2 pt-1">
        <SearchField label={t('team.searchPeople')} value={searchText} onChange={setSearchText} />
        <StaffingGapNotice />
      </View>
      <ItemList
        query={{ data: matches, error, refetch }}
        emptyState={
          <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('common.noMatchesBody')} />
        }
        renderItem={(user) => (
          <Card>
            <CardHeader
              leading={<UserAvatar user={user} />}
              title={user.display_name}
              subtitle={t(`common.roles.${user.role}`)}
              trailing={
                user.active ? (
                  <Icon name="forward" size={18} color="muted" />
                ) : (
                  <StatusPill tone="warning" label={t('team.deactivated')} />
                )
              }
              onPress={() => navigation.navigate('Person', { userId: user.id })}
            />
          </Card>
        )}
      />
    </>
  );
}
