import { maskIban } from '@bank/domain';
import { readFile } from 'node:fs/promises';
import { createSignedInFirm } from '../factories/firm';
import { buildDiscountTerms, issueAnnualRebate, issueInvoice } from '../factories/invoices';
import { buildInvoiceOrder, submitOrder } from '../factories/payments';
import { expect, expectNoAxeViolations, getButton, test } from './support/fixtures';

async function exportFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

test('Home leads with a discount at risk, and Discounts shows it once captured', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, { number: 'R-1', ...buildDiscountTerms(firm) });
  await issueInvoice(server, firm, { gross: '3000.00', ...buildDiscountTerms(firm, '2', -1) });
  await issueAnnualRebate(firm, '2026-12-15');
  const page = await openSignedInPhone(firm.payer, { timezoneId: 'America/Sao_Paulo' });
  const screen = page.getByRole('main');
  await expect(screen).toContainText('€20.00in discounts ends tomorrow');
  await expectNoAxeViolations(page);

  await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
  await page.getByRole('button', { name: 'Discounts this year' }).click();
  await expect(screen).toContainText('Captured€20.00Missed€60.00');
  await expect(page.getByRole('img', { name: 'Discounts by month. January 2027: 20.00 euros' })).toBeVisible();
  await expect(page.getByText('Annual rebate')).toBeHidden();
  await expectNoAxeViolations(page);

  await page.getByRole('tab', { name: 'Custom' }).click();
  await getButton(page, 'From: 1 Jan 2027').click();
  await getButton(page.getByRole('dialog'), 'Previous month').click();
  await expectNoAxeViolations(page);
  await getButton(page, '15').click();
  await expect(getButton(page, 'From: 15 Dec 2026')).toBeVisible();
  await expect(screen).toContainText('Saved in this period€95.00');

  await page.getByRole('button', { name: /^R-1/ }).click();
  await expect(screen).toContainText('Paid by transfer-€980.00Discount applied-€20.00Outstanding€0.00');
});

test('an account leads to its transactions and to month-end exports', async ({ server, openSignedInPhone }) => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, { number: 'R-1', issueDate: '2026-12-30' });
  await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
  const page = await openSignedInPhone(firm.payer);

  await getButton(page, 'Accounts').click();
  const account = page.getByRole('button', { name: maskIban(firm.accounts.EUR.iban) });
  await expect(account).toContainText('Available€99,000.00Booked€99,000.00');
  await expectNoAxeViolations(page);
  await account.click();
  await expect(page.getByRole('button', { name: 'R-1' })).toContainText('-€1,000.00');
  await expectNoAxeViolations(page);

  await getButton(page, 'Get a statement').click();
  await expect(page.getByText('1 Dec 2026 – 31 Dec 2026')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Invoices' }).click();
  expect(await exportFile(page, 'Export CSV')).toEqual({
    name: 'Invoices-2026-12-01-2026-12-31.csv',
    content: expect.stringContaining('R-1'),
  });

  await page.getByRole('tab', { name: 'This month' }).click();
  await page.getByRole('radio', { name: 'Account statement' }).click();
  await page.getByRole('radio', { name: 'camt.053' }).click();
  expect(await exportFile(page, 'Export camt.053')).toEqual({
    name: expect.stringMatching(/2027-01-01-2027-01-04\.xml$/),
    content: expect.stringContaining('<Amt Ccy="EUR">99000.00</Amt>'),
  });
});
