import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

import { UserAvatar } from './user-avatar';

type PersonHeaderProps = PropsWithChildren<{ user: { id: string; display_name: string; email: string } }>;

export function PersonHeader({ user, children }: PersonHeaderProps): ReactNode {
  return (
    <View className="items-center gap-3 pb-2">
      <UserAvatar user={user} size={96} />
      <View>
        <Text role="heading" variant="title" isCentered>
          {user.display_name}
        </Text>
        <Text color="muted" isCentered selectable>
          {user.email}
        </Text>
      </View>
      {children}
    </View>
  );
}
