import { defineConfig } from 'vitest/config';

const databaseTestOptions = { testTimeout: 60_000, hookTimeout: 120_000 };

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
        },
      },
      { test: { name: 'integration', include: ['test/integration/**/*.test.ts'], ...databaseTestOptions } },
      { test: { name: 'conformance', include: ['test/conformance/**/*.test.ts'], ...databaseTestOptions } },
      { test: { name: 'faults', include: ['test/faults/**/*.test.ts'], ...databaseTestOptions } },
    ],
  },
});
