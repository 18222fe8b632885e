import { createMoney } from '@bank/domain';
import { expect, test } from 'vitest';
import { createRunRows, listCreditInvoices, summarizeRun } from './runSelection';

const today = '2027-01-07';
const toEuros = (minorUnits) => createMoney(minorUnits, 'EUR');
const items = ['blocked', 'other_currency', 'due_over_budget', 'due', 'can_wait', 'discount'].map((reason) => {
  const outstanding = createMoney(10_000, reason === 'other_currency' ? 'USD' : 'EUR');
  const discountTiers = reason === 'discount' ? [{ percent: '2', until: today, base: outstanding }] : [];
  return { reason, invoice: { id: reason, outstanding, discountTiers } };
});
const rows = createRunRows(items, today);
const listIds = (listedRows) => listedRows.map(({ invoice }) => invoice.id);

function summarizeSelection(selection) {
  return summarizeRun(
    rows,
    { draftIds: null, overrides: {}, ...selection },
    { available: toEuros(30_000), budget: toEuros(20_000) },
  );
}

test('lists suggested invoices first and unselectable ones last', () => {
  expect(listIds(rows)).toEqual(['due', 'discount', 'due_over_budget', 'can_wait', 'blocked', 'other_currency']);
});

test('totals the suggestion after discounts', () => {
  expect(summarizeSelection({})).toMatchObject({
    total: toEuros(19_800),
    discount: toEuros(200),
    amountOverBudget: toEuros(0),
    omittedDueCount: 1,
    errorCode: null,
  });
});

test('allows a selection above the budget, but not above the available balance', () => {
  expect(summarizeSelection({ overrides: { due_over_budget: true } })).toMatchObject({
    amountOverBudget: toEuros(9800),
    omittedDueCount: 0,
    errorCode: null,
  });
  expect(summarizeSelection({ overrides: { due_over_budget: true, can_wait: true } }).errorCode).toBe(
    'INSUFFICIENT_FUNDS',
  );
});

test('never selects a blocked invoice or one in another currency', () => {
  const summary = summarizeSelection({
    draftIds: new Set(['can_wait', 'blocked']),
    overrides: { other_currency: true },
  });
  expect(listIds(summary.selectedRows)).toEqual(['can_wait']);
});

test('offers credit to a selected invoice, or else to the first payable one in its currency', () => {
  const credits = ['EUR', 'GBP', 'USD'].map((currency) => createMoney(500, currency));
  const { selectedRows } = summarizeSelection({ overrides: { due: false } });
  expect(listCreditInvoices(credits, selectedRows, rows).map(({ id }) => id)).toEqual(['discount', 'other_currency']);
});
