import { showToast } from '@/lib/toast';
import type { NotificationService } from '@/services/notifications';

const openListeners = new Set<(link: string) => void>();

/** Shows each notification as a toast, because a browser preview has no notification centre. */
export const standInNotifications: NotificationService = {
  register: async () => null,
  isPermitted: async () => true,
  show: async ({ title, body, link }) => {
    showToast({ title, body, onPress: () => openListeners.forEach((listener) => listener(link)) });
    return true;
  },
  addOpenListener: (listener) => {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
  dismissAll: async () => undefined,
};
