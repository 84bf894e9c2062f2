import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudienceAvatar } from '@/components/messages/conversation-avatar';
import { UserAvatar } from '@/components/team/user-avatar';
import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ItemList } from '@/components/ui/item-list';
import { OptionRow } from '@/components/ui/option-row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useOpenConversation } from '@/hooks/messages/use-conversations';
import { useEnterConversation } from '@/hooks/messages/use-enter-conversation';
import { useCurrentUser, useHasRole } from '@/hooks/session/use-current-user';
import { useGroups } from '@/hooks/team/use-groups';
import { useUsers } from '@/hooks/team/use-users';
import { useNewId } from '@/hooks/use-new-id';
import type { Schemas } from '@/lib/api/types';
import type { SharedCard } from '@/lib/messages/types';
import { containsText } from '@/lib/text-search';

type Audience = Schemas['NewConversationRequest'];

export function NewConversationScreen({ route }: StaticScreenProps<SharedCard | undefined>): ReactNode {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const newId = useNewId();
  const [searchText, setSearchText] = useState('');
  const [memberIds, setMemberIds] = useState<string[]>([]);
  const { data: users, error, refetch } = useUsers();
  const openConversation = useOpenConversation();
  const enterConversation = useEnterConversation(route.params);
  const people = users?.filter(
    (user) => user.active && user.id !== currentUserId && containsText(user.display_name, searchText),
  );
  const audiences = useSharedAudiences().filter(({ title }) => containsText(title, searchText));

  const startConversation = (audience: Audience) =>
    openConversation.mutate(audience, { onSuccess: ({ id }) => enterConversation(id) });
  const toggleMember = (id: string) =>
    setMemberIds(memberIds.includes(id) ? memberIds.filter((other) => other !== id) : [...memberIds, id]);

  const audienceCard = (
    <Card className="!py-3">
      {audiences.map(({ audience, title, subtitle }) => (
        <CardHeader
          key={audience.group_id ?? 'organization'}
          leading={<AudienceAvatar isOrganization={!audience.group_id} size={44} />}
          title={title}
          subtitle={subtitle}
          trailing={<Icon name="forward" size={18} color="muted" />}
          onPress={() => startConversation(audience)}
        />
      ))}
    </Card>
  );
  const emptyState = searchText ? (
    <EmptyState icon="search" title={t('common.noMatchesTitle')} body={t('common.noMatchesBody')} />
  ) : (
    <EmptyState icon="person" title={t('messages.noRecipientsTitle')} body={t('messages.noRecipientsBody')} />
  );

  return (
    <Screen
      title={t('messages.newConversation')}
      toolbar={
        <SearchField label={t('messages.searchRecipients')} value={searchText} onChange={setSearchText} />
      }
      footer={
        <Button
          className="flex-1"
          label={
            memberIds.length > 0 ? t('messages.startWith', { count: memberIds.length }) : t('messages.start')
          }
          isDisabled={memberIds.length === 0}
          isLoading={openConversation.isPending}
          onPress={() => startConversation({ id: newId, member_ids: memberIds })}
        />
      }
    >
      <ItemList
        query={{ data: people, error, refetch }}
        header={audiences.length > 0 ? audienceCard : undefined}
        emptyState={searchText && audiences.length > 0 ? null : emptyState}
        renderItem={(user) => (
          <Card className="!py-1">
            <OptionRow
              isMultiple
              leading={<UserAvatar user={user} />}
              label={user.display_name}
              description={t(`common.roles.${user.role}`)}
              isSelected={memberIds.includes(user.id)}
              onPress={() => toggleMember(user.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

/** The whole organization and each group. */
function useSharedAudiences(): { audience: Audience; title: string; subtitle: string }[] {
  const { t } = useTranslation();
  const isEmployee = useHasRole(EMPLOYEE_ROLES);
  const groups = useGroups().data ?? [];
  if (!isEmployee) return [];
  return [
    {
      audience: { is_organization_wide: true },
      title: t('messages.everyone'),
      subtitle: t('messages.everyoneBody'),
    },
    ...groups.map(({ id, name, member_ids }) => ({
      audience: { group_id: id },
      title: name,
      subtitle: t('team.memberCount', { count: member_ids.length }),
    })),
  ];
}
