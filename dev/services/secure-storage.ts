import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secure-storage';

const KEY_PREFIX = 'stand-in-secure.';

/** Keeps secrets unencrypted, because a browser has no keychain. */
export const standInSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
