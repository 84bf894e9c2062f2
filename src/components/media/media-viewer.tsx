import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { ThemeScope } from '@/components/ui/theme-scope';
import { useShareMedia } from '@/hooks/media/use-share';
import { getErrorMessage } from '@/lib/api/errors';
import { MEGABYTE, type LocalMedia, type Media } from '@/lib/files/local-media';

import { MediaContent } from './media-content';
import { ZoomView } from './zoom-view';

type MediaViewerProps = {
  items: readonly (Media | LocalMedia)[];
  /** The item to open first; null keeps the viewer closed. */
  openId: string | null;
  onClose: () => void;
};

/** Shows images, videos and PDFs full screen. */
export function MediaViewer({ items, openId, onClose }: MediaViewerProps): ReactNode {
  if (openId === null) return null;
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope scheme="dark" style={{ flex: 1 }}>
          <StatusBar style="light" />
          <ViewerPages items={items} openId={openId} onClose={onClose} />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

function ViewerPages({ items, openId, onClose }: MediaViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [currentId, setCurrentId] = useState(openId);
  // A toast would appear behind the modal.
  const shareMedia = useShareMedia({ isErrorInline: true });
  const index = Math.max(
    items.findIndex(({ id }) => id === currentId),
    0,
  );
  const [previous, media, next] = [items[index - 1], items[index], items[index + 1]];
  const formatSize = (sizeBytes: number) =>
    sizeBytes < MEGABYTE
      ? t('media.kilobytes', { size: Math.ceil(sizeBytes / 1024) })
      : t('media.megabytes', { size: (sizeBytes / MEGABYTE).toFixed(1) });

  return (
    <View
      className="flex-1 gap-3 bg-background"
      style={{
        paddingTop: insets.top + 12,
        paddingBottom: insets.bottom + 12,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="flex-row items-center gap-2 px-5">
        <IconButton icon="close" variant="fill" label={t('common.close')} onPress={onClose} />
        {media && (
          <>
            <View className="flex-1">
              <Text role="heading" variant="heading" isCentered numberOfLines={1}>
                {media.name}
              </Text>
              <Text variant="caption" color="muted" isCentered>
                {shareMedia.isPending ? t('media.preparing') : formatSize(media.size_bytes)}
              </Text>
            </View>
            <IconButton
              icon="share"
              variant="fill"
              label={t('media.share')}
              isDisabled={shareMedia.isPending}
              onPress={() => shareMedia.mutate(media)}
            />
          </>
        )}
      </View>
      {shareMedia.error && (
        <View className="px-5">
          <Notice tone="error" text={getErrorMessage(shareMedia.error)} />
        </View>
      )}
      <View className="flex-1">
        {media?.kind === 'image' ? (
          <ZoomView key={media.id}>
            <MediaContent media={media} />
          </ZoomView>
        ) : (
          media && <MediaContent media={media} isAutoplaying />
        )}
      </View>
      {items.length > 1 && (
        <View className="flex-row items-center justify-between px-5">
          <IconButton
            icon="back"
            variant="fill"
            label={t('media.previous')}
            isDisabled={!previous}
            onPress={() => previous && setCurrentId(previous.id)}
          />
          <Text variant="label" color="muted">
            {t('media.position', { number: index + 1, total: items.length })}
          </Text>
          <IconButton
            icon="forward"
            variant="fill"
            label={t('media.next')}
            isDisabled={!next}
            onPress={() => next && setCurrentId(next.id)}
          />
        </View>
      )}
    </View>
  );
}
