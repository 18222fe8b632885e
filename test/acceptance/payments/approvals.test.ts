import { createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice, issueInvoices } from '../../factories/invoices';
import { buildInvoiceOrder, submitOrder } from '../../factories/payments';
import { enterPin, expect, expectNoAxeViolations, getButton, submitPassword, test } from '../support/fixtures';
import { reopenWithFakeClock } from '../support/pageClock';
import {
  confirmWithPin,
  expectHeading,
  expectTexts,
  getField,
  listPayments,
  listProcessorCalls,
  openTransferForm,
  reviewTransfer,
} from './paymentActions';

async function createPendingOrder(server) {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, { gross: '6000.00', ...buildDiscountTerms(firm) });
  const { orderId } = await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
  return { firm, orderId, invoice };
}

test('acceptance 07: 6,000 EUR above a limit of 5,000 appears in the Approvals list', async ({
  server,
  openSignedInPhone,
}) => {
  const { firm, page } = await openTransferForm({ server, openSignedInPhone }, { name: 'Close Timber' });
  const verificationText = 'Close match: the account belongs to Close Timber GmbH';
  await reviewTransfer(page, '6,000');
  await expectTexts(page, ['After you confirm, it goes to Clara Roth to approve.', verificationText]);
  await expectNoAxeViolations(page);
  await confirmWithPin(page, 'Pay €6,000.00');
  await expectHeading(page, 'Sent for approval');
  expect(await listPayments(firm)).toMatchObject([{ status: 'pending_approval' }]);

  const approverPage = await openSignedInPhone(firm.approver, { path: '/approvals' });
  await expect(approverPage.getByRole('group', { name: 'Close Timber' })).toContainText('€6,000.00');
  await expectNoAxeViolations(approverPage);

  await test.step('the approver reads the warnings before signing, and the creator sees the result', async () => {
    await getButton(approverPage, 'Approve').click();
    await expectTexts(approverPage, ['First payment to this account', verificationText]);
    await expectNoAxeViolations(approverPage);
    await confirmWithPin(approverPage, 'Approve €6,000.00');
    await expectHeading(page, 'Paid');
  });
});

test('acceptance 08: a rejected payment never reaches the processor', async ({ server, openSignedInPhone }) => {
  const { firm, orderId } = await createPendingOrder(server);
  const page = await openSignedInPhone(firm.approver, { path: '/approvals' });

  await reopenWithFakeClock(page, '/approvals');
  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('Delivery was incomplete');
  await expectNoAxeViolations(page);
  await page.clock.fastForward('05:01');
  await submitPassword(page, firm.approver);
  await expect(getField(page, 'Reason')).toHaveValue('Delivery was incomplete');
  await getButton(page, 'Reject payment').click();
  await expectTexts(page, ['Nothing to approve']);

  await page.goto(`/approvals/${orderId}`);
  await expectHeading(page, 'Rejected');
  await getButton(page, 'View details').click();
  await expectTexts(page, ['Clara Roth: “Delivery was incomplete”']);
  await server.runJobs();
  expect(await listPayments(firm)).toMatchObject([{ status: 'rejected' }]);
  expect(listProcessorCalls(server, orderId)).toEqual([]);
});

test('the link in the approval SMS survives sign-in, and a row without warnings is approved directly', async ({
  server,
  openSignedInPhone,
}) => {
  const { firm, orderId, invoice } = await createPendingOrder(server);
  const findSms = () => server.smsSender.messages.find(({ phone }) => phone === firm.approver.phone)?.text;
  await expect.poll(findSms).toContain('Approval needed');
  const [, route] = findSms().split(server.dependencies.config.appLinkPrefix);

  const page = await openSignedInPhone(firm.approver, { path: `/${route}` });
  await expectTexts(page, ['Approve €5,880.00', invoice.number, /to keep €120.00 in discounts$/]);

  await page.goto('/approvals');
  await confirmWithPin(page, 'Approve');
  await expectHeading(page, 'Paid');
  expect(listProcessorCalls(server, orderId)).toMatchObject([{ amount: { minorUnits: 588_000 } }]);
});

test('300 invoices are paid from Home in three taps and the PIN, and approved with one scan', async ({
  server,
  camera,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server, { balances: { EUR: 3_000_000 } });
  await issueInvoices(server, firm, Array(300).fill({ gross: '100.00', ...buildDiscountTerms(firm) }));
  const page = await openSignedInPhone(firm.payer);

  await getButton(page, 'Pay and save').click();
  await expectTexts(page, ['300 of 300 invoices', 'Saves €600.00']);
  await expectNoAxeViolations(page);
  await getButton(page, 'Review').click();
  await getButton(page, 'Pay €29,400.00').click();
  await enterPin(page);
  await expectHeading(page, 'Sent for approval');

  const approverPage = await openSignedInPhone(firm.approver, { hasCameraAccess: true });
  const [{ orderId }] = await listPayments(firm);
  camera.showQrCode((await firm.phone.api.qrCodes.createApprovalCode({ orderId })).payload);
  await getButton(approverPage, 'Scan QR code').click();
  await confirmWithPin(approverPage, 'Approve €29,400.00');

  await expectHeading(page, 'Paid');
  await expectTexts(page, ['You saved €600.00']);
  expect(await listPayments(firm)).toMatchObject(Array(6).fill({ status: 'executed', invoiceCount: 50 }));
  expect(await firm.getBalances()).toEqual({ available: 60_000, booked: 60_000 });
});
