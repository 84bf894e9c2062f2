import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';

import { isLocalMedia, type LocalMedia, type Media } from '@/lib/files/local-media';
import { ensureStoredCopy, findStoredCopy } from '@/lib/files/media-downloads';
import { resolveServerUrl } from '@/lib/files/transfers';

export type MediaUri = {
  uri: string | undefined;
  isRemote: boolean;
  /** Of the download, from 0 to 1. */
  progress: number;
  error: Error | null;
  retry: () => Promise<void>;
};

/** Prefers the copy on this phone. Otherwise an image or a video streams, and a PDF or a model downloads. */
export function createMediaUriQuery(
  media: Media | LocalMedia,
  onProgress?: (progress: number) => void,
): UseQueryOptions<Pick<MediaUri, 'uri' | 'isRemote'>> {
  const isStreamable = !isLocalMedia(media) && (media.kind === 'image' || media.kind === 'video');
  return {
    queryKey: ['media-uri', media.id, isLocalMedia(media)],
    queryFn: async ({ signal }) => {
      const copy = isStreamable
        ? await findStoredCopy(media)
        : await ensureStoredCopy(media, { signal, onProgress });
      if (copy) return { uri: copy.uri, isRemote: false };
      return { uri: isLocalMedia(media) ? undefined : resolveServerUrl(media.url), isRemote: true };
    },
    // A URL that rotates must not restart a playing video, and a later view must look for a copy again.
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  };
}

export function useMediaUri(media: Media | LocalMedia): MediaUri {
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);
  const query = useQuery(createMediaUriQuery(media, setProgress));

  return {
    uri: query.data?.uri,
    isRemote: query.data?.isRemote ?? false,
    progress,
    error: query.isFetching ? null : query.error,
    retry: async () => {
      // Signed URLs expire, and only the object that holds the file can supply a new one.
      await queryClient.refetchQueries({
        type: 'active',
        predicate: ({ queryKey }) => queryKey[0] !== 'media-uri',
      });
      await query.refetch();
    },
  };
}
