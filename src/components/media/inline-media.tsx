import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { LocalMedia, Media } from '@/lib/files/local-media';

import { MediaContent } from './media-content';
import { MediaViewer } from './media-viewer';

type InlineMediaProps = { media: Media | LocalMedia; /** Sets the height. */ className?: string };

/** An image, a video or a PDF within a page, with a button that opens it full screen. */
export function InlineMedia({ media, className = 'h-56' }: InlineMediaProps): ReactNode {
  const { t } = useTranslation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  return (
    <View className={`overflow-hidden rounded-card bg-fill ${className}`}>
      {/* Unmounting stops a video that would otherwise play on behind the viewer. */}
      {!isFullScreen && <MediaContent media={media} />}
      <View className="absolute end-2 top-2">
        <IconButton
          icon="expand"
          label={t('media.openFullScreen', { name: media.name })}
          onPress={() => setIsFullScreen(true)}
        />
      </View>
      <MediaViewer
        items={[media]}
        openId={isFullScreen ? media.id : null}
        onClose={() => setIsFullScreen(false)}
      />
    </View>
  );
}
