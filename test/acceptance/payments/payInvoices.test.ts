import { addDays } from '@bank/domain';
import { createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice, issueInvoices } from '../../factories/invoices';
import { buildInvoiceOrder } from '../../factories/payments';
import { expect, expectNoAxeViolations, getButton, openTab, test } from '../support/fixtures';
import {
  confirmWithPin,
  expectHeading,
  expectTexts,
  getField,
  listPayments,
  listProcessorCalls,
} from './paymentActions';

test('acceptance 04: paying 1,000.00 at 2% costs 980.00 and records the discount', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 500_000 } });
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
  const page = await openSignedInPhone(firm.owner);

  await openTab(page, 'Invoices');
  await page.getByRole('checkbox', { name: invoice.number }).click();
  await getButton(page, 'Pay selected').click();
  await expectTexts(page, ['Total debit', '€980.00', '-€20.00']);
  await expectNoAxeViolations(page);
  await confirmWithPin(page, 'Pay €980.00');

  await expectHeading(page, 'Paid');
  await expectNoAxeViolations(page);
  expect(await firm.phone.api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({ status: 'paid' });
  expect(await firm.getBalances()).toEqual({ available: 402_000, booked: 402_000 });
  await page.goto('/discounts');
  const discountRow = page.getByRole('button', { name: invoice.number });
  await expect(discountRow).toContainText('€20.00');
  await expect(discountRow).toContainText('Early payment');
});

test('a part payment leaves the rest open, and credit and a run settle it', async ({ server, openSignedInPhone }) => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 50_000 } });
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
  const draft = buildInvoiceOrder(firm, [invoice]);
  await firm.phone.api.payments.saveDraft(draft);
  const page = await openSignedInPhone(firm.owner, { path: `/pay/invoices?ids=${invoice.id}` });
  await expectTexts(page, ['Insufficient funds']);
  await expect(getButton(page, 'Pay €980.00')).toBeDisabled();

  await getButton(page, `Pay part of ${invoice.number}`).click();
  await getField(page, `Amount for ${invoice.number}`).fill('400,50');
  await expectTexts(page, [/^€599.50 stays open/]);
  await confirmWithPin(page, 'Pay €400.50');

  await expectHeading(page, 'Paid');
  expect(await firm.phone.api.invoices.getInvoice({ invoiceId: invoice.id })).toMatchObject({
    status: 'part_paid',
    outstanding: { minorUnits: 59_950 },
  });

  await test.step('a run offers unused credit in each currency, and remembers the cash to keep', async () => {
    await issueInvoices(server, firm, [
      { number: 'USD-1', currency: 'USD' },
      { documentType: 'credit_note', currency: 'USD', gross: '45.00' },
      { documentType: 'credit_note', gross: '550.00' },
    ]);
    await page.goto('/pay/run');
    await expect(getButton(page, 'Apply US$45.00 to USD-1')).toBeVisible();
    await getButton(page, `Apply €550.00 to ${invoice.number}`).click();
    await getButton(page, 'Apply €550.00 credit').click();
    await expectTexts(page, ['1 of 2 invoices', '€29.50']);

    await page.getByRole('button', { name: 'Keep €0.00' }).click();
    await getField(page, 'Cash to keep').fill('50');
    await getButton(page, 'Review').click();
    await confirmWithPin(page, 'Pay €29.50');
    await expectHeading(page, 'Paid');
    await page.goto('/pay/run');
    await expect(page.getByRole('button', { name: 'Keep €50.00' })).toBeVisible();
  });

  await test.step('Review explains why an outdated draft cannot be paid', async () => {
    await page.goto(`/pay/review?draftId=${draft.orderId}`);
    await expectTexts(page, ['This payment needs a change', 'Invoice already paid', 'Edit draft']);
    await expectNoAxeViolations(page);
  });
});

test('a payment scheduled past its discount is cancelled and never sent', async ({ server, openSignedInPhone }) => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
  const draft = buildInvoiceOrder(firm, [invoice], { executionDate: addDays(firm.getScope().today, 2) });
  await firm.phone.api.payments.saveDraft(draft);
  const page = await openSignedInPhone(firm.owner, { path: `/payments/${draft.orderId}` });

  await expect(page.getByRole('button', { name: invoice.number })).toContainText('€1,000.00');
  await getButton(page, 'Edit draft').click();
  await expectTexts(page, [/^This date loses €20.00 in discounts/]);
  await confirmWithPin(page, 'Pay €1,000.00');
  await expectHeading(page, 'Scheduled');
  await getButton(page, 'View details').click();
  await getButton(page, 'Cancel payment').click();
  await getButton(page.getByRole('dialog'), 'Cancel payment').click();

  await expectTexts(page, ['Cancelled', 'Start again']);
  await expectNoAxeViolations(page);
  expect(await listPayments(firm)).toMatchObject([{ id: draft.orderId, status: 'cancelled' }]);
  expect(listProcessorCalls(server, draft.orderId)).toEqual([]);
});

test('an invoice that changes during the PIN prompt reopens Review with the new total', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server);
  const { id, number } = await issueInvoice(server, firm);
  const page = await openSignedInPhone(firm.owner, { path: `/pay/invoices?ids=${id}` });
  await page.route(
    '**/submit',
    async (route) => {
      await issueInvoice(server, firm, { number, gross: '1200.00' });
      await route.continue();
    },
    { times: 1 },
  );

  await confirmWithPin(page, 'Pay €1,000.00');
  await expectTexts(page, ['The details have changed']);
  expect(await listPayments(firm)).toEqual([]);
  await confirmWithPin(page, 'Pay €1,200.00');

  await expectHeading(page, 'Paid');
  expect(await listPayments(firm)).toMatchObject([{ amount: { minorUnits: 120_000 } }]);
});
