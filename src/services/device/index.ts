import type { Services } from '@/services/registry';

import { deviceAnnunciator } from './annunciator';
import { deviceAr } from './ar';
import { deviceCrashReporter } from './crash-reporter';
import { deviceDatePicker } from './date-picker';
import { deviceFiles } from './files';
import { deviceLocation } from './location';
import { deviceMediaPicker } from './media-picker';
import { DeviceModelView } from './model-view';
import { deviceNotifications } from './notifications';
import { DevicePdfView } from './pdf-view';
import { deviceQrScanner } from './qr-scanner';
import { deviceSecureStorage } from './secure-storage';

export const deviceServices: Services = {
  annunciator: deviceAnnunciator,
  ar: deviceAr,
  configuration: { defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null, isHttpAllowed: __DEV__ },
  crashReporter: deviceCrashReporter,
  datePicker: deviceDatePicker,
  files: deviceFiles,
  mediaPicker: deviceMediaPicker,
  ModelView: DeviceModelView,
  PdfView: DevicePdfView,
  notifications: deviceNotifications,
  location: deviceLocation,
  qrScanner: deviceQrScanner,
  secureStorage: deviceSecureStorage,
};
