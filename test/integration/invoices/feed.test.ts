import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createEuros, createSignedInFirm, SUPPLIER } from '../../factories/firm';
import { buildDiscountTerms, buildInvoiceRecord, issueInvoice, issueInvoices } from '../../factories/invoices';
import { buildInvoiceOrder, dispatchOrder, executeOrder, submitOrder } from '../../factories/payments';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();
const TODAY = '2027-01-04';

function getDetail(firm, { id }) {
  return firm.phone.api.invoices.getInvoice({ invoiceId: id });
}

async function importRecords(firm, records) {
  return (await firm.supplierApi.importInvoices({ records })).results.map(({ status, error }) => error ?? status);
}

test('the feed is idempotent and rejects a bad record alone, naming its field and value', async () => {
  const firm = await createSignedInFirm(server);
  const record = buildInvoiceRecord(TODAY);
  const foreignId = randomUUID();
  const changes = [
    { dueDate: '04.01.2027' },
    { gross: '1,000.00' },
    { gross: '1000.01' },
    { currency: 'JPY', vat: '0.5' },
    { businessId: foreignId },
    { number: undefined },
    { earlyPayDiscountPct: 200 },
  ];
  expect(await importRecords(firm, [...changes.map((change) => ({ ...record, ...change })), null, record])).toEqual([
    'dueDate: Invalid date: Expected YYYY-MM-DD but received "04.01.2027"',
    'gross: Invalid decimal: Expected digits with "." as the decimal separator but received "1,000.00"',
    'gross: "1000.01" is not net 1000.00 plus vat 0; correct it or state payableAmount',
    'vat: "0.5" has more decimals than the currency allows (JPY)',
    `businessId: "${foreignId}" is not the business of this API key`,
    'number: is required',
    'earlyPayDiscountPct: "200" must be at least 0 and below 100',
    'record: Invalid type: Expected Object but received null',
    'created',
  ]);
  expect(
    await importRecords(firm, [
      { ...record, gross: 1000, currency: ' eur' },
      { ...record, dueDate: '2027-03-01' },
    ]),
  ).toEqual(['unchanged', 'updated']);
  expect((await firm.phone.api.invoices.listInvoices({})).items).toMatchObject([{ dueDate: '2027-03-01' }]);
  await expect(importRecords(firm, Array(1001).fill({}))).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test.each([
  [{ gross: '25.48', rounding: '-0.01' }, 2547],
  [{ gross: '18310.63', prepaid: '17808.00' }, 50_263],
])('an invoice with %o is open until %i minor units are paid', async (overrides, expectedMinorUnits) => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, overrides);
  expect((await getDetail(firm, invoice)).status).toBe('open');
  await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
  expect(await getDetail(firm, invoice)).toMatchObject({
    status: 'paid',
    paidParts: { cash: createEuros(expectedMinorUnits) },
  });
});

test('a missing due date is assumed, and a prepaid or collected invoice cannot be paid', async () => {
  const firm = await createSignedInFirm(server);
  const [undated, prepaid, collected] = await issueInvoices(server, firm, [
    { issueDate: TODAY, dueDate: null },
    { prepaid: '1000' },
    { collectionMethod: 'direct_debit' },
  ]);
  expect(await getDetail(firm, undated)).toMatchObject({ dueDate: '2027-02-03', isDueDateAssumed: true });
  await expect(submitOrder(firm.phone, buildInvoiceOrder(firm, [prepaid]))).rejects.toMatchObject({
    code: 'INVOICE_PAID',
  });
  await expect(submitOrder(firm.phone, buildInvoiceOrder(firm, [collected]))).rejects.toMatchObject({
    code: 'INVOICE_COLLECTED',
  });
});

test('an invoice that names another account is flagged and paid to the recorded one', async () => {
  const firm = await createSignedInFirm(server);
  const [known, unknown] = await issueInvoices(server, firm, [
    { statedAccounts: ['de02 1203 0000 0000 2020 51'] },
    { statedAccounts: ['DE89370400440532013000'] },
  ]);
  expect((await getDetail(firm, known)).unknownAccount).toBeNull();
  expect((await getDetail(firm, unknown)).unknownAccount).toBe('DE89370400440532013000');
  const paymentId = await dispatchOrder(server, firm.phone, buildInvoiceOrder(firm, [unknown]));
  expect(server.listSubmissions(paymentId)).toMatchObject([{ destination: SUPPLIER }]);
});

test('a change to the amount due cancels an unsent payment and leaves a recalculated draft', async () => {
  const firm = await createSignedInFirm(server);
  const { payments } = firm.phone.api;
  const [changed, unchanged] = await issueInvoices(server, firm, [{}, {}]);
  const { orderId } = await submitOrder(firm.phone, buildInvoiceOrder(firm, [changed, unchanged]));
  await issueInvoice(server, firm, { number: changed.number, dueDate: '2027-06-01' });
  expect((await payments.getPayment({ paymentId: orderId })).status).toBe('submitted');

  await issueInvoice(server, firm, { number: changed.number, gross: '900.00' });
  await server.runJobs();
  const { items } = await payments.listPayments({});
  expect(items).toMatchObject([
    { status: 'draft', amount: createEuros(190_000) },
    { id: orderId, status: 'cancelled' },
  ]);
  expect(server.listSubmissions(orderId)).toEqual([]);
  expect((await firm.getBalances()).available).toBe(10_000_000);
  expect(server.smsSender.listTexts(firm.owner.phone).at(-1)).toContain(items[0].id);
});

test('new discount terms that leave the amount due unchanged do not cancel a payment', async () => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
  const { orderId } = await submitOrder(firm.phone, buildInvoiceOrder(firm, [invoice]));
  await issueInvoice(server, firm, { number: invoice.number, ...buildDiscountTerms(firm, '2.00', 9) });
  expect((await firm.phone.api.payments.getPayment({ paymentId: orderId })).status).toBe('submitted');
});

test('a repeated original cannot undo its correction, and an invoice cannot change its sign', async () => {
  const firm = await createSignedInFirm(server);
  const records = [
    { number: 'A' },
    { number: 'A', gross: '800', documentType: 'correction' },
    { number: 'B', gross: '-200' },
  ].map((overrides) => buildInvoiceRecord(TODAY, overrides));
  expect(await importRecords(firm, records)).toEqual(['created', 'updated', 'created']);
  expect(
    await importRecords(firm, [records[0], { ...records[2], number: 'A' }, { ...records[0], number: 'B' }]),
  ).toEqual([
    expect.stringContaining('has been corrected'),
    expect.stringContaining('opposite sign'),
    expect.stringContaining('opposite sign'),
  ]);
});

test('an invoice whose discount covers its whole payable amount is settled', async () => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, {
    prepaid: '990',
    discountTiers: [{ percent: '3', until: TODAY, baseAmount: '1000' }],
  });
  expect(await getDetail(firm, invoice)).toMatchObject({ status: 'paid', paidParts: { discount: createEuros(1000) } });
});

test('an invoice raised after settlement keeps its payment and offers no second discount', async () => {
  const firm = await createSignedInFirm(server);
  const invoice = await issueInvoice(server, firm, buildDiscountTerms(firm));
  await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
  await issueInvoice(server, firm, { number: invoice.number, gross: '1100.00', ...buildDiscountTerms(firm) });
  expect((await firm.phone.api.payments.reviewOrder(buildInvoiceOrder(firm, [invoice]))).quote.total).toEqual(
    createEuros(10_000),
  );
});

test('a line is flagged when its unit price rose since the last invoice for its SKU', async () => {
  const firm = await createSignedInFirm(server);
  function buildLine(sku, unitPrice, baseQuantity = '1') {
    return { sku, description: sku, qty: '50', unitPrice, baseQuantity };
  }
  const [latest, , previous] = await issueInvoices(server, firm, [
    {
      issueDate: '2027-01-03',
      lines: [buildLine('SCREW', '2.00', '100'), buildLine('NAIL', '0.01'), buildLine('BOLT', '9')],
    },
    { issueDate: '2026-11-01', lines: [buildLine('SCREW', '0.001'), buildLine('NAIL', '0.001')] },
    { issueDate: '2026-12-01', lines: [buildLine('SCREW', '0.016'), buildLine('NAIL', '1.00', '100')] },
  ]);
  expect((await getDetail(firm, latest)).lines).toMatchObject([
    { total: createEuros(100), priceIncrease: { invoiceId: previous.id, previousUnitPrice: '1.6', percent: '25' } },
    { priceIncrease: null },
    { priceIncrease: null },
  ]);
  await issueInvoice(server, firm, {
    number: previous.number,
    issueDate: '2026-12-01',
    lines: [buildLine('SCREW', '0.02')],
  });
  expect((await getDetail(firm, latest)).lines[0].priceIncrease).toBeNull();
});

test('a malformed multipart upload is refused', async () => {
  const { apiKey } = await createSignedInFirm(server);
  function buildPart(fieldName) {
    return `--b\r\nContent-Disposition: form-data; name="${fieldName}"; filename="a.xml"\r\n\r\n<a/>\r\n`;
  }
  for (const body of [
    'text',
    buildPart('files'),
    `${buildPart('file')}--b--`,
    `${buildPart('files').repeat(300)}--b--`,
  ]) {
    const headers = { authorization: `Bearer ${apiKey}`, 'content-type': 'multipart/form-data; boundary=b' };
    const response = await fetch(`${server.url}/supplier/documents`, { method: 'POST', headers, body });
    expect(await response.json()).toMatchObject({ code: 'BAD_REQUEST' });
  }
});
