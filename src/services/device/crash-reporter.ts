import Constants from 'expo-constants';

import type { CrashReporter } from '@/services/crash-reporter';

const isConfigured = Constants.expoConfig?.extra?.hasCrashReporting === true;

// Importing Firebase throws in a build that does not link it.
const importCrashlytics = () => import('@react-native-firebase/crashlytics');

export const deviceCrashReporter: CrashReporter = {
  start() {
    if (isConfigured) void importCrashlytics().then(({ getCrashlytics }) => getCrashlytics());
  },
  recordError(error) {
    if (!isConfigured) return console.error(error);
    void importCrashlytics().then(({ getCrashlytics, recordError }) => recordError(getCrashlytics(), error));
  },
};
