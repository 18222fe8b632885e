import { expect, test } from 'vitest';
import { createEuros, createPresentation } from '../../../../test/factories/invoiceViews';
import { describeHeadline } from './describeHeadline';
import { describeInvoicesWidget } from './describeWidgets';

const presentation = await createPresentation();
const account = { name: 'Current account', currency: 'EUR', available: createEuros(500_000) };
const dollars = { minorUnits: 900, currency: 'USD' };
const open = { invoiceCount: 3, outstanding: [createEuros(30_000), dollars] };
const overdue = { invoiceCount: 1, outstanding: [createEuros(10_000)] };

function createOverview(overrides) {
  const emptyTab = { invoiceCount: 0, outstanding: [] };
  return { open: emptyTab, overdue: emptyTab, queried: emptyTab, discountsAtRisk: [], unusedCredit: [], ...overrides };
}

test('the headline names the next discount deadline and never adds currencies', () => {
  const discountsAtRisk = [
    { until: '2025-11-10', amount: createEuros(100), invoiceCount: 1 },
    { until: '2025-11-14', amount: dollars, invoiceCount: 1 },
    { until: '2025-11-14', amount: createEuros(41_200), invoiceCount: 3 },
    { until: '2025-11-17', amount: createEuros(5000), invoiceCount: 1 },
  ];
  expect(describeHeadline(presentation, createOverview({ discountsAtRisk, overdue }), account)).toMatchObject({
    amount: createEuros(41_200),
    caption: 'in discounts ends Friday',
    detail: '3 invoices · €50.00 more ends within a week',
  });
});

test.each([
  [
    { open, overdue },
    { amount: createEuros(10_000), caption: 'is overdue', detail: '1 invoice', tone: 'danger' },
  ],
  [{ open }, { amount: createEuros(30_000), detail: 'Plus invoices in other currencies' }],
  [{}, { amount: account.available, caption: 'available in Current account', actionLabel: null }],
])('without discounts the headline falls back to the next most urgent figure (%#)', (overrides, expected) => {
  expect(describeHeadline(presentation, createOverview(overrides), account)).toMatchObject(expected);
});

test('the invoices widget totals all unpaid tabs per currency', () => {
  expect(describeInvoicesWidget(presentation, createOverview({ open, overdue, queried: overdue }))).toEqual({
    rows: [
      { label: '5 invoices', amount: createEuros(50_000) },
      { label: null, amount: dollars },
    ],
    chips: [
      { label: '1 overdue', tone: 'danger' },
      { label: '1 queried', tone: 'warning' },
    ],
  });
});
