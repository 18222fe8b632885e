import { parseDecimalAmount, type DecimalAmountErrorCode } from '@bank/domain';
import { createFieldError } from './batchRecords';

/** Low enough for the total of many records to remain a safe integer. */
const MAX_RECORD_MINOR_UNITS = 999_999_999_999;

const amountErrorTexts: Record<DecimalAmountErrorCode, string> = {
  AMOUNT_NOT_A_NUMBER: 'is not a decimal number',
  AMOUNT_TOO_MANY_DECIMALS: 'has more decimals than the currency allows',
  AMOUNT_TOO_LARGE: `exceeds ${MAX_RECORD_MINOR_UNITS} minor units`,
};

export function parseMinorUnits(field: string, text: string, currency: string): number {
  const result = parseDecimalAmount(text, currency);
  if (result.ok && Math.abs(result.value.minorUnits) <= MAX_RECORD_MINOR_UNITS) return result.value.minorUnits;
  throw createFieldError(
    field,
    text,
    `${amountErrorTexts[result.ok ? 'AMOUNT_TOO_LARGE' : result.errorCode]} (${currency})`,
  );
}

export function parsePositiveMinorUnits(field: string, text: string, currency: string): number {
  const minorUnits = parseMinorUnits(field, text, currency);
  if (minorUnits <= 0) throw createFieldError(field, text, 'must be above 0');
  return minorUnits;
}

export function assertRecordAmount(field: string, minorUnits: number): void {
  if (minorUnits > MAX_RECORD_MINOR_UNITS)
    throw createFieldError(field, String(minorUnits), amountErrorTexts.AMOUNT_TOO_LARGE);
}
