import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
/** Concurrent test runs need different values of ACCEPTANCE_OUTPUT_DIRECTORY. */
export const OUTPUT_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.ACCEPTANCE_OUTPUT_DIRECTORY ?? 'test-results');
export const PHONE_BUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'phone');
export const DESKTOP_BUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'desktop');
