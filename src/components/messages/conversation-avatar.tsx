import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '@/components/team/user-avatar';
import { Icon } from '@/components/ui/icon';
import { getDirectPartner } from '@/hooks/messages/use-conversation-title';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import type { Conversation } from '@/lib/messages/types';

export function ConversationAvatar({
  conversation,
  size,
}: {
  conversation: Conversation;
  size: number;
}): ReactNode {
  const partner = getDirectPartner(conversation, useCurrentUser().id);
  if (partner) return <UserAvatar user={partner} size={size} />;
  return <AudienceAvatar isOrganization={conversation.kind === 'organization'} size={size} />;
}

export function AudienceAvatar({
  isOrganization,
  size,
}: {
  isOrganization: boolean;
  size: number;
}): ReactNode {
  return (
    <View className="items-center justify-center rounded-full bg-fill" style={{ width: size, height: size }}>
      <Icon name={isOrganization ? 'organization' : 'group'} size={size / 2} />
    </View>
  );
}
