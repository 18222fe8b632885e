export type ParseResult<T, ErrorCode extends string = string> =
  { ok: true; value: T } | { ok: false; errorCode: ErrorCode };

export function createSuccess<T>(value: T): { ok: true; value: T } {
  return { ok: true, value };
}

export function createFailure<ErrorCode extends string>(errorCode: ErrorCode): { ok: false; errorCode: ErrorCode } {
  return { ok: false, errorCode };
}
