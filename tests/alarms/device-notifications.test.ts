import { requestPermissionsAsync } from 'expo-notifications';

import { deviceNotifications } from '@/services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

test('a denied permission is not requested again at the next registration', async () => {
  await deviceNotifications.register();
  await deviceNotifications.register();

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
