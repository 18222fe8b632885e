import type { InvoiceRecordInput } from '@bank/contract';
import { addDays, calculateTierDiscount, parseDecimalAmount, toDecimal } from '@bank/domain';
import Big from 'big.js';
import type { InvoiceDocument } from './invoiceDocument';

const MAX_PERCENT_DECIMALS = 15;

/** Returns the shortest percentage of `baseAmount` that gives exactly `discountAmount`. */
function derivePercent(discountAmount: string | null, baseAmount: string, currency: string): string | null {
  if (discountAmount === null) return null;
  const base = parseDecimalAmount(baseAmount, currency);
  const exactPercent = new Big(discountAmount).times(100).div(baseAmount);
  if (!base.ok || exactPercent.abs().gt(100)) return null;
  for (let decimalCount = 0; decimalCount <= MAX_PERCENT_DECIMALS; decimalCount++) {
    const percent = exactPercent.toFixed(decimalCount);
    if (toDecimal(calculateTierDiscount({ base: base.value, percent, until: '' })).eq(discountAmount)) return percent;
  }
  return null;
}

/** Omits terms that grant nothing, such as the 0% entry for the net term, and terms without a deadline. */
export function toDiscountTiers(document: InvoiceDocument): InvoiceRecordInput['discountTiers'] {
  return document.discountTerms.flatMap((term) => {
    const baseAmount = term.baseAmount ?? document.payable;
    const until = term.days === null ? term.untilDate : addDays(term.basisDate ?? document.issueDate, term.days);
    if (until === null || new Big(baseAmount).lte(0)) return [];
    const percent = term.percent ?? derivePercent(term.discountAmount, baseAmount, document.currency);
    if (percent === null || new Big(percent).eq(0)) return [];
    return { percent: new Big(percent).toFixed(), until, baseAmount: term.baseAmount && new Big(baseAmount).toFixed() };
  });
}
