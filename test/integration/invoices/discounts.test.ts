import { expect, test } from 'vitest';
import { createEuros, createSignedInFirm } from '../../factories/firm';
import { buildDiscountTerms, issueInvoice, issueInvoices } from '../../factories/invoices';
import { buildInvoiceOrder, executeOrder, submitOrder } from '../../factories/payments';
import { startMoneyTestServer } from '../../support/moneyTestServer';

const server = await startMoneyTestServer();
const RANGE = { from: '2026-12-01', to: '2027-12-31' };

test('line and volume discounts are recorded once and reported per month and currency', async () => {
  const firm = await createSignedInFirm(server);
  const lines = [{ description: 'Rebar', qty: '1', unitPrice: '1050', lineDiscount: '50' }];
  const { number } = await issueInvoice(server, firm, { lines });
  await issueInvoices(server, firm, [
    { number, lines, dueDate: '2027-05-01' },
    { lines, currency: 'USD' },
  ]);
  const event = {
    type: 'volume_discount',
    eventId: 'Q4',
    description: 'Q4 rebate',
    amount: '120',
    currency: 'EUR',
    date: '2027-01-02',
  };
  await firm.supplierApi.applyEvents({ records: [event, event] });

  expect(await firm.phone.api.discounts.listReports(RANGE)).toMatchObject([
    {
      totals: { captured: createEuros(17_000) },
      months: [
        { month: '2026-12', totals: { line: createEuros(5000) } },
        { month: '2027-01', totals: { volume: createEuros(12_000) } },
      ],
    },
    { currency: 'USD' },
  ]);
  expect((await firm.phone.api.discounts.listDiscounts({ ...RANGE, currency: 'EUR' })).items).toMatchObject([
    { description: 'Q4 rebate' },
    { description: number },
  ]);
});

test('a lapsed tier counts as missed before and after the invoice is paid', async () => {
  const firm = await createSignedInFirm(server);
  const { discounts } = firm.phone.api;
  const invoice = await issueInvoice(server, firm, {
    discountTiers: [
      { percent: '3', until: '2027-01-04' },
      { percent: '1', until: '2027-01-10' },
    ],
  });
  expect(await discounts.listReports(RANGE)).toEqual([]);
  await server.advanceDays(1, firm.phone);
  expect(await discounts.listReports(RANGE)).toMatchObject([
    { totals: { missed: createEuros(2000), captured: createEuros(0) } },
  ]);
  await executeOrder(server, firm.phone, buildInvoiceOrder(firm, [invoice]));
  expect(await discounts.listReports(RANGE)).toMatchObject([
    { totals: { missed: createEuros(2000), captured: createEuros(1000) } },
  ]);
});

test('discounts at risk exclude reserved invoices and distant deadlines', async () => {
  const firm = await createSignedInFirm(server);
  const [reserved] = await issueInvoices(
    server,
    firm,
    [4, 4, 4, 8].map((dayCount) => buildDiscountTerms(firm, '2', dayCount)),
  );
  await submitOrder(firm.phone, buildInvoiceOrder(firm, [reserved]));
  expect((await firm.phone.api.invoices.getOverview()).discountsAtRisk).toEqual([
    { until: '2027-01-08', amount: createEuros(4000), invoiceCount: 2 },
  ]);
});

test('payers get one reminder on the business day before discounts end', async () => {
  const firm = await createSignedInFirm(server);
  // The last days are Saturday 9 and Monday 11 January.
  await issueInvoices(server, firm, [buildDiscountTerms(firm, '2', 5), buildDiscountTerms(firm, '2', 7)]);
  const messageCounts = [];
  for (const time of ['07T09', '08T05', '08T07', '08T08', '09T09', '11T09']) {
    server.clock.setTime(`2027-01-${time}:05:00Z`);
    await server.runPeriodicTasks();
    messageCounts.push(server.smsSender.listTexts(firm.payer.phone).length);
  }
  expect(messageCounts).toEqual([0, 0, 1, 1, 1, 1]);
  expect(server.smsSender.listTexts(firm.payer.phone)[0]).toContain('40.00');
  expect(server.smsSender.listTexts(firm.approver.phone)).toEqual([]);
});
