import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

export function createToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For random secrets. A password needs `hashPassword`. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

export function computeHmac(key: string, message: string): Buffer {
  return createHmac('sha256', key).update(message).digest();
}

export function createRandomCode(length: number, alphabet = '0123456789'): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

/** Removes the spaces, dashes and invisible characters of a typed or pasted code. */
export function normalizeNumericCode(text: string): string {
  return text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}
