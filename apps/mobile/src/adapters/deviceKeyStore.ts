import { ClientError, type ClientErrorCode } from '@bank/client/api';
import type { DeviceKeyStore } from '@bank/client/auth';
import { createKeys, deleteKeys, isSensorAvailable, signWithOptions } from '@sbaiahmed1/react-native-biometrics';

// iOS and Android spell their codes differently.
const errorCodesByNativeCode: Partial<Record<string, ClientErrorCode>> = {
  USER_CANCEL: 'SIGNATURE_CANCELLED',
  USER_CANCELED: 'SIGNATURE_CANCELLED',
  SYSTEM_CANCEL: 'SIGNATURE_CANCELLED',
  SYSTEM_CANCELED: 'SIGNATURE_CANCELLED',
  PASSCODE_NOT_SET: 'SCREEN_LOCK_REQUIRED',
  NO_DEVICE_CREDENTIAL: 'SCREEN_LOCK_REQUIRED',
  KEY_NOT_FOUND: 'DEVICE_KEY_MISSING',
};

function toSignatureError(nativeCode = '', message = ''): ClientError {
  // Android's KeyPermanentlyInvalidatedException arrives with a generic code, so only its message identifies it.
  const code = /permanently invalidated/i.test(message) ? 'DEVICE_KEY_MISSING' : errorCodesByNativeCode[nativeCode];
  return new ClientError(code ?? 'SIGNATURE_FAILED', `signWithOptions failed with ${nativeCode}: ${message}`);
}

/** Keys live in the Secure Enclave or the Android Keystore. */
export const deviceKeyStore: DeviceKeyStore = {
  async createKey(keyAlias) {
    const { isDeviceSecure } = await isSensorAvailable();
    if (!isDeviceSecure) throw new ClientError('SCREEN_LOCK_REQUIRED', 'the device has no screen lock');
    const allowsDevicePin = true;
    return (await createKeys(keyAlias, 'ec256', undefined, allowsDevicePin)).publicKey;
  },
  async signPayload(keyAlias, payload, promptText) {
    // Without promptSubtitle, Android shows the library's English default.
    const options = { keyAlias, data: payload, promptTitle: promptText, promptSubtitle: '' };
    const result = await signWithOptions(options).catch((error: unknown) => {
      const { code, message } = error as { code?: string; message?: string };
      throw toSignatureError(code, message);
    });
    if (!result.success || !result.signature) throw toSignatureError(result.errorCode, result.error);
    return result.signature;
  },
  async deleteKey(keyAlias) {
    await deleteKeys(keyAlias);
  },
};
