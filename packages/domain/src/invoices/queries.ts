export const QUERY_REASONS = ['price', 'quantity', 'not_received', 'other'] as const;
export type QueryReason = (typeof QUERY_REASONS)[number];

export const QUERY_STATUSES = ['open', 'answered', 'closed'] as const;
export type QueryStatus = (typeof QUERY_STATUSES)[number];

export const MIN_QUERY_MESSAGE_LENGTH = 10;
export const MAX_QUERY_MESSAGE_LENGTH = 1000;

/** Counts the code points of `message` without its surrounding whitespace. */
export function countMessageCharacters(message: string): number {
  return Array.from(message.trim()).length;
}
