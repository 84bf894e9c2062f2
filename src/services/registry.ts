import type { Annunciator } from './annunciator';
import type { ArService } from './ar';
import type { CrashReporter } from './crash-reporter';
import type { DatePickerService } from './date-picker';
import type { FileService, PdfView } from './files';
import type { LocationService } from './location';
import type { MediaPicker } from './media-picker';
import type { ModelView } from './model-view';
import type { NotificationService } from './notifications';
import type { QrScannerService } from './qr-scanner';
import type { SecureStorage } from './secure-storage';

/** Everything that needs a phone. An entry point hands one implementation of each to `Root`. */
export type Services = {
  annunciator: Annunciator;
  ar: ArService;
  configuration: { defaultServerUrl: string | null; isHttpAllowed: boolean };
  crashReporter: CrashReporter;
  datePicker: DatePickerService;
  files: FileService;
  mediaPicker: MediaPicker;
  ModelView: ModelView;
  PdfView: PdfView;
  notifications: NotificationService;
  location: LocationService;
  qrScanner: QrScannerService;
  secureStorage: SecureStorage;
};

let installedServices: Services | null = null;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices() was called before installServices().');
  return installedServices;
}
