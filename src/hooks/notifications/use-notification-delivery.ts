import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useSocketEvent } from '@/hooks/realtime/use-socket';
import { useCurrentUser } from '@/hooks/session/use-current-user';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { getNotificationLink } from '@/lib/notification-links';
import { showToast } from '@/lib/toast';
import { getServices } from '@/services/registry';

import { useOpenNotification } from './use-notification-opening';

// Older notifications have been e-mailed, and would arrive as a burst of stale banners.
const MAX_MISSED_AGE_MS = 10 * 60_000;

async function registerDevice(): Promise<null> {
  const token = await getServices().notifications.register();
  if (token) await callApi((api) => api.POST('/push-registration', { body: { token } }));
  return null;
}

function sendReceipt(id: string): Promise<unknown> {
  return callApi((api) => api.POST('/notifications/{id}/receipt', { params: { path: { id } } }));
}

/** Shows each notification once, and only then sends the receipt that stops its fallback e-mail. */
export function useNotificationDelivery(): void {
  const container = use(NavigationContainerRefContext);
  const { role } = useCurrentUser();
  const openNotification = useOpenNotification();
  const handledIds = useRef(new Set<string>());

  const isConversationOpen = (conversationId: string | null) => {
    const route = container?.getCurrentRoute();
    const parameters: { conversationId?: string } | undefined = route?.params;
    const isOpen = route?.name === 'Conversation' && parameters?.conversationId === conversationId;
    return isOpen && AppState.currentState === 'active';
  };

  const deliverNotification = async (notification: Schemas['Notification']) => {
    const { id, title, body } = notification;
    if (handledIds.current.has(id)) return;
    handledIds.current.add(id);
    if (notification.kind === 'message' && isConversationOpen(notification.target_id)) return;
    const link = getNotificationLink(notification, role);
    const isShown = await getServices().notifications.show({
      id,
      title,
      body,
      link,
      isUrgent: notification.is_urgent,
    });
    if (!isShown) return showToast({ title, body, onPress: () => openNotification({ id, link }) });
    // Without the receipt the server sends the e-mail as well, which is the safe failure.
    await sendReceipt(id).catch(() => undefined);
  };

  useSocketEvent('notification:new', deliverNotification);
  useQuery({ queryKey: ['push-registration'], queryFn: registerDevice, staleTime: Infinity });

  const { data: missedPage } = useQuery({
    queryKey: ['missed-notifications'],
    queryFn: () => callApi((api) => api.GET('/notifications', { params: { query: { unreceived: true } } })),
  });
  const deliverMissed = useEffectEvent((notifications: Schemas['Notification'][]) => {
    for (const notification of [...notifications].reverse()) {
      const ageMs = Date.now() - Date.parse(notification.created_at);
      if (ageMs < MAX_MISSED_AGE_MS) void deliverNotification(notification);
    }
  });
  useEffect(() => deliverMissed(missedPage?.results ?? []), [missedPage]);
}
