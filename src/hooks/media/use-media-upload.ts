import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/api/errors';
import { deleteLocalMedia, uploadLocalMedia, type LocalMedia, type Media } from '@/lib/files/local-media';
import { isCancellation } from '@/lib/files/transfers';
import { showToast } from '@/lib/toast';

export type MediaUpload = {
  /** Resolves to null after a cancellation, or after showing the failure. Deletes the local file. */
  uploadMedia: (media: LocalMedia) => Promise<Media | null>;
  cancel: () => void;
  /** The file in flight. */
  media: LocalMedia | null;
  progress: number;
};

/** Uploads one file at a time while the user watches. Pass the result to `UploadProgress`. */
export function useMediaUpload(): MediaUpload {
  const [progress, setProgress] = useState(0);
  const controller = useRef<AbortController | null>(null);
  const mutation = useMutation({
    mutationFn: (media: LocalMedia) => {
      setProgress(0);
      controller.current = new AbortController();
      return uploadLocalMedia(media, { signal: controller.current.signal, onProgress: setProgress });
    },
    onError: (error) => {
      if (!isCancellation(error)) showToast({ title: getErrorMessage(error), isError: true });
    },
    onSettled: (_uploadedMedia, _error, media) => deleteLocalMedia(media),
    meta: { isErrorInline: true },
  });
  useEffect(() => () => controller.current?.abort(), []);

  return {
    uploadMedia: (media) => mutation.mutateAsync(media).catch(() => null),
    cancel: () => controller.current?.abort(),
    media: mutation.isPending ? mutation.variables : null,
    progress,
  };
}
