import { addDays } from '@bank/domain';
import { createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice } from '../../factories/invoices';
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

test('a part payment within the balance leaves the rest open', async ({ server, openSignedInPhone }) => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 50_000 } });
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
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
});

test('a payment scheduled past its discount is cancelled and never sent', async ({ server, openSignedInPhone }) => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
  const draft = buildInvoiceOrder(firm, [invoice], { executionDate: addDays(firm.getScope().today, 2) });
  await firm.phone.api.payments.saveDraft(draft);
  const page = await openSignedInPhone(firm.owner, { path: `/payments/${draft.orderId}` });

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
