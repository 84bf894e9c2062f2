import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { usePagedQuery, type PagedQuery } from '@/hooks/use-paged-query';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { getServices } from '@/services/registry';

export function useNotifications(): PagedQuery<Schemas['Notification']> {
  return usePagedQuery({
    queryKey: ['notifications'],
    fetchPage: (cursor) => callApi((api) => api.GET('/notifications', { params: { query: { cursor } } })),
  });
}

export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id) => callApi((api) => api.POST('/notifications/{id}/read', { params: { path: { id } } })),
    // After a failure the notification stays unread, which needs no message.
    meta: { invalidates: ['notifications', 'home'], isErrorInline: true },
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/notifications/read')),
    meta: { invalidates: ['notifications', 'home'] },
  });
}

/** Checks again whenever the app becomes active, as it does after the system's prompt or settings. */
export function useIsNotificationPermissionDenied(): boolean {
  const isAppActive = useIsAppActive();
  const { data: isPermitted, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => getServices().notifications.isPermitted(),
  });
  useEffect(() => {
    if (isAppActive) void refetch();
  }, [isAppActive, refetch]);
  return isPermitted === false;
}
