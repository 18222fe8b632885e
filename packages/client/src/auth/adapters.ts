import type { StorageAdapters } from '../cache';
import type { PlatformAdapters } from '../session';

/** P-256 keys that only the device PIN or biometrics unlock. An expected failure rejects with a ClientError. */
export interface DeviceKeyStore {
  /** Returns the public key as base64 SPKI DER. */
  createKey: (keyAlias: string) => Promise<string>;
  /** Returns the base64 DER signature over the SHA-256 of `payload`. */
  signPayload: (keyAlias: string, payload: string, promptText: string) => Promise<string>;
  deleteKey: (keyAlias: string) => Promise<void>;
}

export interface PhoneAdapters extends PlatformAdapters, StorageAdapters {
  deviceName: string;
  isRooted: boolean;
  deviceKeyStore: DeviceKeyStore;
}
