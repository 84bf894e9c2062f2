import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationAvatar } from '@/components/messages/conversation-avatar';
import { ConversationGate } from '@/components/messages/conversation-gate';
import { UserAvatar } from '@/components/team/user-avatar';
import { Card, CardHeader } from '@/components/ui/card';
import { ItemList } from '@/components/ui/item-list';
import { Menu, MenuItem } from '@/components/ui/menu';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SwitchField } from '@/components/ui/switch-field';
import { Text } from '@/components/ui/text';
import { EMPLOYEE_ROLES } from '@/constants/roles';
import { useGetConversationTitle } from '@/hooks/messages/use-conversation-title';
import {
  useConversationMembers,
  useLeaveConversation,
  useMuteConversation,
} from '@/hooks/messages/use-conversations';
import { useHasRole } from '@/hooks/session/use-current-user';
import type { Conversation } from '@/lib/messages/types';
import { confirmAction } from '@/stores/confirmation-store';

export function ConversationDetailsScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactNode {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const membersQuery = useConversationMembers(conversationId);

  return (
    <ConversationGate conversationId={conversationId}>
      {(conversation) => (
        <Screen title={t('messages.details.title')}>
          <ItemList
            query={membersQuery}
            header={<ConversationSettings conversation={conversation} />}
            emptyState={null}
            renderItem={(member) => (
              <Card className="!py-2">
                <CardHeader
                  leading={<UserAvatar user={member} size={40} />}
                  title={member.display_name}
                  subtitle={t(`common.roles.${member.role}`)}
                />
              </Card>
            )}
          />
        </Screen>
      )}
    </ConversationGate>
  );
}

function ConversationSettings({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useGetConversationTitle()(conversation);
  const isEmployee = useHasRole(EMPLOYEE_ROLES);
  const mute = useMuteConversation(conversation.id);
  const leave = useLeaveConversation(conversation.id);
  const isCustom = conversation.kind === 'custom';

  const confirmLeaving = async () => {
    const isConfirmed = await confirmAction({
      title: t('messages.details.leaveTitle'),
      body: t('messages.details.leaveBody'),
      confirmLabel: t('messages.details.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leave.mutate(undefined, {
      onSuccess: () => navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true }),
    });
  };

  return (
    <View className="gap-3">
      <View className="items-center gap-3 pb-2">
        <ConversationAvatar conversation={conversation} size={80} />
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
      </View>
      <Menu>
        <SwitchField
          label={t('messages.details.mute')}
          hint={t('messages.details.muteHint')}
          value={mute.isPending ? mute.variables : conversation.is_muted}
          onChange={(isMuted) => mute.mutate(isMuted)}
        />
        {isCustom && isEmployee && (
          <MenuItem
            icon="edit"
            label={t('messages.details.edit')}
            onPress={() => navigation.navigate('ConversationEditor', { conversationId: conversation.id })}
          />
        )}
        {isCustom && (
          <MenuItem
            isDestructive
            icon="signOut"
            label={t('messages.details.leave')}
            onPress={confirmLeaving}
          />
        )}
      </Menu>
      <Notice icon="lock" text={t('messages.details.encryption')} />
      <Section title={t('team.members')}>
        {conversation.kind === 'group' && (
          <Text variant="caption" color="muted">
            {t('messages.details.followsGroup')}
          </Text>
        )}
      </Section>
    </View>
  );
}
