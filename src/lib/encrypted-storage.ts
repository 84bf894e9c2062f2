import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';

import { getServices } from '@/services/registry';

const KEY_LENGTH = 32;

/** JSON records by id. They outlive a sign-out, and only the account that wrote them opens them. */
export type RecordStorage<Value> = {
  /** `unreadableCount` records failed to decrypt, as after a backup was restored on another phone. */
  readAll(): Promise<{ values: Value[]; unreadableCount: number }>;
  read(id: string): Promise<Value | null>;
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
};

// Concurrent first calls must share one generated key.
const pendingKeys = new Map<string, Promise<Uint8Array>>();

function generateBytes(length = KEY_LENGTH): Uint8Array<ArrayBuffer> {
  return getRandomValues(new Uint8Array(length));
}

async function readOrCreateKey(accountId: string): Promise<Uint8Array> {
  const { secureStorage } = getServices();
  const name = `record-key.${accountId}`;
  const storedKey = await secureStorage.getItem(name);
  if (storedKey) return hexToBytes(storedKey);
  const key = generateBytes();
  await secureStorage.setItem(name, bytesToHex(key));
  return key;
}

async function createCipher(accountId: string) {
  const pendingKey =
    pendingKeys.get(accountId) ?? readOrCreateKey(accountId).finally(() => pendingKeys.delete(accountId));
  pendingKeys.set(accountId, pendingKey);
  const key = await pendingKey;
  const createAead = () => managedNonce(xchacha20poly1305, generateBytes)(key);

  return {
    encrypt: (value: unknown) => bytesToHex(createAead().encrypt(utf8ToBytes(JSON.stringify(value)))),
    /** Returns null if `ciphertext` fails authentication. */
    decrypt<Value>(ciphertext: string): Value | null {
      try {
        return JSON.parse(bytesToUtf8(createAead().decrypt(hexToBytes(ciphertext)))) as Value;
      } catch {
        return null;
      }
    },
  };
}

/** Stores each record under its own AsyncStorage key, encrypted with the account's key from secure storage. */
export function createEncryptedStorage<Value>(namespace: string, accountId: string): RecordStorage<Value> {
  const prefix = `${namespace}.${accountId}.`;
  let lastOperation: Promise<unknown> = Promise.resolve();

  // Operations take effect in the order of their calls, whichever finishes reading the key first.
  function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  return {
    readAll: () =>
      runInOrder(async () => {
        const cipher = await createCipher(accountId);
        const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
        const entries = await AsyncStorage.multiGet(keys);
        const values = entries.flatMap(([, ciphertext]) => cipher.decrypt<Value>(ciphertext ?? '') ?? []);
        return { values, unreadableCount: entries.length - values.length };
      }),
    read: (id) =>
      runInOrder(async () => {
        const ciphertext = await AsyncStorage.getItem(prefix + id);
        return ciphertext === null ? null : (await createCipher(accountId)).decrypt<Value>(ciphertext);
      }),
    write: (id, value) =>
      runInOrder(async () =>
        AsyncStorage.setItem(prefix + id, (await createCipher(accountId)).encrypt(value)),
      ),
    remove: (id) => runInOrder(() => AsyncStorage.removeItem(prefix + id)),
  };
}
