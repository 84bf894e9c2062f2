import { Image } from 'expo-image';

import { ApiError } from '@/lib/api/errors';
import type { FilePath } from '@/services/files';
import { getServices } from '@/services/registry';

import { isLocalMedia, type LocalMedia, type Media } from './local-media';
import { getAccountPath, sanitizeFileName } from './paths';
import { downloadFile, type TransferControls } from './transfers';

export type DownloadableMedia = Pick<Media, 'id' | 'name' | 'url'>;

type StoredCopy = { path: FilePath; uri: string };

const getOfflinePath = (...names: string[]) => getAccountPath('document', 'offline', ...names);
const getCachePath = (...names: string[]) => getAccountPath('cache', 'media', ...names);

/** Returns the copy of `media` on this phone, if there is one. It needs no network. */
export async function findStoredCopy(media: DownloadableMedia | LocalMedia): Promise<StoredCopy | null> {
  for (const path of await listPossiblePaths(media)) {
    const uri = await getServices().files.getUri(path);
    if (uri) return { path, uri };
  }
  return null;
}

/** Returns the copy of `media` on this phone, downloading it into the cache first if there is none. */
export async function ensureStoredCopy(
  media: DownloadableMedia | LocalMedia,
  controls?: TransferControls,
): Promise<StoredCopy> {
  if (!isLocalMedia(media) && !(await findStoredCopy(media))) {
    await downloadFile(media.url, getCachePath(media.id, sanitizeFileName(media.name)), controls);
  }
  const copy = await findStoredCopy(media);
  if (!copy) throw new ApiError({ code: 'local_file_missing' });
  return copy;
}

/**
 * Makes the offline `collection` hold exactly `items`: deletes the rest, and downloads what is missing.
 * One failure stops no other download; the first is thrown at the end.
 */
export async function syncOfflineMedia(collection: string, items: DownloadableMedia[]): Promise<void> {
  const { files } = getServices();
  for (const id of await files.listDirectory(getOfflinePath(collection))) {
    if (!items.some((media) => media.id === id)) await files.remove(getOfflinePath(collection, id));
  }
  // The paths are fixed first, because the account can change during the downloads.
  const downloads = items.map(({ id, name, url }) => ({
    url,
    path: getOfflinePath(collection, id, sanitizeFileName(name)),
  }));
  const errors: unknown[] = [];
  for (const { url, path } of downloads) {
    if (!(await files.getUri(path))) await downloadFile(url, path).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
}

/** Deletes what the current account has downloaded. Files that await upload stay. */
export async function deleteDownloads(): Promise<void> {
  const { files } = getServices();
  await Promise.all([
    files.remove(getOfflinePath()),
    files.remove(getAccountPath('cache')),
    Image.clearDiskCache(),
  ]);
}

async function listPossiblePaths(media: DownloadableMedia | LocalMedia): Promise<FilePath[]> {
  if (isLocalMedia(media)) return [media.path];
  const names = [media.id, sanitizeFileName(media.name)];
  const collections = await getServices().files.listDirectory(getOfflinePath());
  return [...collections.map((collection) => getOfflinePath(collection, ...names)), getCachePath(...names)];
}
