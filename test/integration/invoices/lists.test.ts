import { randomUUID } from 'node:crypto';
import { addDays, createMoney, deriveInvoiceTab, INVOICE_TABS } from '@bank/domain';
import { expect, test } from 'vitest';
import { createEuros, createSignedInFirm } from '../../factories/firm';
import { issueInvoice, issueInvoices } from '../../factories/invoices';
import { buildInvoiceOrder, executeOrder } from '../../factories/payments';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();

async function listAllItems(listPage, input = {}) {
  const items = [];
  for (let cursor; cursor !== null;) {
    const page = await listPage({ ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

async function listNumbers(firm, input) {
  return (await listAllItems(firm.phone.api.invoices.listInvoices, input)).map(({ number }) => number);
}

test('each invoice is in exactly the tab that the domain derives, and totals are per currency', async () => {
  const firm = await createSignedInFirm(server);
  const { api } = firm.phone;
  const [, , , partPaid, overduePartPaid, paid, paidQueried] = await issueInvoices(server, firm, [
    { number: 'DUE-TODAY', dueDate: '2027-01-04' },
    { number: 'USD', currency: 'USD' },
    { number: 'OVERDUE', dueDate: '2027-01-03' },
    { number: 'PART' },
    { number: 'PART-OVERDUE', dueDate: '2027-01-03' },
    { number: 'PAID', dueDate: '2027-01-03' },
    { number: 'QUERIED' },
  ]);
  await executeOrder(
    server,
    firm.phone,
    buildInvoiceOrder(firm, [
      { ...partPaid, amount: createEuros(1) },
      { ...overduePartPaid, amount: createEuros(1) },
      paid,
      paidQueried,
    ]),
  );
  await api.invoiceQueries.createQuery({
    invoiceId: paidQueried.id,
    queryId: randomUUID(),
    reason: 'other',
    message: 'Charged twice?',
  });

  const numbersByTab = {};
  for (const tab of INVOICE_TABS) {
    const { items } = await api.invoices.listInvoices({ tab });
    expect(items.map((invoice) => deriveInvoiceTab(invoice, '2027-01-04'))).toEqual(items.map(() => tab));
    numbersByTab[tab] = items.map(({ number }) => number);
  }
  expect(numbersByTab).toEqual({
    open: ['DUE-TODAY', 'PART', 'USD'],
    overdue: ['OVERDUE', 'PART-OVERDUE'],
    queried: ['QUERIED'],
    paid: ['PAID'],
  });
  expect(await api.invoices.getOverview()).toMatchObject({
    hasInvoices: true,
    open: { invoiceCount: 3, outstanding: [createEuros(199_999), createMoney(100_000, 'USD')] },
    overdue: { invoiceCount: 2 },
    queried: { invoiceCount: 1 },
  });
});

test('an invoice due on 7 January is overdue at 00:30 on 8 January in Berlin', async () => {
  const firm = await createSignedInFirm(server);
  const { id: invoiceId } = await issueInvoice(server, firm, { dueDate: '2027-01-07' });
  for (const [time, expectedStatus] of [
    ['2027-01-07T22:30:00Z', 'open'],
    ['2027-01-07T23:30:00Z', 'overdue'],
  ]) {
    server.clock.setTime(time);
    await firm.phone.signInAgain();
    expect((await firm.phone.api.invoices.getInvoice({ invoiceId })).status).toBe(expectedStatus);
  }
});

test('keyset pages return every invoice once in every sort order', async () => {
  const firm = await createSignedInFirm(server);
  const invoices = await issueInvoices(
    server,
    firm,
    Array.from({ length: 120 }, (_, index) => ({
      gross: String(100 + (index % 7)),
      dueDate: addDays('2027-02-01', index % 3),
      issueDate: addDays('2026-12-01', index % 5),
    })),
  );
  for (const sortBy of ['dueDate', 'issueDate', 'number', 'gross']) {
    const expected = invoices
      .toSorted((left, right) => left[sortBy].localeCompare(right[sortBy]))
      .map(({ number }) => number);
    expect(await listNumbers(firm, { sortBy, sortDirection: 'asc' })).toEqual(expected);
    expect(await listNumbers(firm, { sortBy, sortDirection: 'desc' })).toEqual(expected.toReversed());
  }
  const details = await listAllItems(firm.phone.api.invoiceQueries.listUnpaidInvoiceDetails);
  expect(details.map(({ invoice }) => invoice.number).sort()).toEqual(invoices.map(({ number }) => number));
  await expect(firm.phone.api.invoices.listInvoices({ cursor: 'abc' })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('search covers all tabs, ignores case and separators, and treats wildcards as text', async () => {
  const firm = await createSignedInFirm(server);
  await issueInvoices(server, firm, [
    { number: 'RE-2026/0417', prepaid: '1000' },
    { number: 'RE-2027/0417' },
    { number: '50%' },
  ]);
  expect(await listNumbers(firm, { search: '0417' })).toEqual(['RE-2027/0417', 'RE-2026/0417']);
  expect(await listNumbers(firm, { search: ' re 2026-04' })).toEqual(['RE-2026/0417']);
  expect(await listNumbers(firm, { search: '%' })).toEqual(['50%']);
  expect(await listNumbers(firm, { search: "'\\" })).toEqual([]);
});
