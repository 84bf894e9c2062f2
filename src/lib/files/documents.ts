import { randomUUID } from 'expo-crypto';

import type { FilePath } from '@/services/files';
import { getServices } from '@/services/registry';

import { getAccountPath } from './paths';

export type PickedDocument = { name: string; mimeType: string; sizeBytes: number; path: FilePath };

/** Picks a file that is not media, such as a CSV, into the cache. Send it with `uploadFile`. */
export async function pickDocument(mimeTypes: string[]): Promise<PickedDocument | null> {
  const { mediaPicker, files } = getServices();
  const file = await mediaPicker.pickDocument(mimeTypes);
  if (!file) return null;
  const path = getAccountPath('cache', 'documents', randomUUID());
  return {
    name: file.name,
    mimeType: file.mimeType,
    path,
    sizeBytes: await files.importFile(file.uri, path),
  };
}
