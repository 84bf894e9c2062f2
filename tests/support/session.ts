import { installServices, type Services } from '@/services/registry';
import { startSession } from '@/stores/session-store';

import { standInSecureStorage } from '../../dev/services/secure-storage';

export const TOKENS = {
  access: 'first-access',
  refresh: 'first-refresh',
  user: { id: 'user-1', display_name: 'Musa Okafor', role: 'tech', language: 'en' },
};

/** Installs secure storage and `services`, and signs a technician in to `serverUrl`. */
export function signIn(serverUrl = 'https://plant.example', services = {}) {
  installServices({
    configuration: { defaultServerUrl: serverUrl, isHttpAllowed: true },
    secureStorage: standInSecureStorage,
    ...services,
  } as Services);
  startSession(TOKENS);
}
