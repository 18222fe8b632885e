import { ClientError } from '@bank/client/api';
import type { DeviceKeyStore } from '@bank/client/auth';
import type { SecureStorage } from '@bank/client/cache';
import { p256 } from '@noble/curves/nist.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/curves/utils.js';

/** The DER header that precedes an uncompressed P-256 point in a SubjectPublicKeyInfo. */
const SPKI_HEADER = hexToBytes('3059301306072a8648ce3d020106082a8648ce3d030107034200');

function encodeBase64(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes));
}

/** Makes real signatures with software keys. `requestPin` resolves to false when the user cancels. */
export function createFakeDeviceKeyStore(
  storage: SecureStorage,
  requestPin: (promptText: string) => Promise<boolean>,
): DeviceKeyStore {
  return {
    async createKey(keyAlias) {
      const secretKey = p256.utils.randomSecretKey();
      await storage.setItem(keyAlias, bytesToHex(secretKey));
      return encodeBase64(concatBytes(SPKI_HEADER, p256.getPublicKey(secretKey, false)));
    },
    async signPayload(keyAlias, payload, promptText) {
      const secretKey = await storage.getItem(keyAlias);
      if (secretKey === null) throw new ClientError('DEVICE_KEY_MISSING', `no key has the alias ${keyAlias}`);
      if (!(await requestPin(promptText))) throw new ClientError('SIGNATURE_CANCELLED');
      return encodeBase64(p256.sign(new TextEncoder().encode(payload), hexToBytes(secretKey), { format: 'der' }));
    },
    deleteKey: storage.removeItem,
  };
}
