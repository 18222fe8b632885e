import Big from 'big.js';
import { createFailure, createSuccess, type ParseResult } from '../parseResult';
import { getCurrencyDigits } from './currencies';

export type Money = { minorUnits: number; currency: string };

/** Largest parsed amount. Fourteen digits survive the conversion to a double that Intl requires. */
export const MAX_MINOR_UNITS = 99_999_999_999_999;

export function createMoney(minorUnits: number, currency: string): Money {
  if (!Number.isSafeInteger(minorUnits)) throw new RangeError(`minorUnits ${minorUnits} is not a safe integer`);
  // Adding 0 converts -0 to 0.
  return { minorUnits: minorUnits + 0, currency };
}

export function addMoney(left: Money, right: Money): Money {
  if (left.currency !== right.currency) {
    throw new RangeError(`currency ${left.currency} cannot be combined with currency ${right.currency}`);
  }
  return createMoney(left.minorUnits + right.minorUnits, left.currency);
}

export function negateMoney(amount: Money): Money {
  return createMoney(-amount.minorUnits, amount.currency);
}

export function subtractMoney(left: Money, right: Money): Money {
  return addMoney(left, negateMoney(right));
}

export function clampToZero(amount: Money): Money {
  return amount.minorUnits < 0 ? createMoney(0, amount.currency) : amount;
}

export function getMinimumMoney(left: Money, right: Money): Money {
  return subtractMoney(left, right).minorUnits <= 0 ? left : right;
}

export function sumMoney(amounts: readonly Money[], currency: string): Money {
  return amounts.reduce(addMoney, createMoney(0, currency));
}

/** Returns one total per currency, ordered by currency code. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, Money>();
  for (const amount of amounts) {
    const total = totals.get(amount.currency);
    totals.set(amount.currency, total ? addMoney(total, amount) : amount);
  }
  return [...totals.values()].sort((left, right) => (left.currency < right.currency ? -1 : 1));
}

export function toDecimal(amount: Money): Big {
  return new Big(`${amount.minorUnits}e-${getCurrencyDigits(amount.currency)}`);
}

/** Returns the machine form of `amount`, such as "-1234.50". */
export function toDecimalString(amount: Money): string {
  return toDecimal(amount).toFixed(getCurrencyDigits(amount.currency));
}

/** Rounds `majorUnits` half up to the minor unit of `currency`. */
export function roundToMoney(majorUnits: Big, currency: string): Money {
  const minorUnits = majorUnits.times(10 ** getCurrencyDigits(currency)).round(0, Big.roundHalfUp);
  return createMoney(minorUnits.toNumber(), currency);
}

export type DecimalAmountErrorCode = 'AMOUNT_NOT_A_NUMBER' | 'AMOUNT_TOO_MANY_DECIMALS' | 'AMOUNT_TOO_LARGE';

/** Parses a machine decimal (xs:decimal) of any sign without rounding. Typed input uses `parseAmount`. */
export function parseDecimalAmount(text: string, currency: string): ParseResult<Money, DecimalAmountErrorCode> {
  const match = /^([+-]?)(?=\.?\d)(\d*)(?:\.(\d*))?$/.exec(text);
  if (!match) return createFailure('AMOUNT_NOT_A_NUMBER');
  const [, sign, integerPart = '', fractionPart = ''] = match;
  const digits = getCurrencyDigits(currency);
  const magnitude = Number(integerPart + fractionPart.slice(0, digits).padEnd(digits, '0'));
  if (magnitude > MAX_MINOR_UNITS) return createFailure('AMOUNT_TOO_LARGE');
  if (/[1-9]/.test(fractionPart.slice(digits))) return createFailure('AMOUNT_TOO_MANY_DECIMALS');
  return createSuccess(createMoney(sign === '-' ? -magnitude : magnitude, currency));
}

/** Compares two exact decimal strings; the result is -1, 0 or 1. */
export function compareDecimals(left: string, right: string): number {
  return new Big(left).cmp(right);
}

/** Rounds the exact decimal `text` half up to the digits of `currency`. */
export function roundDecimal(text: string, currency: string): string {
  const digits = getCurrencyDigits(currency);
  const decimalIndex = text.indexOf('.');
  return decimalIndex === -1 || text.length - decimalIndex - 1 <= digits
    ? text
    : new Big(text).toFixed(digits, Big.roundHalfUp);
}
