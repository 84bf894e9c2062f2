import type { Services } from '@/services/registry';

import { standInCrashReporter } from './crash-reporter';
import { standInNotifications } from './notifications';
import { standInSecureStorage } from './secure-storage';

export const standInServices: Services = {
  configuration: { defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null, isHttpAllowed: true },
  crashReporter: standInCrashReporter,
  notifications: standInNotifications,
  secureStorage: standInSecureStorage,
};
