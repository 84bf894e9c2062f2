import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { MediaPicker, PickedFile } from '@/services/media-picker';

// Enough to read a nameplate or a dial, at a fraction of the camera's file size.
const MAX_IMAGE_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;
const MEDIA_TYPES = { image: 'images', video: 'videos' } as const;

/** Decoding applies the EXIF orientation, and encoding drops all metadata. HEIC becomes JPEG. */
async function compressImage({ uri, fileName, mimeType }: ImagePicker.ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_IMAGE_SIDE_PX) {
    context.resize(width > height ? { width: MAX_IMAGE_SIDE_PX } : { height: MAX_IMAGE_SIDE_PX });
  }
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  context.release();
  const stem = fileName?.replace(/\.\w+$/, '') ?? 'photo';
  return { uri: result.uri, name: `${stem}.${format}`, mimeType: `image/${format}` };
}

async function readResult({ assets }: ImagePicker.ImagePickerResult): Promise<PickedFile | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  if (asset.type !== 'video') return compressImage(asset);
  return { uri: asset.uri, name: asset.fileName ?? 'video.mp4', mimeType: asset.mimeType ?? 'video/mp4' };
}

export const deviceMediaPicker: MediaPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  capture: async (kind) => readResult(await ImagePicker.launchCameraAsync({ mediaTypes: MEDIA_TYPES[kind] })),

  pickFromLibrary: async (kinds) =>
    readResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: kinds.map((kind) => MEDIA_TYPES[kind]),
        // iOS then delivers H.264, which Android can play.
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
      }),
    ),

  async pickDocument(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    if (!asset) return null;
    return { uri: asset.uri, name: asset.name, mimeType: asset.mimeType || 'application/octet-stream' };
  },

  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? readResult(result) : null;
  },
};
