import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { useProfilePhoto } from '@/hooks/team/use-profile';

type UserAvatarProps = { user: { id: string; display_name: string }; size?: number };

/** The user's photo, over initials that show while it loads or if there is none. */
export function UserAvatar({ user, size = 44 }: UserAvatarProps): ReactNode {
  const photo = useProfilePhoto(user.id);
  return (
    <View aria-hidden className="overflow-hidden rounded-full">
      <Avatar name={user.display_name} size={size} />
      {photo && (
        <Image source={{ uri: photo.url, cacheKey: photo.media_id }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
