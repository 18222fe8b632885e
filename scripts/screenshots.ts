import path from 'node:path';
import { chromium, expect } from '@playwright/test';
import { signInOnPhone } from '../dev/headlessPhone';
import { BUILDING_FIRM, DEMO_PASSWORD, DEMO_USERS } from '../dev/seed/demoBusinesses';
import { confirmSignIn, getRow } from '../test/acceptance/desktop/desktopActions';
import buildApps from '../test/acceptance/support/buildApps';
import { DESKTOP_BUILD_DIRECTORY, ROOT_DIRECTORY } from '../test/acceptance/support/paths';
import { getButton, openTab, submitPassword, submitSmsCode } from '../test/acceptance/support/phoneActions';
import { servePhoneApp } from '../test/acceptance/support/servePhoneApp';
import { startSeededServer } from '../test/support/seededServer';
import { findChromiumPath } from './findChromiumPath';

/** Late in the year, so that the chart of Discounts has many months. */
const START_TIME = '2027-10-13T09:00:00Z';
const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'docs/images');
const PAGE_OPTIONS = { locale: 'en-GB', timezoneId: BUILDING_FIRM.details.timeZone };
const USER = { ...DEMO_USERS.both, password: DEMO_PASSWORD };

async function captureScreen(page, title) {
  await page.getByRole('heading', { name: title }).first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.mouse.move(0, 0);
  return page.screenshot({ animations: 'disabled' });
}

async function capturePhoneScreens(page, server) {
  await page.goto('/');
  await submitPassword(page, USER);
  await submitSmsCode(page, server, USER);
  const home = await captureScreen(page, BUILDING_FIRM.details.name);
  await getButton(page, 'Pay and save').click();
  const paymentRun = await captureScreen(page, 'Payment run');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discounts').click();
  const discounts = await captureScreen(page, 'Discounts');
  await getButton(page, 'Back').click();
  await openTab(page, 'Approvals');
  await page.getByRole('button', { name: DEMO_USERS.payer.displayName }).click();
  return [home, paymentRun, await captureScreen(page, /^Approval$/), discounts];
}

async function captureDesktopScreens(page, server) {
  await page.goto('/invoices');
  await confirmSignIn(page, await signInOnPhone(server, USER));
  const rows = getRow(page, 'discount ends').filter({ has: page.getByRole('checkbox', { disabled: false }) });
  for (const index of [0, 1, 2]) await rows.nth(index).getByRole('checkbox').click();
  await rows.nth(1).click();
  await rows.first().evaluate((row) => row.closest('div').scrollTo({ top: row.offsetTop - 4 * row.offsetHeight }));
  return [await captureScreen(page, 'Amounts')];
}

/** Writes the results of `captureScreens` side by side, each with an outline, on a transparent background. */
async function writeImage({ browser, server }, { fileName, baseURL, viewport, radius, captureScreens }) {
  const appPage = await browser.newPage({ ...PAGE_OPTIONS, baseURL, viewport });
  await appPage.clock.install({ time: server.clock.getNow() });
  const screens = await captureScreens(appPage, server);
  await appPage.close();
  const page = await browser.newPage(PAGE_OPTIONS);
  await page.setContent(`
    <style>
      body { display: flex; gap: 20px; width: max-content; height: ${viewport.height}px; margin: 0; padding: 2px; }
      img { border-radius: ${radius}px; outline: 1px solid #8886; }
    </style>
    ${screens.map((screen) => `<img src="data:image/png;base64,${screen.toString('base64')}">`).join('')}`);
  await page.locator('body').screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
  console.log(`Wrote docs/images/${fileName}`);
}

await buildApps();
const browser = await chromium.launch({
  executablePath: findChromiumPath(),
  args: ['--font-render-hinting=none', '--disable-lcd-text'],
});
const server = await startSeededServer({ startTime: START_TIME, config: { webDirectory: DESKTOP_BUILD_DIRECTORY } });
const phoneServer = await servePhoneApp(server.url);
const images = [
  {
    fileName: 'phone.png',
    baseURL: phoneServer.url,
    viewport: { width: 360, height: 740 },
    radius: 24,
    captureScreens: capturePhoneScreens,
  },
  {
    fileName: 'desktop.png',
    baseURL: server.url,
    viewport: { width: 1440, height: 820 },
    radius: 12,
    captureScreens: captureDesktopScreens,
  },
];
try {
  for (const image of images) await writeImage({ browser, server }, image);
} finally {
  await browser.close();
  await Promise.all([phoneServer.close(), server.close()]);
}
