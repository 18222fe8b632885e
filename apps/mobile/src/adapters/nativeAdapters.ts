import { getRandomValues, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import JailMonkey from 'jail-monkey';
import { Linking, Platform } from 'react-native';
import type { AppAdapters } from './appAdapters';
import { subscribeToConnectivity } from './connectivity';
import { deviceKeyStore } from './deviceKeyStore';
import { createFileStorage } from './fileStorage';
import { secureStorage } from './secureStorage';
import { deleteSharedFiles, shareFile } from './shareFile';

/** Only the production entry imports this module, because its libraries need native code. */
export function createNativeAdapters(): AppAdapters {
  deleteSharedFiles();
  return {
    deviceName: modelName ?? Platform.OS,
    // trustFall() would also flag an unrooted phone that has a mock-location app.
    isRooted: JailMonkey.isJailBroken(),
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    createId: randomUUID,
    // getRandomBytes of expo-crypto can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    secureStorage,
    fileStorage: createFileStorage(),
    deviceKeyStore,
    subscribeToConnectivity,
    saveFile: shareFile,
    openSystemSettings: () => Linking.openSettings(),
  };
}
