/** Evaluated before jest-expo replaces `fetch` with a version that needs native code. */
export const nodeFetch = globalThis.fetch;
