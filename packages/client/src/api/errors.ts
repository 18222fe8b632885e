import { isApiErrorCode, type ApiErrorCode, type ApiErrorData } from '@bank/contract';
import { ORPCError } from '@orpc/client';

export type ClientErrorCode =
  /** The request was never sent. */
  | 'OFFLINE'
  /** The request may or may not have taken effect. */
  | 'NO_RESPONSE'
  | 'SIGNATURE_CANCELLED'
  | 'SIGNATURE_FAILED'
  | 'SCREEN_LOCK_REQUIRED'
  | 'DEVICE_KEY_MISSING'
  | 'UNEXPECTED';

/** A failure that the server did not report. */
export class ClientError extends Error {
  readonly code: ClientErrorCode;

  constructor(code: ClientErrorCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ClientError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode | ClientErrorCode {
  if (error instanceof ClientError) return error.code;
  const code = error instanceof ORPCError ? String(error.code) : '';
  return isApiErrorCode(code) ? code : 'UNEXPECTED';
}

export function getErrorData(error: unknown): ApiErrorData {
  return error instanceof ORPCError ? ((error.data as ApiErrorData | undefined) ?? {}) : {};
}

/** True when the server refused the request. After any other error, a write may have been committed. */
export function isServerRefusal(error: unknown): boolean {
  return error instanceof ORPCError && error.status < 500;
}

/** True when the server refused the session or its request rate, whatever the request contained. */
export function isAccessRefusal(error: unknown): boolean {
  return error instanceof ORPCError && [401, 429].includes(error.status);
}
