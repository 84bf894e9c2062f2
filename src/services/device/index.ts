import type { Services } from '@/services/registry';

import { deviceCrashReporter } from './crash-reporter';
import { deviceNotifications } from './notifications';
import { deviceSecureStorage } from './secure-storage';

export const deviceServices: Services = {
  configuration: { defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null, isHttpAllowed: __DEV__ },
  crashReporter: deviceCrashReporter,
  notifications: deviceNotifications,
  secureStorage: deviceSecureStorage,
};
