import { createPublicKey, verify, type KeyObject } from 'node:crypto';
import { LRUCache } from 'lru-cache';

// Parsing a key costs more than verifying a signature with it.
const parsedKeys = new LRUCache<string, KeyObject>({ max: 20_000 });

/** Returns null unless `publicKey` is a P-256 key in base64 SPKI DER. */
export function parseDeviceKey(publicKey: string): KeyObject | null {
  try {
    const key = createPublicKey({ key: Buffer.from(publicKey, 'base64'), format: 'der', type: 'spki' });
    // Exporting throws for the point at infinity, whose details would abort the process on Node 20.
    key.export({ format: 'der', type: 'spki' });
    return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
  } catch {
    return null;
  }
}

function getDeviceKey(publicKey: string): KeyObject | null {
  const cachedKey = parsedKeys.get(publicKey);
  if (cachedKey) return cachedKey;
  const key = parseDeviceKey(publicKey);
  if (key) parsedKeys.set(publicKey, key);
  return key;
}

/** Verifies a base64 DER ECDSA `signature` over the SHA-256 of `payload`, on the thread pool. */
export function verifyDeviceSignature(publicKey: string, payload: string, signature: string): Promise<boolean> {
  const key = getDeviceKey(publicKey);
  if (!key) return Promise.resolve(false);
  return new Promise((resolve) => {
    verify('sha256', Buffer.from(payload), key, Buffer.from(signature, 'base64'), (error, isValid) => {
      resolve(!error && isValid);
    });
  });
}
