import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ModelViewer } from '@/components/models/model-viewer';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { useColors } from '@/hooks/use-colors';
import { getErrorMessage } from '@/lib/api/errors';
import { isLocalMedia, type LocalMedia, type Media } from '@/lib/files/local-media';
import { computeModelFit } from '@/lib/models/scene';
import { getServices } from '@/services/registry';

import { MEDIA_ICONS } from './media-thumbnail';
import { TransferBar } from './transfer-bar';

const FILL = { width: '100%', height: '100%' } as const;

type MediaContentProps = { media: Media | LocalMedia; isAutoplaying?: boolean };
type PlayerProps = MediaContentProps & { uri: string; onError: () => void };

/** Fills its parent with an image, a video player, a PDF or a model. It works offline if the file is on the phone. */
export function MediaContent(props: MediaContentProps): ReactNode {
  return <LoadedContent key={props.media.id} {...props} />;
}

function LoadedContent({ media, isAutoplaying }: MediaContentProps) {
  const { t } = useTranslation();
  const { uri, isRemote, progress, error, retry } = useMediaUri(media);
  const [hasFailed, setHasFailed] = useState(false);
  const [isRetrying, setIsRetrying] = useState(false);

  const retryLoading = async () => {
    setIsRetrying(true);
    await retry();
    setHasFailed(false);
    setIsRetrying(false);
  };

  if (error || hasFailed) {
    const failureText = t(isRemote ? 'media.notLoaded' : 'media.notDisplayable');
    return (
      <Placeholder media={media} text={error ? getErrorMessage(error) : failureText}>
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          isLoading={isRetrying}
          onPress={retryLoading}
        />
      </Placeholder>
    );
  }
  if (!uri) {
    return (
      <Placeholder media={media} text={t('common.loading')}>
        <View className="w-40">
          <TransferBar label={t('common.loading')} progress={progress} />
        </View>
      </Placeholder>
    );
  }

  const playerProps = { media, uri, isAutoplaying, onError: () => setHasFailed(true) };
  const { PdfView } = getServices();
  switch (media.kind) {
    case 'image':
      return <ImageContent {...playerProps} />;
    case 'video':
      return <VideoContent {...playerProps} />;
    case 'pdf':
      return <PdfView uri={uri} title={media.name} onError={playerProps.onError} />;
    case 'model':
      // The server measures a model, so one that awaits upload cannot be fitted yet.
      if (isLocalMedia(media)) return <Placeholder media={media} text={media.name} />;
      return (
        <ModelViewer
          label={media.name}
          scene={{ parts: [], file: { uri, fit: computeModelFit(media), yaw: 0 } }}
        />
      );
  }
}

function Placeholder({ media, text, children }: MediaContentProps & { text: string; children?: ReactNode }) {
  return (
    <View className="flex-1 items-center justify-center gap-3 p-5">
      <Icon name={MEDIA_ICONS[media.kind]} size={34} color="muted" />
      <Text color="muted" isCentered>
        {text}
      </Text>
      {children}
    </View>
  );
}

function ImageContent({ media, uri, onError }: PlayerProps) {
  const colors = useColors();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View className="flex-1">
      {!isLoaded && <ActivityIndicator aria-hidden color={colors.muted} style={StyleSheet.absoluteFill} />}
      <Image
        source={{ uri, cacheKey: media.id }}
        accessible
        accessibilityLabel={media.name}
        contentFit="contain"
        onLoad={() => setIsLoaded(true)}
        onError={onError}
        style={FILL}
      />
    </View>
  );
}

function VideoContent({ media, uri, isAutoplaying, onError }: PlayerProps) {
  const player = useVideoPlayer(uri, (newPlayer) => isAutoplaying && newPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return <VideoView player={player} aria-label={media.name} contentFit="contain" style={FILL} />;
}
