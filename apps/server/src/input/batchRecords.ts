import type { RecordResult } from '@bank/contract';
import type * as v from 'valibot';
import { ApiError } from '../errors/apiError';
import { quoteValue } from '../errors/formatError';
import { parseInput } from './parseInput';

export type RecordStatus = Exclude<RecordResult['status'], 'rejected'>;

const MAX_ERROR_LENGTH = 400;

export function createFieldError(field: string, value: string, problem: string): ApiError {
  return new ApiError('BAD_REQUEST', `${field}: ${quoteValue(value)} ${problem}`);
}

export function parseRecord<Output>(schema: v.GenericSchema<unknown, Output>, record: unknown): Output {
  return parseInput(schema, record, { inputName: 'record', abortEarly: true });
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
