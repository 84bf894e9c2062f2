import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { MediaUpload } from '@/hooks/media/use-media-upload';

import { MediaThumbnail } from './media-thumbnail';
import { TransferBar } from './transfer-bar';

/** Shows nothing while no upload is in flight. */
export function UploadProgress({ upload }: { upload: MediaUpload }): ReactNode {
  const { t } = useTranslation();
  const { media, progress, cancel } = upload;
  if (!media) return null;
  const status = t('media.uploading', { percent: Math.round(progress * 100) });

  return (
    <Card className="flex-row items-center">
      <MediaThumbnail media={media} className="h-12 w-12" />
      <View className="flex-1 gap-1">
        <Text variant="strong" numberOfLines={1}>
          {media.name}
        </Text>
        <TransferBar label={status} progress={progress} />
        <Text variant="caption" color="muted">
          {status}
        </Text>
      </View>
      <IconButton icon="close" variant="fill" label={t('media.cancelUpload')} onPress={cancel} />
    </Card>
  );
}
