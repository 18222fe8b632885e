import { addDays } from '@bank/domain';
import { randomUUID } from 'node:crypto';
import { createFirm, createSignedInFirm } from '../factories/firm';
import { buildDiscountTerms, issueAnnualRebate, issueInvoices } from '../factories/invoices';
import { buildInvoiceOrder, submitOrder } from '../factories/payments';
import { expect, expectNoAxeViolations, getButton, openTab, test } from './support/fixtures';

function getCheckbox(page, number) {
  return page.getByRole('checkbox', { name: `Select ${number}`, exact: true });
}

test('acceptance 05: a queried invoice cannot be selected', async ({ server, openSignedInPhone }) => {
  const firm = await createSignedInFirm(server);
  const page = await openSignedInPhone(firm.payer);
  await openTab(page, 'Invoices');
  await expect(page.getByText('No invoices yet')).toBeVisible();

  const [invoice] = await issueInvoices(server, firm, [{ number: 'R-1' }]);
  await firm.phone.api.invoiceQueries.createQuery({
    invoiceId: invoice.id,
    queryId: randomUUID(),
    reason: 'quantity',
    message: 'Two pallets are missing.',
  });
  await page.getByRole('tab', { name: 'Queried 1' }).click();

  await expect(getCheckbox(page, 'R-1')).toBeDisabled();
  await getCheckbox(page, 'R-1').click({ force: true });
  await expect(getCheckbox(page, 'R-1')).not.toBeChecked();
  await expect(getButton(page, 'Pay selected')).toBeHidden();
  await expectNoAxeViolations(page);
});

test('acceptance 06: invoices in two currencies cannot be selected together', async ({ server, openSignedInPhone }) => {
  const firm = await createFirm(server);
  await issueInvoices(server, firm, [{ number: 'EUR-1' }, { number: 'USD-1', currency: 'USD' }]);
  const page = await openSignedInPhone(firm.owner);
  await openTab(page, 'Invoices');

  await getCheckbox(page, 'EUR-1').click();
  await getCheckbox(page, 'USD-1').click();

  await expect(page.getByText('Choose invoices in one currency')).toBeVisible();
  await expect(getCheckbox(page, 'USD-1')).not.toBeChecked();
  await expect(page.getByText('1 selected · €1,000.00')).toBeVisible();
});

test('the selection survives tabs and search, and drops an invoice that a colleague pays', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server);
  const [discounted, overdue] = await issueInvoices(server, firm, [
    { number: 'OPEN-1', ...buildDiscountTerms(firm) },
    { number: 'LATE-1', gross: '250.50', dueDate: addDays(firm.getScope().today, -1) },
  ]);
  const page = await openSignedInPhone(firm.payer);
  await openTab(page, 'Invoices');

  await getCheckbox(page, 'OPEN-1').click();
  await page.getByRole('searchbox').fill(' late ');
  await getCheckbox(page, 'LATE-1').click();
  await page.getByRole('tab', { name: 'Open 1' }).click();
  await expect(getCheckbox(page, 'OPEN-1')).toBeChecked();
  await expect(page.getByText('2 selected · €1,230.50')).toBeVisible();
  await expectNoAxeViolations(page);

  await submitOrder(firm.phone, buildInvoiceOrder(firm, [overdue]));
  await expect(page.getByText('1 selected · €980.00')).toBeVisible();
  await getButton(page, 'Pay selected').click();
  await expect(page).toHaveURL(`/pay/invoices?ids=${discounted.id}`);
});

test('acceptance 11: offline, invoices come from the cache and cannot be paid', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createFirm(server);
  const { today } = firm.getScope();
  const overridesList = Array.from({ length: 60 }, (_, index) => ({
    number: `R-${100 + index}`,
    dueDate: addDays(today, index),
  }));
  await issueInvoices(server, firm, overridesList);
  await issueAnnualRebate(firm, today);
  const page = await openSignedInPhone(firm.owner);
  const screen = page.getByRole('main');
  // The last request of each prefetch chain has completed.
  await page.waitForFunction(() =>
    ['/api/unpaid-invoice-details?cursor=', '/api/discounts?'].every((path) =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes(path)),
    ),
  );

  await page.context().setOffline(true);
  await openTab(page, 'Invoices');
  await expect(screen.getByRole('status')).toHaveText(/as of .*\d\d:\d\d/);
  await getCheckbox(page, 'R-100').click();
  await expect(getButton(page, 'Pay selected')).toBeDisabled();
  await expect(screen.getByText("You're offline")).toBeVisible();
  await expectNoAxeViolations(page);

  await test.step('an invoice of the second page is searchable and readable', async () => {
    await page.getByRole('searchbox').fill('r-159');
    await page.getByRole('button', { name: /^R-159/ }).click();
    await expect(screen.getByText('Portland cement 25 kg')).toBeVisible();
    await expect(getButton(page, 'Pay')).toBeDisabled();
    await expect(getButton(page, 'Query')).toBeDisabled();
    await expect(screen.getByText("You're offline")).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('discounts are readable without having been opened', async () => {
    await openTab(page, 'Home');
    await getButton(page, 'Discounts').click();
    await expect(screen.getByText('Annual rebate')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await page.context().setOffline(false);
  await openTab(page, 'Invoices');
  await expect(getButton(page, 'Pay selected')).toBeEnabled();
});
