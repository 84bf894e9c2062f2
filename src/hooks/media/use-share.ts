import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocalMedia, Media } from '@/lib/files/local-media';
import { ensureStoredCopy } from '@/lib/files/media-downloads';
import { getAccountPath, sanitizeFileName } from '@/lib/files/paths';
import { downloadApiFile } from '@/lib/files/transfers';
import { getServices } from '@/services/registry';

type ApiFile = {
  apiPath: string;
  query?: Record<string, string | number | boolean | undefined>;
  fileName: string;
  mimeType: string;
};

export function useShareMedia({ isErrorInline = false } = {}): UseMutationResult<
  void,
  Error,
  Media | LocalMedia
> {
  return useMutation({
    mutationFn: async (media) =>
      getServices().files.share((await ensureStoredCopy(media)).path, media.content_type),
    meta: { isErrorInline },
  });
}

/** Downloads a file that the API generates, such as a CSV export, and opens the share sheet. */
export function useShareApiFile(): UseMutationResult<void, Error, ApiFile> {
  return useMutation({
    mutationFn: async ({ apiPath, query = {}, fileName, mimeType }) => {
      const parameters = new URLSearchParams();
      for (const [name, value] of Object.entries(query)) {
        if (value !== undefined) parameters.set(name, String(value));
      }
      const path = getAccountPath('cache', 'exports', sanitizeFileName(fileName));
      await downloadApiFile(`${apiPath}?${parameters}`, path);
      await getServices().files.share(path, mimeType);
    },
  });
}
