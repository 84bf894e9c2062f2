import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { NotificationService } from '@/services/notifications';

const URGENT_CHANNEL_ID = 'urgent-alarms';
const DEFAULT_CHANNEL_ID = 'updates';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannels(): Promise<void> {
  await Notifications.setNotificationChannelAsync(URGENT_CHANNEL_ID, {
    name: t('common.urgentChannel'),
    importance: Notifications.AndroidImportance.MAX,
    vibrationPattern: [0, 500, 250, 500],
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  });
  await Notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
    name: t('common.updatesChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function isPermitted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

let hasRequestedPermission = false;

/**
 * Asks at most once a launch. On Android a request can pause the app even if it shows no prompt,
 * and every resume reconnects and registers again.
 */
async function requestPermission(): Promise<boolean> {
  if (await isPermitted()) return true;
  if (hasRequestedPermission) return false;
  hasRequestedPermission = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const deviceNotifications: NotificationService = {
  isPermitted,

  async register() {
    // Android shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') await createAndroidChannels();
    if (!(await requestPermission())) return null;
    // This rejects in a build without APNs or FCM credentials; local notifications need neither.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && String(token.data);
  },

  async show({ id, title, body, link, isUrgent }) {
    if (!(await isPermitted())) return false;
    const channelId = isUrgent ? URGENT_CHANNEL_ID : DEFAULT_CHANNEL_ID;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data: { link },
        sound: true,
        interruptionLevel: isUrgent ? 'timeSensitive' : 'active',
      },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
    return true;
  },

  addOpenListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      const link = response?.notification.request.content.data?.link;
      if (!response || typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener({ id: response.notification.request.identifier, link });
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
