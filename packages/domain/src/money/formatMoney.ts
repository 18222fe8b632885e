import { getCurrencyDigits } from './currencies';
import { toDecimalString, type Money } from './money';

// Constructing a NumberFormat costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** Formats `amount` for display. The "name" form is for screen readers. */
export function formatMoney(
  amount: Money,
  locale: string,
  currencyDisplay: 'symbol' | 'code' | 'name' = 'symbol',
): string {
  const cacheKey = `${locale} ${amount.currency} ${currencyDisplay}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    const digits = getCurrencyDigits(amount.currency);
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: amount.currency,
      currencyDisplay,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(cacheKey, formatter);
  }
  // Hermes accepts only a number, which represents a decimal of up to 15 digits without loss.
  return formatter.format(Number(toDecimalString(amount)));
}

/** Formats `amount` as the initial text of an input field: no symbol and no grouping. */
export function formatAmountInput(amount: Money, locale: string): string {
  return toDecimalString(amount).replace('.', getDecimalSeparator(locale));
}

export function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(1.5).charAt(1);
}
