import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMoney } from '../money/money';
import { selectInvoicesWithinBudget } from './selectInvoicesWithinBudget';

function selectItems(items, budget) {
  const candidates = items.map(([cost, profit], index) => ({
    invoiceId: String(index),
    amountDue: createMoney(cost, 'EUR'),
    discount: createMoney(profit, 'EUR'),
  }));
  return selectInvoicesWithinBudget(candidates, createMoney(budget, 'EUR')).map((invoiceId) => items[invoiceId]);
}

function findOptimum(items, budget, index = 0) {
  if (index === items.length) return 0;
  const [cost, profit] = items[index];
  return Math.max(
    findOptimum(items, budget, index + 1),
    cost <= budget ? profit + findOptimum(items, budget - cost, index + 1) : 0,
  );
}

function sumColumn(items, column) {
  return items.reduce((total, item) => total + item[column], 0);
}

const costs = fc.oneof(
  fc.integer({ min: 0, max: 500 }),
  fc.integer({ min: 1, max: 5e6 }),
  fc.integer({ min: 1e9, max: 1e11 }),
);

test.each([
  ['unrelated discounts', fc.tuple(costs, costs)],
  ['a common percentage', fc.integer({ min: 10_000, max: 2e6 }).map((cost) => [cost, Math.round(cost / 49)])],
  [
    'mixed sizes and percentages',
    fc
      .tuple(costs, fc.integer({ min: 1, max: 5 }))
      .map(([cost, percent]) => [cost, Math.round((cost * percent) / 100)]),
  ],
])('stays within the budget and reaches 99%% of the optimum for %s', (_name, item) => {
  fc.assert(
    fc.property(fc.array(item, { maxLength: 14, size: 'max' }), fc.nat(100), (items, budgetPercent) => {
      const budget = Math.floor((sumColumn(items, 0) * budgetPercent) / 100);
      const selectedItems = selectItems(items, budget);
      expect(sumColumn(selectedItems, 0)).toBeLessThanOrEqual(budget);
      expect(sumColumn(selectedItems, 1)).toBeGreaterThanOrEqual(0.99 * findOptimum(items, budget));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('beats the greedy choice, and selects nothing without a budget', () => {
  expect(
    selectItems(
      [
        [51, 6],
        [50, 5],
        [50, 5],
      ],
      100,
    ),
  ).toEqual([
    [50, 5],
    [50, 5],
  ]);
  expect(selectItems([[1, 1]], -1)).toEqual([]);
});

test('refuses a candidate in another currency', () => {
  const dollar = createMoney(100, 'USD');
  expect(() =>
    selectInvoicesWithinBudget([{ invoiceId: 'a', amountDue: dollar, discount: dollar }], createMoney(100, 'EUR')),
  ).toThrow('invoiceId a');
});
