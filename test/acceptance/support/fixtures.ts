import { existsSync } from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { findChromiumPath } from '../../../scripts/findChromiumPath';
import { startSeededServer } from '../../support/seededServer';
import { startTestServer } from '../../support/testServer';
import { createFakeCamera } from './fakeCamera';
import { DESKTOP_BUILD_DIRECTORY } from './paths';
import { submitPassword, submitSmsCode } from './phoneActions';
import { servePhoneApp } from './servePhoneApp';

export { expect };
export { expectNoAxeViolations } from './accessibility';
export * from './phoneActions';

const PHONE_VIEWPORT = { width: 360, height: 740 };
const DESKTOP_VIEWPORT = { width: 1366, height: 800 };
// Chromium itself logs every refused or disconnected request. Status 5xx still fails the test.
const EXPECTED_NETWORK_LOG_PATTERN = /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/;

export const test = baseTest.extend({
  /** `test.use({ isSeeded: true })` loads the demo data of `npm run dev`. */
  isSeeded: [false, { scope: 'worker', option: true }],

  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
    async ({}, provide) => {
      const camera = createFakeCamera();
      await provide(camera);
      camera.close();
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, provide) => provide({ executablePath: findChromiumPath(), args: camera.chromiumArguments }),
    { scope: 'worker' },
  ],

  /** Shared by the tests of one worker; each test creates its own business. */
  server: [
    async ({ isSeeded }, provide) => {
      const webDirectory = existsSync(DESKTOP_BUILD_DIRECTORY) ? DESKTOP_BUILD_DIRECTORY : null;
      const server = await (isSeeded ? startSeededServer : startTestServer)({
        hasWorker: true,
        config: { webDirectory },
      });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  phoneUrl: [
    async ({ server }, provide) => {
      const phoneServer = await servePhoneApp(server.url);
      await provide(phoneServer.url);
      await phoneServer.close();
    },
    { scope: 'worker' },
  ],

  /** Opens a page in a new browser context. An exception or a console error on it fails the test. */
  openPage: async ({ browser, camera }, provide) => {
    const contexts = [];
    const errors = [];
    camera.clearImage();
    await provide(async (contextOptions) => {
      const context = await browser.newContext({ locale: 'en-GB', ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_NETWORK_LOG_PATTERN.test(message.text()))
          errors.push(message.text());
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'browser errors').toEqual([]);
  },

  /** Opens a freshly installed phone app. Without `hasCameraAccess`, the camera permission is denied. */
  openPhone: ({ openPage, phoneUrl }, provide) =>
    provide(async ({ path = '/', isRooted = false, hasCameraAccess = false, ...contextOptions } = {}) => {
      const permissions = hasCameraAccess ? ['camera'] : [];
      const page = await openPage({ baseURL: phoneUrl, viewport: PHONE_VIEWPORT, permissions, ...contextOptions });
      if (isRooted) await page.addInitScript(() => sessionStorage.setItem('isRooted', 'true'));
      await page.goto(path);
      return page;
    }),

  openSignedInPhone: ({ openPhone, server }, provide) =>
    provide(async (user, options?) => {
      const page = await openPhone(options);
      await submitPassword(page, user);
      await submitSmsCode(page, server, user);
      return page;
    }),

  openDesktop: ({ openPage, server }, provide) =>
    provide(async ({ path = '/', ...contextOptions } = {}) => {
      const page = await openPage({ baseURL: server.url, viewport: DESKTOP_VIEWPORT, ...contextOptions });
      await page.goto(path);
      return page;
    }),
});
