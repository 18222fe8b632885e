import * as v from 'valibot';
import { currencySchema } from './common';

const MAX_BATCH_SIZE = 1000;

/** An exact decimal in major units. A JSON number is read by its shortest decimal form. */
export const decimalSchema = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform((value) => String(value).trim().replace(/^\+/, '')),
  v.regex(
    /^-?\d{1,15}(\.\d{1,15})?$/,
    ({ received }) => `Invalid decimal: Expected digits with "." as the decimal separator but received ${received}`,
  ),
);

export const currencyTextSchema = v.pipe(v.string(), v.trim(), v.toUpperCase(), currencySchema);

const recordResultSchema = v.object({
  /** Position in the request. */
  index: v.number(),
  status: v.picklist(['created', 'updated', 'unchanged', 'rejected']),
  error: v.optional(v.string()),
});
export type RecordResult = v.InferOutput<typeof recordResultSchema>;

export const batchResultSchema = v.object({ results: v.array(recordResultSchema) });

/**
 * The handler validates each record against `recordSchema`, so that an invalid record is rejected
 * alone. The metadata lets the OpenAPI document describe the records.
 */
export function createBatchSchema<RecordSchema extends v.GenericSchema>(recordSchema: RecordSchema) {
  return v.object({
    records: v.pipe(v.array(v.pipe(v.unknown(), v.metadata({ recordSchema }))), v.maxLength(MAX_BATCH_SIZE)),
  });
}
