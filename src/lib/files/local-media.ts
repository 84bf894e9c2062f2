import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { FilePath } from '@/services/files';
import type { PickedFile } from '@/services/media-picker';
import { getServices } from '@/services/registry';

import { getAccountPath } from './paths';
import { uploadFile, type TransferControls } from './transfers';

export type Media = Schemas['Media'];
export type MediaKind = Media['kind'];

/**
 * A file on this phone that awaits upload. It is plain JSON, and survives a restart and an emptied cache.
 * Its `id` becomes the id of the uploaded `Media`.
 */
export type LocalMedia = Pick<Media, 'id' | 'kind' | 'name' | 'content_type' | 'size_bytes'> & {
  path: FilePath;
};

export const MEGABYTE = 1024 * 1024;

/** The server enforces the same limits. */
export const SIZE_LIMITS: Record<MediaKind, number> = {
  image: 20 * MEGABYTE,
  video: 200 * MEGABYTE,
  pdf: 50 * MEGABYTE,
  model: 50 * MEGABYTE,
};

export class FileTooLargeError extends ApiError {
  constructor(
    readonly kind: MediaKind,
    readonly sizeBytes: number,
  ) {
    super({ code: 'file_too_large', message: `${sizeBytes} bytes exceed the limit of kind ${kind}.` });
  }
}

export function isLocalMedia(media: object): media is LocalMedia {
  return 'path' in media;
}

export async function storeLocalMedia(file: PickedFile, kind: MediaKind): Promise<LocalMedia> {
  const { files } = getServices();
  const id = randomUUID();
  // Players choose a decoder by the extension.
  const extension = /\.\w{1,5}$/.exec(file.name)?.[0] ?? '';
  const path = getAccountPath('document', 'uploads', id + extension);
  const sizeBytes = await files.importFile(file.uri, path);
  if (sizeBytes > SIZE_LIMITS[kind]) {
    await files.remove(path);
    throw new FileTooLargeError(kind, sizeBytes);
  }
  return { id, kind, name: file.name, content_type: file.mimeType, size_bytes: sizeBytes, path };
}

/** Safe to repeat. The file stays on the phone until `deleteLocalMedia`. */
export function uploadLocalMedia(media: LocalMedia, controls?: TransferControls): Promise<Media> {
  const fields = { id: media.id, kind: media.kind, name: media.name };
  return uploadFile('/media', { path: media.path, mimeType: media.content_type }, fields, controls);
}

export function deleteLocalMedia(media: LocalMedia): Promise<void> {
  return getServices().files.remove(media.path);
}
