import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { OUTPUT_DIRECTORY } from './test/acceptance/support/paths';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: './test/acceptance/support/buildApps.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'artifacts'),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
