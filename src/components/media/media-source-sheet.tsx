import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuItem } from '@/components/ui/menu';
import { Sheet } from '@/components/ui/sheet';
import type { IconName } from '@/constants/icons';
import type { LocalMedia } from '@/lib/files/local-media';
import { pickMedia, type MediaSource } from '@/lib/files/picking';

const SOURCE_ICONS: Record<MediaSource, IconName> = {
  camera: 'camera',
  videoCamera: 'video',
  photoLibrary: 'image',
  videoLibrary: 'play',
  library: 'image',
  pdf: 'pdf',
  model: 'model',
};

type MediaSourceSheetProps = PropsWithChildren<{
  isOpen: boolean;
  onClose: () => void;
  sources: readonly MediaSource[];
  onPick: (media: LocalMedia) => void;
  title?: string;
}>;

/** `children` are further `MenuItem`s, such as a link or a location. */
export function MediaSourceSheet({
  isOpen,
  onClose,
  sources,
  onPick,
  title,
  children,
}: MediaSourceSheetProps): ReactNode {
  const { t } = useTranslation();

  const pickFrom = async (source: MediaSource) => {
    onClose();
    const media = await pickMedia(source);
    if (media) onPick(media);
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('media.attach')}>
      <View>
        {sources.map((source) => (
          <MenuItem
            key={source}
            icon={SOURCE_ICONS[source]}
            label={t(`media.sources.${source}`)}
            onPress={() => pickFrom(source)}
          />
        ))}
        {children}
      </View>
    </Sheet>
  );
}
