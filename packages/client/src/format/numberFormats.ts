import { formatAmountInput, formatMoney, getCurrencyDigits, getDecimalSeparator, type Money } from '@bank/domain';

export function createNumberFormats(locale: string) {
  const integerFormat = new Intl.NumberFormat(locale);
  const decimalSeparator = getDecimalSeparator(locale);
  const groupSeparator = integerFormat.format(1_000_000).charAt(1);
  const percentPattern = new Intl.NumberFormat(locale, { style: 'percent' }).format(0.01);

  /**
   * Replaces the digit 1 in `pattern` with `decimal`. Intl on Hermes accepts only a double, which would round a long
   * decimal, and has no `formatToParts`.
   */
  function fillPattern(pattern: string, decimal: string, minimumFractionDigits = 0): string {
    const [integerPart = '', fractionPart = ''] = decimal.replace(/^[+-]?0*/, '').split('.');
    const integer = (integerPart || '0').replace(/\B(?=(\d{3})+$)/g, groupSeparator);
    const fraction = fractionPart.replace(/0+$/, '').padEnd(minimumFractionDigits, '0');
    const sign = /^-.*[1-9]/.test(decimal) ? '-' : '';
    return sign + pattern.replace('1', fraction ? integer + decimalSeparator + fraction : integer);
  }

  function formatUnitPrice(decimal: string, currency: string): string {
    const digits = getCurrencyDigits(currency);
    const pattern = formatMoney({ minorUnits: 0, currency }, locale).replace(/0([.,]0+)?/, '1');
    return fillPattern(pattern, decimal, digits);
  }

  return {
    formatMoney: (amount: Money) => formatMoney(amount, locale),
    formatSignedMoney: (amount: Money) => (amount.minorUnits > 0 ? '+' : '') + formatMoney(amount, locale),
    formatSpokenMoney: (amount: Money) => formatMoney(amount, locale, 'name'),
    formatAmountInput: (amount: Money) => formatAmountInput(amount, locale),
    formatUnitPrice,
    formatDecimal: (decimal: string) => fillPattern('1', decimal),
    /** "2.5" becomes "2.5%". */
    formatPercent: (decimal: string) => fillPattern(percentPattern, decimal),
    formatCount: (count: number) => integerFormat.format(count),
  };
}
