import AsyncStorage from '@react-native-async-storage/async-storage';

import { showToast } from '@/lib/toast';
import type { NotificationService, OpenedNotification } from '@/services/notifications';

const openListeners = new Set<(notification: OpenedNotification) => void>();

/** Set `stand-in.notifications-denied` in the browser's storage to preview a denied permission. */
async function isPermitted(): Promise<boolean> {
  return (await AsyncStorage.getItem('stand-in.notifications-denied')) === null;
}

/** Shows each notification as a toast, because a browser preview has no notification centre. */
export const standInNotifications: NotificationService = {
  register: async () => null,
  isPermitted,
  show: async ({ id, title, body, link }) => {
    if (!(await isPermitted())) return false;
    showToast({ title, body, onPress: () => openListeners.forEach((listener) => listener({ id, link })) });
    return true;
  },
  addOpenListener: (listener) => {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
  dismissAll: async () => undefined,
};
