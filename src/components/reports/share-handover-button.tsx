import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { MenuItem } from '@/components/ui/menu';
import { QueryFallback } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDraftGroupMessage } from '@/hooks/reports/use-handover';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useGroups } from '@/hooks/team/use-groups';

/** Opens a group's thread with `text` in the composer, so that the user can add to it before sending. */
export function ShareHandoverButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const [isOpen, setIsOpen] = useState(false);
  const groupsQuery = useGroups();
  const draftMessage = useDraftGroupMessage();
  const ownGroups = groupsQuery.data?.filter((group) => group.member_ids.includes(userId));

  const shareWithGroup = (groupId: string) => {
    setIsOpen(false);
    draftMessage.mutate(
      { groupId, text },
      { onSuccess: (conversationId) => navigation.navigate('Conversation', { conversationId }) },
    );
  };

  return (
    <>
      <Button
        className="flex-1"
        icon="message"
        label={t('handover.share')}
        isLoading={draftMessage.isPending}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('handover.share')}>
        {!ownGroups && <QueryFallback query={groupsQuery} skeleton={<CardsSkeleton count={1} />} />}
        {ownGroups?.length === 0 && <Text color="muted">{t('handover.noGroups')}</Text>}
        <View>
          {ownGroups?.map((group) => (
            <MenuItem
              key={group.id}
              icon="group"
              label={group.name}
              onPress={() => shareWithGroup(group.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
