import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { isLocalMedia, type LocalMedia, type Media, type MediaKind } from '@/lib/files/local-media';
import { resolveServerUrl } from '@/lib/files/transfers';

export const MEDIA_ICONS: Record<MediaKind, IconName> = {
  image: 'image',
  video: 'play',
  pdf: 'pdf',
  model: 'model',
};

type MediaThumbnailProps = { media: Media | LocalMedia; /** Sets the size. */ className: string };

/** Decorative: an image's thumbnail, or the icon of its kind. Put it in a labelled `Touchable`. */
export function MediaThumbnail({ media, className }: MediaThumbnailProps): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-xl bg-fill ${className}`}
    >
      <Icon name={MEDIA_ICONS[media.kind]} size={26} color="muted" />
      {media.kind === 'image' && <ThumbnailImage media={media} />}
    </View>
  );
}

function ThumbnailImage({ media }: Pick<MediaThumbnailProps, 'media'>) {
  const { uri, isRemote } = useMediaUri(media);
  const thumbnailUrl = isRemote && !isLocalMedia(media) && media.thumbnail_url;
  const source = thumbnailUrl
    ? { uri: resolveServerUrl(thumbnailUrl), cacheKey: `${media.id}.thumbnail` }
    : { uri };
  return uri ? (
    <Image source={source} accessibilityLabel="" transition={120} style={StyleSheet.absoluteFill} />
  ) : null;
}
