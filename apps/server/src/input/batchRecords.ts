import type { RecordResult } from '@bank/contract';
import { parseDecimalAmount, type DecimalAmountErrorCode } from '@bank/domain';
import type * as v from 'valibot';
import { ApiError } from '../errors/apiError';
import { quoteValue } from '../errors/formatError';
import { parseInput } from './parseInput';

export type RecordStatus = Exclude<RecordResult['status'], 'rejected'>;

/** Low enough for the total of many records to remain a safe integer. */
const MAX_RECORD_MINOR_UNITS = 999_999_999_999;
const MAX_ERROR_LENGTH = 400;

const amountErrorTexts: Record<DecimalAmountErrorCode, string> = {
  AMOUNT_NOT_A_NUMBER: 'is not a decimal number',
  AMOUNT_TOO_MANY_DECIMALS: 'has more decimals than the currency allows',
  AMOUNT_TOO_LARGE: `exceeds ${MAX_RECORD_MINOR_UNITS} minor units`,
};

export function createFieldError(field: string, value: string, problem: string): ApiError {
  return new ApiError('BAD_REQUEST', `${field}: ${quoteValue(value)} ${problem}`);
}

export function parseRecord<Output>(schema: v.GenericSchema<unknown, Output>, record: unknown): Output {
  return parseInput(schema, record, { inputName: 'record', abortEarly: true });
}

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

/** Converts an ApiError into the result of one record, and rethrows any other error. */
export function toRejection(index: number, error: unknown): RecordResult {
  if (!(error instanceof ApiError)) throw error;
  return { index, status: 'rejected', error: error.message.slice(0, MAX_ERROR_LENGTH) };
}

/** Applies the records in order. An ApiError rejects only its own record. */
export async function applyEachRecord<Output>(
  schema: v.GenericSchema<unknown, Output>,
  records: readonly unknown[],
  applyRecord: (record: Output) => Promise<RecordStatus>,
): Promise<RecordResult[]> {
  const results: RecordResult[] = [];
  for (const [index, record] of records.entries()) {
    try {
      results.push({ index, status: await applyRecord(parseRecord(schema, record)) });
    } catch (error) {
      results.push(toRejection(index, error));
    }
  }
  return results;
}

export function assertRecordAmount(field: string, minorUnits: number): void {
  if (minorUnits > MAX_RECORD_MINOR_UNITS)
    throw createFieldError(field, String(minorUnits), amountErrorTexts.AMOUNT_TOO_LARGE);
}
