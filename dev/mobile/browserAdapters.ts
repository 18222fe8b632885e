import type { DownloadedFile } from '@bank/client/api';
import type { AppAdapters } from '@bank/mobile/src/adapters/appAdapters';
import { createFakeFileStorage, createFakeSecureStorage } from './browserStorage';
import { createFakeDeviceKeyStore } from './fakeDeviceKeyStore';
import { startSimulatorControls } from './simulatorControls';
import { openSystemSettings, requestPin } from './systemDialogs';

/** Stands in for the share sheet. */
function downloadFile({ fileName, mediaType, content }: DownloadedFile): void {
  const href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export function createBrowserAdapters(deviceIndex: number): AppAdapters {
  const namespace = `device-${deviceIndex}`;
  const deviceName = `Browser phone ${deviceIndex + 1}`;
  return {
    ...startSimulatorControls(deviceName),
    deviceName,
    languageTags: navigator.languages,
    createId: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    secureStorage: createFakeSecureStorage(namespace),
    fileStorage: createFakeFileStorage(namespace),
    deviceKeyStore: createFakeDeviceKeyStore(createFakeSecureStorage(`${namespace}/keys`), requestPin),
    saveFile: downloadFile,
    openSystemSettings,
  };
}
