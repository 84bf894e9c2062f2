import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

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
  const { data: isPermitted, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => getServices().notifications.isPermitted(),
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
    return () => subscription.remove();
  }, [refetch]);
  return isPermitted === false;
}
