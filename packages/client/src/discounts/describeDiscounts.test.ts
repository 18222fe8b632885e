import { expect, test } from 'vitest';
import { createEuros, createPresentation } from '../../../../test/factories/invoiceViews';
import { calculateChartAxis } from './chartAxis';
import { calculateCapturedPercent, listChartMonths } from './describeDiscounts';

const presentation = await createPresentation();

function createTotals({ line = 0, earlyPayment = 0, missed = 0 }) {
  return {
    line: createEuros(line),
    early_payment: createEuros(earlyPayment),
    volume: createEuros(0),
    captured: createEuros(line + earlyPayment),
    missed: createEuros(missed),
  };
}

function createMonths(amounts, range = { from: '2024-12-31', to: '2025-02-01' }) {
  const report = { currency: 'EUR', months: [{ month: '2025-01', totals: createTotals(amounts) }] };
  return listChartMonths(presentation, report, range);
}

test('the chart has a bar for every month that the range touches', () => {
  expect(createMonths({ line: 500 }).map(({ month, captured }) => [month, captured.minorUnits])).toEqual([
    ['2024-12', 0],
    ['2025-01', 500],
    ['2025-02', 0],
  ]);
});

test('a range of many years starts with its first figure', () => {
  const months = createMonths({ line: 500 }, { from: '1990-01-01', to: '2025-02-01' });
  expect(months.map(({ month }) => month)).toEqual(['2025-01', '2025-02']);
});

test.each([
  [{}, { step: 1, positiveSectionCount: 1, negativeSectionCount: 0 }],
  [
    { line: 30_000, earlyPayment: 11_200 },
    { step: 200, positiveSectionCount: 3, negativeSectionCount: 0 },
  ],
  [
    { line: 5000, earlyPayment: -2000 },
    { step: 20, positiveSectionCount: 3, negativeSectionCount: 1 },
  ],
])('the axis covers the stack %j', (amounts, expected) => {
  expect(calculateChartAxis(createMonths(amounts))).toEqual(expected);
});

test.each([
  [{ line: 900 }, null],
  [{ line: 900, earlyPayment: 300, missed: 100 }, 75],
  [{ earlyPayment: 99_999, missed: 1 }, 99],
  [{ earlyPayment: -300, missed: 100 }, 0],
])('the captured share of %j is %s', (amounts, expected) => {
  expect(calculateCapturedPercent(createTotals(amounts))).toBe(expected);
});
