import { toDecimalString, type Money } from '@bank/domain';
import type { ChartMonth } from './describeDiscounts';

const MAX_SECTION_COUNT = 4;

/** Returns major units as a float, for chart geometry only. */
export function toChartValue(amount: Money): number {
  return Number(toDecimalString(amount));
}

function findTallestStack(months: readonly ChartMonth[], sign: 1 | -1): number {
  const stackHeights = months.map(({ segments }) =>
    segments.reduce((height, { amount }) => height + Math.max(sign * toChartValue(amount), 0), 0),
  );
  return Math.max(0, ...stackHeights);
}

/** Returns an axis with a step of 1, 2 or 5 times a power of ten. Reversals extend it below zero. */
export function calculateChartAxis(months: readonly ChartMonth[]) {
  const top = findTallestStack(months, 1);
  const bottom = findTallestStack(months, -1);
  const minStep = Math.max((top + bottom) / MAX_SECTION_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return {
    step,
    positiveSectionCount: Math.max(Math.ceil(top / step), 1),
    negativeSectionCount: Math.ceil(bottom / step),
  };
}
