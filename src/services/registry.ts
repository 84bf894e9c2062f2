import type { CrashReporter } from './crash-reporter';
import type { NotificationService } from './notifications';
import type { SecureStorage } from './secure-storage';

/** Everything that needs a phone. An entry point hands one implementation of each to `Root`. */
export type Services = {
  configuration: { defaultServerUrl: string | null; isHttpAllowed: boolean };
  crashReporter: CrashReporter;
  notifications: NotificationService;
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
