import type { ApiErrorCode, ApiErrorData } from '@bank/contract';

/** An expected failure. Its code, message and data are sent to the caller. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly data?: ApiErrorData,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function createNotFoundError(parameterName: string, value: string): ApiError {
  return new ApiError('NOT_FOUND', `${parameterName} ${value} does not exist`);
}
