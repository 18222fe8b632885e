import { createFailure, createSuccess, type ParseResult } from '../parseResult';
import { getCurrencyDigits, isCurrencyCode } from './currencies';
import { parseDecimalAmount, type DecimalAmountErrorCode, type Money } from './money';

export type AmountErrorCode =
  | DecimalAmountErrorCode
  | 'AMOUNT_REQUIRED'
  | 'AMOUNT_NOT_POSITIVE'
  | 'AMOUNT_INVALID_GROUPING'
  | 'AMOUNT_DECIMALS_NOT_ALLOWED'
  | 'AMOUNT_CURRENCY_MISMATCH'
  | 'CURRENCY_UNKNOWN';

const MAX_TEXT_LENGTH = 64;
const MAX_TYPED_DECIMALS = 2;
const CURRENCY_MARKER = /^(?:[€$£¥]|[A-Z]{3})|(?:[€$£¥]|[A-Z]{3})$/;
const currenciesBySymbol: Record<string, readonly string[]> = {
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  $: ['USD', 'AUD', 'CAD', 'HKD', 'MXN', 'NZD', 'SGD'],
};

function stripCurrencyMarker(text: string, currency: string): ParseResult<string, AmountErrorCode> {
  const marker = CURRENCY_MARKER.exec(text)?.[0];
  if (marker === undefined) return createSuccess(text);
  const currencies = currenciesBySymbol[marker] ?? [marker];
  if (currencies.includes(currency)) return createSuccess(text.replace(CURRENCY_MARKER, '').trim());
  return createFailure(currencies.some(isCurrencyCode) ? 'AMOUNT_CURRENCY_MISMATCH' : 'AMOUNT_NOT_A_NUMBER');
}

/** Returns the index of the decimal separator in `numberText`, or -1 when every separator groups digits. */
function findDecimalSeparatorIndex(numberText: string, locale: string): number {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  const separator = numberText.charAt(index);
  if (index === -1 || numberText.indexOf(separator) !== index) return -1;
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
  return isAmbiguous && new Intl.NumberFormat(locale).format(1_000_000).includes(separator) ? -1 : index;
}

/** Parses a typed amount of zero or more. `locale` matters only for ambiguous text such as "1,000". */
export function parseNonNegativeAmount(
  text: string,
  currency: string,
  locale: string,
): ParseResult<Money, AmountErrorCode> {
  if (!isCurrencyCode(currency)) return createFailure('CURRENCY_UNKNOWN');
  if (text.length > MAX_TEXT_LENGTH) return createFailure('AMOUNT_TOO_LARGE');
  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[’‘ʼ]/g, "'")
    .trim()
    .toUpperCase();
  const stripped = stripCurrencyMarker(normalizedText, currency);
  if (!stripped.ok) return stripped;
  // "12,-" is the German and Swiss notation for a whole amount.
  const numberText = stripped.value.replace(/(\d[.,])[-–]{1,2}$/, '$1');
  if (numberText === '') return createFailure('AMOUNT_REQUIRED');
  if (/^[-−–]/.test(numberText)) return createFailure('AMOUNT_NOT_POSITIVE');
  if (!/^[\d.,' ]+$/.test(numberText) || !/\d/.test(numberText)) return createFailure('AMOUNT_NOT_A_NUMBER');

  const decimalIndex = findDecimalSeparatorIndex(numberText, locale);
  const integerPart = decimalIndex === -1 ? numberText : numberText.slice(0, decimalIndex);
  const fractionPart = decimalIndex === -1 ? '' : numberText.slice(decimalIndex + 1);
  if (!/^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(\2\d{3})*)$/.test(integerPart) || /\D/.test(fractionPart)) {
    return createFailure('AMOUNT_INVALID_GROUPING');
  }
  if (getCurrencyDigits(currency) === 0 && !/^0{0,2}$/.test(fractionPart)) {
    return createFailure('AMOUNT_DECIMALS_NOT_ALLOWED');
  }
  if (fractionPart.length > MAX_TYPED_DECIMALS) return createFailure('AMOUNT_TOO_MANY_DECIMALS');
  return parseDecimalAmount(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`, currency);
}

/** Parses a typed amount above zero. */
export function parseAmount(text: string, currency: string, locale: string): ParseResult<Money, AmountErrorCode> {
  const result = parseNonNegativeAmount(text, currency, locale);
  return result.ok && result.value.minorUnits === 0 ? createFailure('AMOUNT_NOT_POSITIVE') : result;
}
