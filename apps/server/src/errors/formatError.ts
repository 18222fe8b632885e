const MAX_QUOTED_LENGTH = 80;

/** A file or message that violates its format or a limit. The message is meant for its sender. */
export class FormatError extends Error {
  override name = 'FormatError';
}

/** Quotes a value from the input for an error message. */
export function quoteValue(value: string): string {
  return JSON.stringify(value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}
