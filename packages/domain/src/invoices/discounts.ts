import Big from 'big.js';
import { addDays } from '../calendar/dates';
import { clampToZero, createMoney, getMinimumMoney, subtractMoney, type Money } from '../money/money';

export const DISCOUNT_TYPES = ['line', 'early_payment', 'volume'] as const;
export type DiscountType = (typeof DISCOUNT_TYPES)[number];

export interface DiscountTier {
  percent: string;
  /** Last execution date on which the tier applies. */
  until: string;
  /** Result of `resolveDiscountBase`. */
  base: Money;
}

export interface DiscountableInvoice {
  outstanding: Money;
  discountTiers: readonly DiscountTier[];
}

export interface AmountDue {
  amountDue: Money;
  discount: Money;
  tier: DiscountTier | null;
}

/** Returns the amount after the discount, rounded half up. */
export function applyDiscount(amount: Money, discountPercent: string): Money {
  const minorUnits = new Big(100).minus(discountPercent).times(`${amount.minorUnits}e-2`).round(0, Big.roundHalfUp);
  return createMoney(minorUnits.toNumber(), amount.currency);
}

export function resolveDiscountBase(statedBase: Money | null, payableAmount: Money, creditNoteTotal: Money): Money {
  return clampToZero(subtractMoney(statedBase ?? payableAmount, creditNoteTotal));
}

/** Derives the discount from the rounded amount due, so that the two always add up to the base. */
export function calculateTierDiscount({ base, percent }: DiscountTier): Money {
  return subtractMoney(base, applyDiscount(base, percent));
}

/** Returns the cash that settles `invoice` on `executionDate`, under the best tier valid on that date. */
export function calculateAmountDue(invoice: DiscountableInvoice, executionDate: string): AmountDue {
  let discount = createMoney(0, invoice.outstanding.currency);
  let bestTier: DiscountTier | null = null;
  for (const tier of invoice.discountTiers) {
    if (executionDate > tier.until) continue;
    const tierDiscount = getMinimumMoney(calculateTierDiscount(tier), invoice.outstanding);
    const difference = tierDiscount.minorUnits - discount.minorUnits;
    if (difference > 0 || (difference === 0 && bestTier !== null && tier.until > bestTier.until)) {
      discount = tierDiscount;
      bestTier = tier;
    }
  }
  return { amountDue: subtractMoney(invoice.outstanding, discount), discount, tier: bestTier };
}

/** Returns the discount that is forfeited by paying on `laterDate` instead of `earlierDate`. */
export function calculateLostDiscount(invoice: DiscountableInvoice, earlierDate: string, laterDate: string): Money {
  return subtractMoney(
    calculateAmountDue(invoice, earlierDate).discount,
    calculateAmountDue(invoice, laterDate).discount,
  );
}

export interface DiscountDeadline {
  /** Last date on which `amount` can be earned. */
  until: string;
  amount: Money;
}

/** Returns the next date after which the discount of `invoice` decreases, with the decrease. */
export function findDiscountDeadline(invoice: DiscountableInvoice, today: string): DiscountDeadline | null {
  const { tier } = calculateAmountDue(invoice, today);
  return tier && { until: tier.until, amount: calculateLostDiscount(invoice, today, addDays(tier.until, 1)) };
}
