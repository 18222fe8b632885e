import { findElements, findText } from '@bank/server/xml/findElements';
import { parseXml } from '@bank/server/xml/parseXml';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createSignedInFirm, SUPPLIER } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice } from '../../factories/invoices';
import { buildInvoiceOrder, executeOrder, submitOrder } from '../../factories/payments';
import { postEntry } from '../../factories/statements';
import { extractPageTexts } from '../../support/pdfText';
import { startTestServer } from '../../support/testServer';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

let server, firm, exportsApi, paymentId, pendingPaymentId;
beforeAll(async () => {
  server = await startTestServer();
  firm = await createSignedInFirm(server, { balances: { EUR: 0 }, business: { name: 'Żółć i Łęcki' } });
  exportsApi = firm.phone.api.exports;
  await postEntry(server, firm, firm.accounts.EUR, { date: '2026-12-31', minorUnits: 1_000_000 });
  await postEntry(server, firm, firm.accounts.EUR, {
    date: '2027-01-01',
    minorUnits: 5050,
    counterparty: '=Щерев',
    reference: 'A & B',
  });
  const invoice = await issueInvoice(server, firm, {
    number: 'RE-1',
    issueDate: '2027-01-01',
    ...buildDiscountTerms(firm),
  });
  paymentId = await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
  const pendingOrder = buildInvoiceOrder(firm, [
    await issueInvoice(server, firm, { number: 'RE-0', issueDate: '2026-12-31', gross: '6000.00' }),
  ]);
  await submitOrder(firm.phone, pendingOrder);
  pendingPaymentId = pendingOrder.orderId;
});
afterAll(() => server.close());

async function readLines(download) {
  return (await (await download).body.text()).trim().split('\r\n');
}

describe('statement', () => {
  function downloadStatement(format, overrides = {}) {
    return exportsApi.downloadStatement({ accountId: firm.accounts.EUR.id, format, ...JANUARY, ...overrides });
  }

  test('CSV reconciles and ends today', async () => {
    const lines = await readLines(downloadStatement('csv'));
    expect(lines.map((line) => line.split(',').slice(0, 7).join())).toEqual([
      'Date,Type,Name,IBAN,Reference,Amount,Balance',
      '2027-01-01,Opening balance,,,,,10000.00',
      "2027-01-01,Transfer,'=Щерев,,A & B,50.50,10050.50",
      `2027-01-04,Payment,${SUPPLIER.name},${SUPPLIER.iban},RE-1,-980.00,9070.50`,
      '2027-01-04,Closing balance,,,,,9070.50',
    ]);
    const december = await readLines(downloadStatement('csv', { from: '2026-12-01', to: '2026-12-31' }));
    expect(december.at(-1)).toBe('2026-12-31,Closing balance,,,,,10000.00,EUR,,');
  });

  test('camt.053 reconciles and names the payment', async () => {
    const [statement] = findElements(
      parseXml(await (await downloadStatement('camt053')).body.text()),
      'BkToCstmrStmt/Stmt',
    );
    const listAmounts = (path) =>
      findElements(statement, path).map((item) => `${findText(item, 'CdtDbtInd')} ${findText(item, 'Amt')}`);
    expect(listAmounts('Bal')).toEqual(['CRDT 10000.00', 'CRDT 9070.50']);
    expect(listAmounts('Ntry')).toEqual(['CRDT 50.50', 'DBIT 980.00']);
    expect(findText(statement, 'FrToDt/FrDtTm')).toBe('2027-01-01T00:00:00+01:00');
    const [credit, debit] = findElements(statement, 'Ntry/NtryDtls/TxDtls');
    expect(findText(credit, 'RltdPties/Dbtr/Pty/Nm')).toBe('=Щерев');
    expect(findText(debit, 'RltdPties/CdtrAcct/Id/IBAN')).toBe(SUPPLIER.iban);
    expect(findText(debit, 'Refs/EndToEndId')).toBe(paymentId.replaceAll('-', ''));
  });

  test('PDF reconciles', async () => {
    const [page] = await extractPageTexts((await downloadStatement('pdf', { language: 'fr' })).body);
    expect(page.join('|')).toContain(
      'Ancien solde|10 000,00 €|Entrées|50,50 €|Sorties|-980,00 €|Nouveau solde|9 070,50 €',
    );
  });
});

describe('CSV datasets', () => {
  test('invoices show how they were settled', async () => {
    expect(await readLines(exportsApi.downloadCsv({ dataset: 'invoices', ...JANUARY }))).toEqual([
      'Invoice number,Invoice date,Due date,Status,Currency,Net,VAT,Gross,Prepayment,Rounding,Amount payable,Amount paid,Early-payment discount,Credit,Paid elsewhere,Outstanding',
      'RE-1,2027-01-01,2027-01-29,Paid,EUR,1000.00,0.00,1000.00,0.00,0.00,1000.00,980.00,20.00,0.00,0.00,0.00',
    ]);
  });

  test('only an executed payment has a debit', async () => {
    const recipient = `Invoice payment,${SUPPLIER.name},${SUPPLIER.iban}`;
    const { iban } = firm.accounts.EUR;
    expect((await readLines(exportsApi.downloadCsv({ dataset: 'payments', ...JANUARY }))).slice(1)).toEqual([
      `2027-01-04,Paid,${recipient},RE-1,980.00,20.00,EUR,${iban},,0.00,980.00,EUR,Anna Keller,,${paymentId}`,
      `2027-01-04,Pending approval,${recipient},RE-0,6000.00,0.00,EUR,${iban},,,,EUR,Anna Keller,,${pendingPaymentId}`,
    ]);
  });

  test("the language is the user's preference, and rows are those of the user's business", async () => {
    const header = 'Datum;Art;Rechnungsnummer;Beschreibung;Betrag;Währung';
    const input = { dataset: 'discounts', ...JANUARY };
    expect(await readLines(exportsApi.downloadCsv({ ...input, language: 'de' }))).toEqual([
      header,
      '2027-01-04;Skonto;RE-1;;20,00;EUR',
    ]);
    const { api } = (await createSignedInFirm(server)).phone;
    await api.preferences.updatePreferences({ language: 'de' });
    expect(await readLines(api.exports.downloadCsv(input))).toEqual([header]);
  });
});

test('an invoice PDF has all of its 500 lines, in any European script, and a safe file name', async () => {
  const lines = Array.from({ length: 500 }, (_, index) => ({
    description: `Gwóźdź Καρφί Гвоздь ${index}`,
    qty: '1000',
    unitPrice: '0.002',
  }));
  const { id } = await issueInvoice(server, firm, { number: '../Ü"7;\r\nЖ', issueDate: '2026-11-02', lines });
  const { headers, body } = await exportsApi.downloadInvoice({ invoiceId: id, language: 'de' });
  expect(headers['content-disposition']).toBe(
    `attachment; filename="Rechnung-U-7-_.pdf"; filename*=UTF-8''Rechnung-%C3%9C-7-%D0%96.pdf`,
  );
  const pages = await extractPageTexts(body);
  expect(pages.flat().filter((text) => text.startsWith('Gw'))).toEqual(lines.map(({ description }) => description));
  expect(pages[0]).toEqual(expect.arrayContaining(['Żółć i Łęcki', '02.11.2026', '0,002 €']));
  expect(pages[1]).toEqual(expect.arrayContaining(['Einzelpreis', `Seite 2 von ${pages.length}`]));
  expect(pages.at(-1).join('|')).toContain('Zahlbetrag|1.000,00 €');
});

test('a description continues across pages, and a PDF past the page buffer loses none', async () => {
  const lines = [{ description: 'x\n'.repeat(5600), qty: '1', total: '1000' }];
  const { id } = await issueInvoice(server, firm, { issueDate: '2026-11-02', lines });
  const pages = await extractPageTexts((await exportsApi.downloadInvoice({ invoiceId: id })).body);
  expect(pages.flat().filter((text) => text === 'x')).toHaveLength(5600);
  expect([pages[99].at(-1), pages[100].at(-1)]).toEqual(['Page 100', `Page 101 of ${pages.length}`]);
});

test('a remittance advice lists the allocations, and exists only once the payment is submitted', async () => {
  const [page] = await extractPageTexts((await exportsApi.downloadRemittanceAdvice({ paymentId })).body);
  expect(page.join('|')).toContain('RE-1|€1,000.00|-€20.00|€980.00');
  await expect(exportsApi.downloadRemittanceAdvice({ paymentId: pendingPaymentId })).rejects.toMatchObject({
    code: 'CONFLICT',
  });
});
