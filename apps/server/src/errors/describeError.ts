/** Returns the messages of `error` and its causes, for a terminal. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A refused connection to a host with several addresses is an AggregateError without a message.
  if (error instanceof AggregateError && error.message === '') return describeError(error.errors[0]);
  return error.cause === undefined ? error.message : `${error.message}: ${describeError(error.cause)}`;
}
