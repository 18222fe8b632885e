import { buildDiscountTerms, issueInvoice, issueInvoices } from '../../factories/invoices';
import { buildInvoiceOrder, createPayee, submitOrder } from '../../factories/payments';
import { signInOnPhone } from '../../factories/phone';
import {
  downloadFile,
  enterPin,
  expect,
  expectNoAxeViolations,
  getButton,
  getPanel,
  getQrImage,
  getRow,
  openSection,
  readDisplayedCode,
  test,
} from './fixtures';

test('an invoice payment prepared on the desktop is signed on the phone by typed code', async ({
  server,
  firm,
  openSignedInDesktop,
  openSignedInPhone,
}) => {
  await issueInvoices(server, firm, [
    { number: 'A-1', ...buildDiscountTerms(firm) },
    { number: 'A-2', gross: '500.00' },
  ]);
  const phonePage = await openSignedInPhone(firm.owner);
  const page = await openSignedInDesktop('/invoices');
  await page.setViewportSize({ width: 1024, height: 700 });
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(page.getByText('2 selected · €1,480.00')).toBeVisible();
  await expect(getRow(page, 'A-1').getByText('€20.00 discount ends tomorrow')).toBeInViewport({ ratio: 1 });
  await page.getByRole('link', { name: 'Pay selected' }).click();

  await getButton(page.getByRole('listitem').filter({ hasText: 'A-2' }), 'Pay part').click();
  const amountField = page.getByLabel('Amount for A-2');
  await amountField.fill('500,01');
  await expect(getButton(page, 'Review')).toBeDisabled();
  await expect(amountField).toHaveAttribute('aria-invalid', 'true');
  await amountField.fill('200,50');
  await page.getByRole('link', { name: 'Home' }).click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByText('€299.50 stays open')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Review').click();
  const code = await readDisplayedCode(page);
  expect(await page.getByText('Draft saved').count()).toBe(0);
  await expectNoAxeViolations(page);
  expect(await firm.getBalances()).toEqual({ available: 10_000_000, booked: 10_000_000 });

  await getButton(phonePage, 'Scan QR code').click();
  await phonePage.getByLabel('Type the code').fill(code);
  await getButton(phonePage, 'Continue').click();
  await getButton(phonePage, 'Pay €1,180.50').click();
  await enterPin(phonePage);

  await expect(page.getByText('The bank has confirmed the payment.')).toBeVisible();
  expect(await firm.getBalances()).toEqual({ available: 9_881_950, booked: 9_881_950 });
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: 'View details' }).click();
  expect((await downloadFile(page, 'Remittance advice (PDF)')).text).toMatch(/^%PDF-/);
  await expectNoAxeViolations(page);
  await openSection(page, 'Invoices');
  await expect(getRow(page, 'A-2')).toContainText('€299.50');
  await expect(page.getByRole('checkbox', { name: 'Select A-2' })).not.toBeChecked();
  await openSection(page, 'Discounts');
  await expect(getRow(page, 'A-1')).toContainText('€20.00');
  await expect(page.getByRole('img', { name: 'Early payment €20.00' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('an approver scans the rendered code, and the desktop follows the decision', async ({
  server,
  firm,
  camera,
  openSignedInDesktop,
  openSignedInPhone,
}) => {
  const payerPhone = await signInOnPhone(server, firm.payer);
  await submitOrder(payerPhone, buildInvoiceOrder(firm, [await issueInvoice(server, firm, { gross: '6000.00' })]));
  const phonePage = await openSignedInPhone(firm.approver, { hasCameraAccess: true });
  const page = await openSignedInDesktop('/approvals', payerPhone);
  const failedUrls = [];
  page.on('response', (response) => response.status() >= 400 && failedUrls.push(response.url()));
  await getRow(page, '€6,000.00').click();
  await camera.showElement(getQrImage(page));
  await expectNoAxeViolations(page);

  await getButton(phonePage, 'Scan QR code').click();
  await expect(page.getByText('Code scanned')).toBeVisible();
  await getButton(phonePage, 'Approve €6,000.00').click();
  await enterPin(phonePage);

  await expect(getPanel(page, 'Approval')).toContainText('The bank has confirmed the payment.');
  await expect(page.getByText('Nothing to approve')).toBeVisible();
  expect((await firm.getBalances()).booked).toBe(9_400_000);
  expect(failedUrls).toEqual([]);
});

test('a payment run keeps the stated cash, accepts changes and goes to approval as one order', async ({
  server,
  firm,
  openSignedInDesktop,
}) => {
  const { today } = firm.getScope();
  await issueInvoices(
    server,
    firm,
    Array.from({ length: 70 }, () => ({ dueDate: today })),
  );
  const page = await openSignedInDesktop();
  await page.getByRole('link', { name: 'Start a payment run' }).click();
  await page.getByLabel('Cash to keep').fill('40,000');
  await expect(page.getByText('60 of 70 invoices')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Select INV' }).first().click();
  await expect(page.getByText('59 of 70 invoices')).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Review').click();

  const { orderId } = await firm.phone.api.qrCodes.scanCode({ code: await readDisplayedCode(page) });
  const { instruction } = await firm.phone.api.payments.getPayment({ paymentId: orderId });
  await submitOrder(firm.phone, { orderId, instruction });

  await expect(page.getByText('Sent for approval')).toBeVisible();
  await expect(getPanel(page, '2 payments').getByRole('img')).toHaveText(['€50,000.00', '€9,000.00']);
  await expect(getQrImage(page)).toBeVisible();
});

test('a transfer draft shows the payee verification, and can be reopened and discarded', async ({
  firm,
  openSignedInDesktop,
}) => {
  const page = await openSignedInDesktop('/payees');
  await expect(page.getByText('No payees yet')).toBeVisible();
  await createPayee(firm.phone, { name: 'Wrong Timber' });
  await getRow(page, 'Wrong Timber').click();
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: 'New payment' }).click();

  await page.getByLabel('Amount').fill('100,000.01');
  await expect(getButton(page, 'Review')).toBeDisabled();
  await expect(page.getByText('Insufficient funds').first()).toBeVisible();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save draft').click();
  await getRow(page, '€100,000.01').click();
  await page.getByRole('link', { name: 'Edit draft' }).click();
  await page.getByLabel('Amount').fill('250');
  await page.getByLabel('Execution date').fill('2020-01-01');
  await getButton(page, 'Review').click();
  await expect(page.getByLabel('Execution date')).toBeFocused();
  await page.getByLabel('Execution date').fill(firm.getScope().today);
  await getButton(page, 'Review').click();
  await expect(page.getByText('The name does not match the account')).toBeVisible();
  await expect(getQrImage(page)).toBeVisible();
  const { items } = await firm.phone.api.payments.listPayments({});
  expect(items).toMatchObject([{ status: 'draft', amount: { minorUnits: 25_000 } }]);

  await getButton(page, 'Discard draft').click();
  await getButton(page.getByRole('dialog'), 'Discard draft').click();
  await expect(page.getByText('No drafts')).toBeVisible();
});
