import { t } from 'i18next';
import { Linking } from 'react-native';

import { showToast } from '@/lib/toast';
import type { PickedFile } from '@/services/media-picker';
import { getServices } from '@/services/registry';
import { confirmAction } from '@/stores/confirmation-store';

import {
  FileTooLargeError,
  MEGABYTE,
  SIZE_LIMITS,
  storeLocalMedia,
  type LocalMedia,
  type MediaKind,
} from './local-media';

export type MediaSource =
  'camera' | 'videoCamera' | 'photoLibrary' | 'videoLibrary' | 'library' | 'pdf' | 'model';

/** Resolves to null if the user cancels, or after telling them why the file cannot be used. */
export function pickMedia(source: MediaSource): Promise<LocalMedia | null> {
  return storePick(openSource(source), source === 'pdf' || source === 'model' ? source : undefined);
}

/** Call it once at start-up: Android can end the app while the camera is open, and deliver the photo later. */
export function recoverInterruptedPick(): Promise<LocalMedia | null> {
  return storePick(getServices().mediaPicker.getInterruptedPick());
}

async function openSource(source: MediaSource): Promise<PickedFile | null> {
  const { mediaPicker } = getServices();
  switch (source) {
    case 'camera':
    case 'videoCamera':
      if (await mediaPicker.requestCameraPermission()) {
        return mediaPicker.capture(source === 'camera' ? 'image' : 'video');
      }
      await offerCameraSettings();
      return null;
    case 'photoLibrary':
      return mediaPicker.pickFromLibrary(['image']);
    case 'videoLibrary':
      return mediaPicker.pickFromLibrary(['video']);
    case 'library':
      return mediaPicker.pickFromLibrary(['image', 'video']);
    case 'pdf':
      return mediaPicker.pickDocument(['application/pdf']);
    case 'model':
      // Many file providers know no MIME type for GLB, and would hide the file.
      return mediaPicker.pickDocument(['*/*']);
  }
}

async function storePick(pick: Promise<PickedFile | null>, kind?: MediaKind): Promise<LocalMedia | null> {
  try {
    const file = await pick;
    return (
      file && (await storeLocalMedia(file, kind ?? (file.mimeType.startsWith('video/') ? 'video' : 'image')))
    );
  } catch (error) {
    showToast({ ...describePickError(error), isError: true });
    return null;
  }
}

function describePickError(error: unknown) {
  if (!(error instanceof FileTooLargeError)) {
    return { title: t('media.unreadableTitle'), body: t('media.unreadableBody') };
  }
  return {
    title: t('media.tooLargeTitle', { size: Math.ceil(error.sizeBytes / MEGABYTE) }),
    body: t(`media.limits.${error.kind}`, { limit: SIZE_LIMITS[error.kind] / MEGABYTE }),
  };
}

async function offerCameraSettings(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('media.cameraDenied.title'),
    body: t('media.cameraDenied.body'),
    confirmLabel: t('media.cameraDenied.confirm'),
  });
  if (isConfirmed) await Linking.openSettings();
}
