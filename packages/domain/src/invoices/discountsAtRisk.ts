import { compareDates } from '../calendar/dates';
import { addMoney } from '../money/money';
import { findDiscountDeadline, type DiscountDeadline } from './discounts';
import { findInvoiceBlock, type PayableInvoice } from './selection';

export const DISCOUNT_RISK_DAYS = 7;

export interface DiscountAtRisk extends DiscountDeadline {
  invoiceCount: number;
}

/** Totals the deadlines per date and currency, earliest first. */
export function groupDiscountDeadlines(deadlines: readonly DiscountDeadline[]): DiscountAtRisk[] {
  const groups = new Map<string, DiscountAtRisk>();
  for (const { until, amount } of deadlines) {
    const key = `${until} ${amount.currency}`;
    const group = groups.get(key);
    groups.set(key, {
      until,
      amount: group ? addMoney(group.amount, amount) : amount,
      invoiceCount: (group?.invoiceCount ?? 0) + 1,
    });
  }
  return [...groups.values()].sort(
    (left, right) => compareDates(left.until, right.until) || right.invoiceCount - left.invoiceCount,
  );
}

/** Returns the discounts on payable invoices whose last day is from `today` to `lastDate`. */
export function listDiscountsAtRisk(
  invoices: readonly PayableInvoice[],
  today: string,
  lastDate: string,
): DiscountAtRisk[] {
  const deadlines = invoices.flatMap((invoice) =>
    findInvoiceBlock(invoice) ? [] : (findDiscountDeadline(invoice, today) ?? []),
  );
  return groupDiscountDeadlines(deadlines.filter(({ until }) => until <= lastDate));
}
