import { issueInvoice } from '../../factories/invoices';
import {
  downloadFile,
  expect,
  expectNoAxeViolations,
  getButton,
  getPanel,
  getRow,
  openSection,
  test,
} from './fixtures';

test('an account leads to its transactions and to month-end files', async ({ server, firm, openSignedInDesktop }) => {
  const invoice = await issueInvoice(server, firm, { issueDate: firm.getScope().today });
  const page = await openSignedInDesktop();
  await expect(getPanel(page, 'Open invoices')).toContainText('€1,000.00');
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: 'Balances' }).click();
  await getRow(page, '+€100,000.00').click();
  await expectNoAxeViolations(page);

  await page.getByRole('link', { name: 'Get a statement' }).click();
  await page.getByRole('radio', { name: 'This month' }).check();
  await page.getByRole('radio', { name: 'camt.053' }).check();
  expect((await downloadFile(page, 'Export camt.053')).text).toContain(`<IBAN>${firm.accounts.EUR.iban}</IBAN>`);
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Invoices' }).check();
  expect((await downloadFile(page, 'Export CSV')).text).toContain(invoice.number);
});

test('settings take effect and outlast a reload', async ({ firm, openSignedInDesktop }) => {
  const page = await openSignedInDesktop('/settings');
  await page.getByRole('switch', { name: 'Discounts', exact: true }).click();
  await getButton(page, 'Move Balances down').click();
  await expect(getButton(page, 'Move Invoices up')).toBeDisabled();
  await expect(getButton(page, 'Move Balances down')).toBeFocused();
  await page.getByRole('switch', { name: 'Query answered' }).click();
  await page.getByLabel('Default account').selectOption(firm.accounts.EUR.id);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect
    .poll(() => firm.phone.api.preferences.getPreferences())
    .toMatchObject({ language: 'de', defaultAccountId: firm.accounts.EUR.id, notifications: { queryAnswered: false } });
  await expectNoAxeViolations(page);

  await page.goto('/');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([/Rechnungen/, /Kontost/, /Freigaben/]);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(14, 16, 18)');
});

test('a page recovers from an error, and offline it stays readable but cannot pay', async ({
  server,
  firm,
  openSignedInDesktop,
}) => {
  const invoice = await issueInvoice(server, firm);
  const page = await openSignedInDesktop('/unknown');
  await expect(page.getByRole('heading', { name: "This page doesn't exist" })).toBeVisible();
  const json = { defined: false, code: 'TOO_MANY_REQUESTS', status: 429, message: 'rate limit exceeded' };
  await page.route(/\/api\/(invoices|accounts)(\?|$)/, (route) => route.fulfill({ status: 429, json }));
  await openSection(page, 'Invoices');
  await expect(page.getByText("This didn't load")).toBeVisible();
  await page.getByRole('link', { name: 'Payment run' }).click();
  await expect(page).toHaveTitle(/^Payment run/);
  await expect(page.getByText("This didn't load")).toBeVisible();
  await openSection(page, 'Invoices');
  await expect(getButton(page, 'Try again')).toBeEnabled();
  await expectNoAxeViolations(page);
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await page.getByRole('checkbox', { name: `Select ${invoice.number}` }).click();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline · as of /)).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getButton(page, 'Pay selected')).toBeDisabled();
  await expect(getRow(page, invoice.number)).toBeVisible();
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(page.getByText('Not available offline')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('No paid invoices')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Pay selected' })).toBeVisible();
});
