import { buildTransferOrder, submitOrder } from '../../factories/payments';
import { expect, expectNoAxeViolations, getButton, test } from '../support/fixtures';
import {
  confirmWithPin,
  expectHeading,
  expectTexts,
  listPayments,
  listProcessorCalls,
  openTransferForm,
  reviewTransfer,
} from './paymentActions';

test('a lost response is resolved after a restart, without a second payment', async ({ server, openSignedInPhone }) => {
  const { firm, page } = await openTransferForm({ server, openSignedInPhone });
  await page.route('**/submit', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.route('**/resolve', (route) => route.abort());
  await reviewTransfer(page, '250');
  await confirmWithPin(page, 'Pay €250.00');
  await expectTexts(page, ['Checking your last payment']);

  await page.reload();
  await expectTexts(page, ['Checking your last payment']);
  await expect(getButton(page, 'Pay €250.00')).toBeHidden();
  await page.unroute('**/resolve');

  await expectHeading(page, 'Paid');
  const payments = await listPayments(firm);
  expect(payments).toMatchObject([{ status: 'executed' }]);
  expect(listProcessorCalls(server, payments[0].id)).toHaveLength(1);
});

test('a lost request leaves a draft, and is refused when it arrives late', async ({ server, openSignedInPhone }) => {
  const { firm, page } = await openTransferForm({ server, openSignedInPhone });
  await page.route('**/submit', (route) => route.abort(), { times: 1 });
  await reviewTransfer(page, '250');
  const [lostRequest] = await Promise.all([page.waitForRequest('**/submit'), confirmWithPin(page, 'Pay €250.00')]);
  await expectTexts(page, ['Your payment did not reach the bank. It is saved as a draft.']);

  const lateResponse = await page.request.fetch(lostRequest);
  expect(await lateResponse.json()).toMatchObject({ code: 'SUBMISSION_ABANDONED' });
  expect(await listPayments(firm)).toMatchObject([{ status: 'draft' }]);

  await confirmWithPin(page, 'Pay €250.00');
  await expectHeading(page, 'Paid');
  expect(await listPayments(firm)).toMatchObject([{ status: 'executed' }]);
});

test('a rejected submission shows a toast and leaves a draft that can be discarded', async ({
  server,
  openSignedInPhone,
}) => {
  const { firm, payee, page } = await openTransferForm({ server, openSignedInPhone });
  await reviewTransfer(page, '8000');
  await expect(getButton(page, 'Pay €8,000.00')).toBeEnabled();
  await submitOrder(firm.phone, buildTransferOrder(firm, payee, 500_000));

  await confirmWithPin(page, 'Pay €8,000.00');
  await expectTexts(page, [/^Insufficient funds\s+Nothing was sent/]);

  await page.goto('/payments');
  await expectTexts(page, ['Draft']);
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: /Draft$/ }).click();
  await getButton(page, 'Discard draft').click();
  await getButton(page.getByRole('dialog'), 'Discard draft').click();
  await expectHeading(page, 'Payments');
  expect(await listPayments(firm)).toMatchObject([{ amount: { minorUnits: 500_000 } }]);
});
