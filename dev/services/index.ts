import { Platform } from 'react-native';

import { deviceFiles } from '@/services/device/files';
import { deviceMediaPicker } from '@/services/device/media-picker';
import type { Services } from '@/services/registry';

import { standInAnnunciator } from './annunciator';
import { standInAr } from './ar';
import { standInCrashReporter } from './crash-reporter';
import { standInDatePicker } from './date-picker';
import { standInFiles } from './files';
import { standInLocation } from './location';
import { StandInModelView } from './model-view';
import { standInNotifications } from './notifications';
import { StandInPdfView } from './pdf-view';
import { standInQrScanner } from './qr-scanner';
import { standInSecureStorage } from './secure-storage';

export const standInServices: Services = {
  annunciator: standInAnnunciator,
  ar: standInAr,
  configuration: { defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null, isHttpAllowed: true },
  crashReporter: standInCrashReporter,
  datePicker: standInDatePicker,
  files: Platform.OS === 'web' ? standInFiles : deviceFiles,
  // In a browser, Expo's pickers open the file chooser.
  mediaPicker: deviceMediaPicker,
  ModelView: StandInModelView,
  PdfView: StandInPdfView,
  notifications: standInNotifications,
  location: standInLocation,
  qrScanner: standInQrScanner,
  secureStorage: standInSecureStorage,
};
