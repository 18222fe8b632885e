import { addDays } from '@bank/domain';
import { readFile } from 'node:fs/promises';
import { createFirm, createSignedInFirm } from '../factories/firm';
import { issueInvoice, issueInvoices } from '../factories/invoices';
import { buildInvoiceOrder, submitOrder } from '../factories/payments';
import { expect, expectNoAxeViolations, getButton, openTab, test } from './support/fixtures';

async function openInvoice(page, { number }) {
  await openTab(page, 'Invoices');
  await page.getByRole('button', { name: number }).click();
  await expect(page.getByRole('heading', { name: number })).toBeVisible();
}

function buildCementLines(unitPrice) {
  return [{ sku: 'CEM-25', description: 'Cement', qty: '100', unitPrice }];
}

test('a price rise is queried, answered, credited and closed', async ({ server, openSignedInPhone }) => {
  const firm = await createFirm(server);
  const issueDate = addDays(firm.getScope().today, -20);
  await issueInvoice(server, firm, { number: 'R-1', issueDate, gross: '800.00', lines: buildCementLines('8.00') });
  const invoice = await issueInvoice(server, firm, { number: 'R-2', lines: buildCementLines('10.00') });
  const page = await openSignedInPhone(firm.owner);
  const screen = page.getByRole('main');
  await openInvoice(page, invoice);

  await expect(page.getByText('Price up 25% from €8.00 on R-1')).toBeVisible();
  await getButton(page, 'Query this price').click();
  await expect(page.getByRole('radio', { name: 'Price' })).toBeChecked();
  await expectNoAxeViolations(page);
  await getButton(page, 'Send query').click();
  await expect(screen.getByText('Awaiting reply')).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeDisabled();
  const [query] = (await firm.supplierApi.listQueries({})).items;
  expect(query).toMatchObject({ reason: 'price', line: { sku: 'CEM-25' }, message: expect.stringContaining('€10.00') });

  await firm.supplierApi.answerQuery({ queryId: query.id, author: 'Sales desk', text: 'List prices rose.' });
  await expect(screen.getByText('List prices rose.')).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeEnabled();
  await expectNoAxeViolations(page);

  await getButton(page, 'Reply').click();
  await page.getByLabel('Your reply').fill('Our contract fixes the price.');
  await getButton(page, 'Send reply').click();
  await expect(screen.getByText('Our contract fixes the price.')).toBeVisible();
  await expect(getButton(page, 'Pay')).toBeDisabled();

  await issueInvoice(server, firm, {
    documentType: 'credit_note',
    number: 'CN-1',
    referencedNumber: 'R-2',
    gross: '200.00',
  });
  await expect(screen.getByText('Credit note CN-1')).toBeVisible();
  await getButton(page, 'Close query').click();
  await getButton(page.getByRole('dialog'), 'Close query').click();
  await expect(getButton(page, 'Pay')).toBeEnabled();
  await expect(screen).toContainText('If paid today€800.00');
});

test('querying a reserved invoice offers to cancel its payment and keeps the text', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createSignedInFirm(server);
  const invoices = await issueInvoices(server, firm, [{}, {}]);
  const order = buildInvoiceOrder(firm, invoices, { executionDate: addDays(firm.getScope().today, 3) });
  await submitOrder(firm.phone, order);
  const page = await openSignedInPhone(firm.owner);
  await openInvoice(page, invoices[0]);
  await getButton(page, 'Query').click();

  await page.getByLabel('Message').fill('Too few');
  await getButton(page, 'Send query').click();
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await expect(page.getByText('Write at least 10 characters')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByText('7/1000')).toBeVisible();

  await page.getByRole('radio', { name: 'Quantity' }).click();
  await page.getByLabel('Message').fill('Too few bags arrived.');
  await getButton(page, 'Send query').click();
  await expect(page.getByRole('dialog')).toContainText('The payment of €2,000.00 covers 2 invoices');
  await expectNoAxeViolations(page);
  await getButton(page, 'Cancel payment and send query').click();

  await expect(page.getByRole('main').getByText('Awaiting reply')).toBeVisible();
  expect(await firm.phone.api.payments.getPayment({ paymentId: order.orderId })).toMatchObject({ status: 'cancelled' });
});

test('an invoice of 500 lines keeps its date at UTC−3, takes credit and is shared as a PDF', async ({
  server,
  openSignedInPhone,
}) => {
  const firm = await createFirm(server);
  const lines = Array.from({ length: 500 }, (_, index) => ({
    description: `Article ${index}`,
    qty: '1',
    unitPrice: '2.00',
  }));
  const [invoice] = await issueInvoices(server, firm, [
    { number: 'R-1', dueDate: '2027-11-20', lines },
    { documentType: 'credit_note', gross: '120.00' },
  ]);
  const page = await openSignedInPhone(firm.owner, { timezoneId: 'America/Sao_Paulo' });
  await openInvoice(page, invoice);
  await expect(page.getByText('20 November 2027')).toBeVisible();
  await expect(page.getByText('Article 0')).toBeVisible();
  expect(await page.getByText(/^Article \d+$/).count()).toBeLessThan(50);

  await getButton(page, 'Apply €120.00 to R-1').click();
  await getButton(page.getByRole('dialog'), 'Apply €120.00 credit').click();
  await expect(page.getByRole('main')).toContainText('Credit applied-€120.00Outstanding€880.00');

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share PDF').click()]);
  expect(download.suggestedFilename()).toBe('Invoice-R-1.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
});
