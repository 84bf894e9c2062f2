import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/constants/colors';
import type { Language } from '@/constants/locales';
import { getServices } from '@/services/registry';

type Preferences = {
  serverUrl: string | null;
  theme: ColorScheme | 'system';
  language: Language | 'system';
  /** The site last chosen on the map. */
  siteId: string | null;
  /** Has no effect without the location permission. */
  isSharingPosition: boolean;
};

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({
      serverUrl: null,
      theme: 'system',
      language: 'system',
      siteId: null,
      isSharingPosition: true,
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

export function getServerUrl({ serverUrl }: Preferences = usePreferencesStore.getState()): string | null {
  return serverUrl ?? getServices().configuration.defaultServerUrl;
}
