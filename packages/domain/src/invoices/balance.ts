import { createMoney } from '../money/money';
import {
  calculateAmountDue,
  calculateTierDiscount,
  resolveDiscountBase,
  type DiscountDeadline,
  type DiscountTier,
} from './discounts';
import type { CollectionMethod } from './selection';

export interface StatedDiscountTier {
  percent: string;
  until: string;
  /** Null when the invoice states no base. */
  baseAmount: number | null;
}

/** The terms of an invoice and everything that counts toward it, in minor units of `currency`. */
export interface InvoiceBalance {
  currency: string;
  payableAmount: number;
  discountTiers: StatedDiscountTier[];
  collectionMethod: CollectionMethod | null;
  isVoided: boolean;
  supersededBy: string | null;
  paidCash: number;
  paidDiscount: number;
  paidElsewhere: number;
  creditNoteTotal: number;
  appliedCredit: number;
}

type TierSource = Pick<
  InvoiceBalance,
  'currency' | 'payableAmount' | 'discountTiers' | 'creditNoteTotal' | 'paidDiscount'
>;

export function isInvoiceWithdrawn(invoice: Pick<InvoiceBalance, 'isVoided' | 'supersededBy'>): boolean {
  return invoice.isVoided || invoice.supersededBy !== null;
}

function resolveTiers({ currency, payableAmount, creditNoteTotal, discountTiers }: TierSource): DiscountTier[] {
  return discountTiers.map(({ percent, until, baseAmount }) => ({
    percent,
    until,
    base: resolveDiscountBase(
      baseAmount === null ? null : createMoney(baseAmount, currency),
      createMoney(payableAmount, currency),
      createMoney(creditNoteTotal, currency),
    ),
  }));
}

/** An invoice earns its discount once, so it offers none if the supplier raises it after settlement. */
export function listOfferedTiers(invoice: TierSource): DiscountTier[] {
  return invoice.paidDiscount > 0 ? [] : resolveTiers(invoice);
}

/** What the supplier is owed in total. It is negative when credit notes also refund a prepayment. */
function calculateClaim({ payableAmount, creditNoteTotal, isVoided, supersededBy }: InvoiceBalance): number {
  if (supersededBy !== null) return 0;
  return isVoided ? Math.min(0, payableAmount - creditNoteTotal) : payableAmount - creditNoteTotal;
}

export function sumPayments({ paidCash, paidElsewhere, appliedCredit }: InvoiceBalance): number {
  return paidCash + paidElsewhere + appliedCredit;
}

/** A credit note for the whole invoice cancels that version, so it does not also reduce a correction. */
export function isCancellingCreditNote(
  creditNoteAmount: number,
  invoice: Pick<InvoiceBalance, 'payableAmount'>,
): boolean {
  return creditNoteAmount >= invoice.payableAmount;
}

/**
 * A reissued invoice often states the payments received so far as prepaid. Returns the amounts of `next`
 * without that restatement, because those payments already count toward the invoice.
 */
export function excludeRestatedPayments(
  next: { prepaid: number; payableAmount: number },
  previous: InvoiceBalance & { prepaid: number },
): { prepaid: number; payableAmount: number } {
  const overlap = Math.max(0, Math.min(next.prepaid - previous.prepaid, sumPayments(previous) + previous.paidDiscount));
  return { prepaid: next.prepaid - overlap, payableAmount: next.payableAmount + overlap };
}

export interface ReconciledBalance {
  paidDiscount: number;
  outstanding: number;
  /** What the supplier takes by direct debit or card. */
  collected: number;
  /** Overpayment, which is credit for other invoices. */
  excess: number;
}

/** Derives what is left to pay after a change to `invoice` that took effect on `date`. */
export function reconcileInvoice(invoice: InvoiceBalance, date: string): ReconciledBalance {
  const claim = calculateClaim(invoice);
  // A discount is not money, so it cannot outlast the claim that it reduced and turn into credit.
  const paidDiscount = Math.min(invoice.paidDiscount, Math.max(0, claim));
  const remainder = claim - paidDiscount - invoice.paidCash - invoice.paidElsewhere - invoice.appliedCredit;
  const settled = { paidDiscount, outstanding: 0, collected: 0, excess: 0 };
  if (remainder <= 0) return { ...settled, excess: Math.abs(remainder) };
  if (invoice.collectionMethod !== null) return { ...settled, collected: remainder };

  // Credit or a payment made elsewhere that covers the amount due settles the invoice with its discount.
  const outstanding = createMoney(remainder, invoice.currency);
  const isCovered =
    calculateAmountDue({ outstanding, discountTiers: listOfferedTiers(invoice) }, date).amountDue.minorUnits === 0;
  return isCovered ? { ...settled, paidDiscount: remainder } : { ...settled, outstanding: remainder };
}

/** A discount is lost when what settled the invoice is taken back. It survives an increase by the supplier. */
export function isDiscountForfeited(before: InvoiceBalance, after: InvoiceBalance): boolean {
  const payments = sumPayments(after);
  return (payments < sumPayments(before) || payments === 0) && payments + after.paidDiscount < calculateClaim(after);
}

/** Returns the part of the best discount that is neither earned nor still on offer, with the date of its tier. */
export function findMissedDiscount(
  invoice: InvoiceBalance & { outstanding: number },
  today: string,
): DiscountDeadline | null {
  if (isInvoiceWithdrawn(invoice) || invoice.collectionMethod !== null) return null;
  const tiers = resolveTiers(invoice)
    .map((tier) => ({ until: tier.until, discount: calculateTierDiscount(tier).minorUnits }))
    .sort((left, right) => right.discount - left.discount);
  const [bestTier] = tiers;
  const validTier = invoice.outstanding > 0 ? tiers.find(({ until }) => until >= today) : undefined;
  const missedMinorUnits = (bestTier?.discount ?? 0) - Math.max(invoice.paidDiscount, validTier?.discount ?? 0);
  if (!bestTier || missedMinorUnits <= 0) return null;
  return {
    until: bestTier.until < today ? bestTier.until : today,
    amount: createMoney(missedMinorUnits, invoice.currency),
  };
}
