import { defineConfig } from 'vitest/config';

const databaseTestOptions = { testTimeout: 60_000, hookTimeout: 120_000 };
// Files share a worker's modules, which take longer to load than most tests take to run. So a test
// restores any global state that it changes, and uses vi.spyOn instead of vi.mock.
const sharedModuleOptions = { isolate: false, restoreMocks: true };

export default defineConfig({
  test: {
    // Each database test file holds a pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages/*,apps/server,apps/web}/src/**/*.test.{ts,tsx}'],
          testTimeout: 30_000,
          ...sharedModuleOptions,
        },
      },
      {
        test: {
          name: 'integration',
          include: ['test/integration/**/*.test.ts'],
          globalSetup: 'test/support/templateDatabase.ts',
          ...databaseTestOptions,
          ...sharedModuleOptions,
        },
      },
      { test: { name: 'conformance', include: ['test/conformance/**/*.test.ts'], ...databaseTestOptions } },
      { test: { name: 'faults', include: ['test/faults/**/*.test.ts'], ...databaseTestOptions } },
    ],
  },
});
