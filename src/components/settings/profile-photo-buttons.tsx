import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaSourceSheet } from '@/components/media/media-source-sheet';
import { Button } from '@/components/ui/button';
import { useMediaUpload } from '@/hooks/media/use-media-upload';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { useProfilePhoto, useSetProfilePhoto } from '@/hooks/team/use-profile';
import type { LocalMedia } from '@/lib/files/local-media';

export function ProfilePhotoButtons(): ReactNode {
  const { t } = useTranslation();
  const photo = useProfilePhoto(useCurrentUser().id);
  const upload = useMediaUpload();
  const { mutate: setPhoto, isPending } = useSetProfilePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(photo ? 'profile.changePhoto' : 'profile.addPhoto');

  const uploadPhoto = async (localMedia: LocalMedia) => {
    const media = await upload.uploadMedia(localMedia);
    if (media) setPhoto(media.id);
  };

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      <Button
        isCompact
        variant="secondary"
        icon="camera"
        label={label}
        isLoading={upload.media !== null || isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      {photo && (
        <Button
          isCompact
          variant="secondary"
          label={t('profile.removePhoto')}
          onPress={() => setPhoto(null)}
        />
      )}
      <MediaSourceSheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        sources={['camera', 'photoLibrary']}
        onPick={uploadPhoto}
      />
    </View>
  );
}
