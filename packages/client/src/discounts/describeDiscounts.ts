import type { Discount, DiscountReport, DiscountTotals } from '@bank/contract';
import { createMoney, DISCOUNT_TYPES, toCalendarDate, toIsoDate } from '@bank/domain';
import type { DateRange } from '../periods';
import { compactItems, type Presentation } from '../presentation';

const MONTHS_PER_YEAR = 12;

/** Both arguments start with YYYY-MM. */
function listMonths(from: string, to: string): string[] {
  const months: string[] = [];
  for (let month = from.slice(0, 7); month <= to.slice(0, 7);) {
    months.push(month);
    month = toIsoDate(toCalendarDate(`${month}-01`).plus({ months: 1 })).slice(0, 7);
  }
  return months;
}

/** Returns one stacked bar per month of `range`. A range of over a year starts with its first figure. */
export function listChartMonths({ t, format }: Presentation, report: DiscountReport, range: DateRange) {
  const zero = createMoney(0, report.currency);
  const isLongRange = toCalendarDate(range.to).diff(toCalendarDate(range.from), 'months').months > MONTHS_PER_YEAR;
  const from = isLongRange ? (report.months[0]?.month ?? range.to) : range.from;
  return listMonths(from, range.to).map((month) => {
    const totals = report.months.find((entry) => entry.month === month)?.totals;
    return {
      month,
      label: format.formatMonth(`${month}-01`),
      shortLabel: format.formatShortMonth(`${month}-01`),
      captured: totals?.captured ?? zero,
      missed: totals?.missed ?? zero,
      segments: DISCOUNT_TYPES.map((type) => ({
        type,
        label: t(`discounts.types.${type}`),
        amount: totals?.[type] ?? zero,
      })),
    };
  });
}

export type ChartMonth = ReturnType<typeof listChartMonths>[number];

/** Returns the share of early-payment discount that was captured. It rounds down, so that 100 means none missed. */
export function calculateCapturedPercent(totals: DiscountTotals): number | null {
  const capturedUnits = Math.max(totals.early_payment.minorUnits, 0);
  const offeredUnits = capturedUnits + totals.missed.minorUnits;
  return offeredUnits > 0 ? Math.floor((100 * capturedUnits) / offeredUnits) : null;
}

export function describeDiscount({ t, format }: Presentation, { type, amount, earnedAt }: Discount) {
  return {
    type: compactItems([t(`discounts.types.${type}`), amount.minorUnits < 0 && t('discounts.reversed')]).join(' · '),
    date: format.formatDate(earnedAt),
  };
}

export const discountTypeColors = {
  line: 'chartTertiary',
  early_payment: 'chartPrimary',
  volume: 'chartSecondary',
} as const;
