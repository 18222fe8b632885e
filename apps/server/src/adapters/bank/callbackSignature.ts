import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ProcessorCallback } from '../../ports/paymentProcessor';

const MAX_CLOCK_SKEW_SECONDS = 300;

/** X-Signature is the hexadecimal HMAC-SHA256 of "<X-Timestamp>.<body>"; X-Timestamp is in Unix seconds. */
export function isCallbackAuthentic({ headers, body }: ProcessorCallback, secret: string, now: Date): boolean {
  const timestamp = String(headers['x-timestamp']);
  const signature = String(headers['x-signature']);
  if (!/^\d{1,12}$/.test(timestamp) || !/^[\da-f]{64}$/i.test(signature)) return false;
  if (Math.abs(now.getTime() / 1000 - Number(timestamp)) > MAX_CLOCK_SKEW_SECONDS) return false;
  const expectedSignature = createHmac('sha256', secret).update(`${timestamp}.`).update(body).digest();
  return timingSafeEqual(expectedSignature, Buffer.from(signature, 'hex'));
}
