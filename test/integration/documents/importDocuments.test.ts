import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildCii, buildPdf, buildUbl, buildUblAttachment, buildUblLine } from '../../factories/documents';
import { createEuros, createSignedInFirm } from '../../factories/firm';
import { buildInvoiceOrder, executeOrder } from '../../factories/payments';
import { startTestServer } from '../../support/testServer';

let server, firm;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  firm = await createSignedInFirm(server);
});
afterAll(() => server.close());

async function sendDocuments(contentsByName) {
  const body = new FormData();
  for (const [name, content] of Object.entries(contentsByName)) body.append('files', new File([content], name));
  const response = await fetch(`${server.url}/supplier/documents`, {
    method: 'POST',
    headers: { authorization: `Bearer ${firm.apiKey}` },
    body,
  });
  return (await response.json()).results;
}

async function getInvoice(number = 'R-2027-001') {
  const { items } = await firm.phone.api.invoices.listInvoices({ search: number });
  return firm.phone.api.invoices.getInvoice({ invoiceId: items[0].id });
}

/** Returns the debit in minor units. */
async function payInvoice(invoice) {
  const { booked } = await firm.getBalances();
  await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
  return booked - (await firm.getBalances()).booked;
}

test.each([
  ['rounding', { net: '21.41', vat: '4.07', gross: '25.48', rounding: '-0.01', payable: '25.47' }, 2547],
  ['prepayment', { net: '15387.08', vat: '2923.55', gross: '18310.63', prepaid: '17808.00', payable: '502.63' }, 50263],
  ['a discount on a base amount', { termsText: '#SKONTO#TAGE=7#PROZENT=2.00#BASISBETRAG=50.00#' }, 11800],
])('an invoice with %s is open until its amount due is paid', async (_name, values, expectedDebit) => {
  await sendDocuments({ 'a.xml': buildCii(values) });
  const invoice = await getInvoice();
  expect(invoice).toMatchObject({ status: 'open', dueDate: '2027-02-03', isDueDateAssumed: true });
  expect(await payInvoice(invoice)).toBe(expectedDebit);
  expect((await getInvoice()).status).toBe('paid');
});

test('lines keep their base quantity and stated total', async () => {
  const lines = [
    buildUblLine({ qty: '50', price: '2.00', baseQuantity: '100', total: '1.00' }),
    buildUblLine({ qty: '3.', price: '.00101', total: '99.0004' }),
  ];
  await sendDocuments({ 'a.xml': buildUbl({ lines }) });
  expect((await getInvoice()).lines).toMatchObject([
    { qty: '50', unitPrice: '2', baseQuantity: '100', total: createEuros(100) },
    { qty: '3', unitPrice: '0.00101', total: createEuros(9900) },
  ]);
});

test('an invalid document is rejected alone, with its file, field and value', async () => {
  const documents = {
    'comma.xml': buildUbl({ payable: '119,00' }),
    'valid.xml': buildUbl(),
    'decimals.xml': buildUbl({ number: 'R-2', payable: '119.005' }),
    'currency.xml': buildCii({ number: 'R-3', currency: 'EURO' }),
    'valid.pdf': await buildPdf({ 'factur-x.xml': buildCii({ number: 'R-4' }) }),
  };
  expect(await sendDocuments(documents)).toEqual([
    { index: 0, status: 'rejected', error: expect.stringMatching(/^comma\.xml: PayableAmount.*"119,00"/) },
    { index: 1, status: 'created' },
    { index: 2, status: 'rejected', error: expect.stringMatching(/^decimals\.xml: payableAmount.*119\.005/) },
    { index: 3, status: 'rejected', error: expect.stringMatching(/^currency\.xml: currency.*"EURO"/) },
    { index: 4, status: 'created' },
  ]);
  expect(await sendDocuments({ 'again.xml': buildCii() })).toEqual([{ index: 0, status: 'unchanged' }]);
});

test('a correction inherits the payment, and credit notes of either sign reduce it', async () => {
  await sendDocuments({ 'a.xml': buildUbl() });
  await payInvoice(await getInvoice());
  await sendDocuments({
    'b.xml': buildCii({ number: 'K-1', typeCode: '384', references: ['R-2027-001'], payable: '200.00' }),
    'c.xml': buildUbl({ root: 'CreditNote', typeCode: '381', number: 'G-1', references: ['K-1'], payable: '10.00' }),
    'd.xml': buildCii({ number: 'G-2', typeCode: '384', references: ['K-1'], payable: '-1.00' }),
  });
  expect(await getInvoice('K-1')).toMatchObject({
    outstanding: createEuros(7000),
    supersedes: { number: 'R-2027-001' },
  });
});

test('an invoice collected by direct debit cannot be paid', async () => {
  await sendDocuments({
    'a.xml': buildUbl({ extraXml: '<a:PaymentMeans><b:PaymentMeansCode>59</b:PaymentMeansCode></a:PaymentMeans>' }),
  });
  await expect(payInvoice(await getInvoice())).rejects.toMatchObject({ code: 'INVOICE_COLLECTED' });
});

test("the original is stored, and the download is the supplier's PDF", async () => {
  const hybridPdf = await buildPdf({ 'factur-x.xml': buildCii({ number: 'HYBRID' }) });
  const visualCopy = await buildPdf();
  const xml = buildUbl({
    number: 'EMBEDDED',
    extraXml: buildUblAttachment({ id: 'PrimaryImage', content: visualCopy }),
  });
  await sendDocuments({ 'a.pdf': hybridPdf, 'b\0.xml': xml });
  for (const [number, content] of [
    ['HYBRID', hybridPdf],
    ['EMBEDDED', visualCopy],
  ]) {
    const { body } = await firm.phone.api.exports.downloadInvoice({ invoiceId: (await getInvoice(number)).id });
    expect(Buffer.from(await body.arrayBuffer())).toEqual(content);
  }
  const originals = server.database
    .selectFrom('originalDocuments')
    .select(['fileName', 'content'])
    .where('businessId', '=', firm.business.id);
  expect(await originals.execute()).toContainEqual({ fileName: 'b.xml', content: Buffer.from(xml) });
});
