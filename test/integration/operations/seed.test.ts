import { addDays, getToday, INVOICE_STATUSES, INVOICE_TABS } from '@bank/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { BUILDING_FIRM, DEMO_PASSWORD, DEMO_USERS } from '../../../dev/seed/demoBusinesses';
import { EXAMPLE_INVOICE_NUMBER } from '../../../dev/seed/invoicePlans';
import { signInOnPhone } from '../../factories/phone';
import { listIntegrityProblems } from '../../support/moneyTestServer';
import { startSeededServer } from '../../support/seededServer';

let server, api, today;

async function signInAs(user) {
  return (await signInOnPhone(server, { ...user, password: DEMO_PASSWORD })).api;
}

beforeAll(async () => {
  server = await startSeededServer();
  today = getToday(server.clock.getNow(), BUILDING_FIRM.details.timeZone);
  api = await signInAs(DEMO_USERS.both);
});
afterAll(() => server.close());

test('the books are consistent, with three funded accounts and more than a page of transactions', async () => {
  expect(await listIntegrityProblems(server.database)).toEqual([]);
  const accounts = await api.accounts.listAccounts();
  expect(accounts.map(({ currency }) => currency)).toEqual(['EUR', 'USD', 'GBP']);
  for (const { available } of accounts) expect(available.minorUnits).toBeGreaterThan(500_000);
  expect((await api.accounts.listTransactions({ accountId: accounts[0].id })).nextCursor).not.toBeNull();
});

test('it leaves no payee, linked device or unsent SMS', async () => {
  await server.runJobs({ includeDelayed: true });
  await server.runPeriodicTasks();
  expect(server.smsSender.messages.map(({ text }) => text)).toEqual([
    expect.stringContaining('is your code'),
    expect.stringContaining('Test phone'),
  ]);
  expect(await api.payees.listPayees()).toEqual([]);
  expect((await api.auth.getSecurityOverview()).devices).toMatchObject([{ isCurrent: true }]);
});

test('the invoices cover every status and special case', async () => {
  const pages = await Promise.all(INVOICE_TABS.map((tab) => api.invoices.listInvoices({ tab })));
  expect(new Set(pages.flatMap(({ items }) => items.map(({ status }) => status)))).toEqual(new Set(INVOICE_STATUSES));
  expect(pages.flatMap(({ items }) => items.flatMap(({ collectionMethod }) => collectionMethod ?? []))).toEqual([
    'direct_debit',
  ]);

  const { items } = await api.invoiceQueries.listUnpaidInvoiceDetails({});
  const invoices = items.map(({ invoice }) => invoice);
  expect(invoices.find(({ number }) => number === EXAMPLE_INVOICE_NUMBER)).toMatchObject({
    status: 'open',
    outstanding: { minorUnits: 100_000, currency: 'EUR' },
    discountTiers: [{ percent: '2', until: addDays(today, 1) }],
  });
  expect(new Set(invoices.map(({ gross }) => gross.currency))).toEqual(new Set(['EUR', 'USD', 'GBP']));
  expect(invoices.flatMap(({ lines }) => lines.flatMap(({ priceIncrease }) => priceIncrease ?? []))).toHaveLength(1);
  expect(invoices.flatMap(({ credits }) => credits)).toMatchObject([{ kind: 'credit_note' }]);
  expect(items.flatMap(({ queries }) => queries.map(({ status }) => status)).sort()).toEqual([
    'answered',
    'closed',
    'open',
  ]);
  const { discountsAtRisk, unusedCredit } = await api.invoices.getOverview();
  expect(discountsAtRisk.length).toBeGreaterThan(2);
  expect(unusedCredit).toEqual([{ minorUnits: 15_793, currency: 'EUR' }]);
});

test('every full month has line discounts and both captured and missed early-payment discounts', async () => {
  const reports = await api.discounts.listReports({ from: addDays(today, -365), to: today });
  const { months, totals } = reports.find(({ currency }) => currency === 'EUR');
  expect(months.length).toBeGreaterThanOrEqual(12);
  expect(totals.volume.minorUnits).toBeGreaterThan(0);
  for (const month of months.slice(1, -1))
    for (const type of ['line', 'early_payment', 'missed']) expect(month.totals[type].minorUnits).toBeGreaterThan(0);
});

test('one payment is pending, one scheduled and one failed', async () => {
  expect(await api.approvals.countApprovals()).toMatchObject({ decidableCount: 1 });
  const { items } = await api.payments.listPayments({});
  expect(items.filter(({ status }) => status !== 'executed')).toMatchObject([
    { status: 'pending_approval' },
    { status: 'submitted', isScheduled: true },
    { status: 'failed' },
  ]);
});

test('the second business has its own invoices', async () => {
  const otherApi = await signInAs(DEMO_USERS.otherBusiness);
  expect(await otherApi.invoices.getOverview()).toMatchObject({
    open: { invoiceCount: 5 },
    overdue: { invoiceCount: 1 },
  });
});
