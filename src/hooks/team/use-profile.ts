import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/client';
import { fetchAllPages } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/services/registry';
import { endSession, updateSessionUser } from '@/stores/session-store';

// A photo's signed URL is valid for at least 30 minutes.
const PHOTO_LIST_STALE_TIME_MS = 10 * 60_000;

/** One request serves every avatar. */
export function useProfilePhoto(userId: string): Schemas['ProfilePhoto'] | undefined {
  return useQuery({
    queryKey: ['profile-photos'],
    queryFn: () =>
      fetchAllPages((query) => callApi((api) => api.GET('/profile-photos', { params: { query } }))),
    select: (photos) => photos.find((photo) => photo.user_id === userId),
    staleTime: PHOTO_LIST_STALE_TIME_MS,
  }).data;
}

/** A null media id removes the photo. */
export function useSetProfilePhoto(): UseMutationResult<unknown, Error, string | null> {
  return useMutation({
    mutationFn: (mediaId) => callApi((api) => api.POST('/me/photo', { body: { media_id: mediaId } })),
    meta: { invalidates: ['profile-photos'] },
  });
}

export function useSaveProfile(): UseMutationResult<Schemas['CurrentUser'], Error, { display_name: string }> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/me', { body })),
    onSuccess: updateSessionUser,
    meta: { invalidates: ['users'], isErrorInline: true },
  });
}

export function useChangePassword(): UseMutationResult<unknown, Error, Schemas['PasswordChangeRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/me/password', { body })),
    meta: { isErrorInline: true },
  });
}

export function useDeleteAccount(): UseMutationResult<unknown, Error, Schemas['PasswordRequest']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/me/deletion', { body })),
    onSuccess: () => {
      endSession({ isExpired: false });
      void getServices().notifications.dismissAll();
    },
    meta: { isErrorInline: true },
  });
}
