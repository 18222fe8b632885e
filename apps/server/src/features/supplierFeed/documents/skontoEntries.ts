import type { DiscountTerm } from './invoiceDocument';

// The syntax of XRechnung rule BR-DE-18. The lookahead keeps an entry with an unreadable
// base amount from being applied to the whole invoice; such an entry stays free text.
const SKONTO_PATTERN =
  /#SKONTO#TAGE=(\d{1,4})#PROZENT=(\d{1,3}(?:\.\d{1,6})?)#(?:BASISBETRAG=(-?\d{1,15}(?:\.\d{1,2})?)#|(?!\s*BASISBETRAG))/gi;

export function parseSkontoEntries(text: string): DiscountTerm[] {
  return Array.from(text.matchAll(SKONTO_PATTERN), ([, days, percent = null, baseAmount = null]) => ({
    days: Number(days),
    percent,
    baseAmount,
    basisDate: null,
    untilDate: null,
    discountAmount: null,
  }));
}

/** Returns the part of the payment terms that is meant for people. */
export function removeSkontoEntries(text: string): string {
  return text.replace(SKONTO_PATTERN, '');
}
