import { randomBytes, randomUUID } from 'node:crypto';
import { ClientError } from '@bank/client/api';
import { createDeviceKey } from '../../dev/deviceKey';

/** The adapters of one phone, in memory. Passing the same object to a new client simulates a restart. */
export function createMemoryAdapters(overrides = {}) {
  const secureItems = new Map();
  const files = new Map();
  const privateKeys = new Map();
  const connectivityListeners = new Set();
  let isOnline = true;

  return {
    secureItems,
    files,
    privateKeys,
    deviceName: 'Test phone',
    isRooted: false,
    languageTags: ['en-GB'],
    createId: () => randomUUID(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      async setItem(key, value) {
        // The limits of expo-secure-store.
        if (!/^[\w.-]+$/.test(key) || value.length > 2048) throw new Error(`secure storage refuses the item "${key}"`);
        secureItems.set(key, value);
      },
      removeItem: async (key) => void secureItems.delete(key),
    },
    fileStorage: {
      listFileNames: async () => [...files.keys()],
      readFile: async (fileName) => files.get(fileName) ?? null,
      writeFile: async (fileName, content) => void files.set(fileName, content),
      deleteFile: async (fileName) => void files.delete(fileName),
    },
    deviceKeyStore: {
      async createKey(keyAlias) {
        privateKeys.set(keyAlias, createDeviceKey());
        return privateKeys.get(keyAlias).publicKey;
      },
      async signPayload(keyAlias, payload) {
        if (!privateKeys.has(keyAlias)) throw new ClientError('DEVICE_KEY_MISSING');
        return privateKeys.get(keyAlias).signPayload(payload);
      },
      deleteKey: async (keyAlias) => void privateKeys.delete(keyAlias),
    },
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => connectivityListeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of connectivityListeners) listener(isOnline);
    },
    saveFile: () => undefined,
    showToast: () => undefined,
    openSystemSettings: async () => undefined,
    ...overrides,
  };
}
