import { isCurrencyCode, isIsoDate, MAX_MINOR_UNITS, type Destination } from '@bank/domain';
import * as v from 'valibot';

export const PAGE_SIZE = 50;

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const dateSchema = v.pipe(
  v.string(),
  v.check(isIsoDate, ({ received }) => `Invalid date: Expected YYYY-MM-DD but received ${received}`),
  v.description('A date, YYYY-MM-DD'),
);
export const currencySchema = v.pipe(
  v.string(),
  v.check(isCurrencyCode, ({ received }) => `Invalid currency: Expected an ISO 4217 code but received ${received}`),
);

/** A string that PostgreSQL can store: no NUL character and no unpaired surrogate. */
export function createStringSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.maxLength(maxLength),
    v.check(
      (text) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text),
      'Invalid text: Contains U+0000 or an unpaired surrogate',
    ),
  );
}

/** Trimmed text of `minLength` to `maxLength` characters. */
export function createTextSchema(minLength: number, maxLength: number) {
  return v.pipe(createStringSchema(maxLength), v.trim(), v.minLength(minLength));
}

/** Stops at the first invalid item, so that a long invalid list is refused quickly. */
export function createListSchema<ItemSchema extends v.GenericSchema>(
  itemSchema: ItemSchema,
  minLength: number,
  maxLength: number,
) {
  return v.pipe(v.config(v.array(itemSchema), { abortEarly: true }), v.minLength(minLength), v.maxLength(maxLength));
}

export const moneyInputSchema = v.object({
  minorUnits: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_MINOR_UNITS)),
  currency: currencySchema,
});

/** Base64 DER ECDSA P-256 signature over the SHA-256 of a UTF-8 payload. */
export const signatureSchema = v.pipe(v.string(), v.maxLength(128), v.base64());
export const cursorSchema = v.optional(createStringSchema(4096));

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export const dateRangeEntries = { from: dateSchema, to: dateSchema };

export function checkDateRange<Input extends DateRange>() {
  return v.check<Input, (issue: v.CheckIssue<Input>) => string>(
    ({ from, to }) => from <= to,
    ({ input }) => `Invalid date range: from ${input.from} is after to ${input.to}`,
  );
}

// Response schemas check types only: their values come from validated storage.
export const moneySchema = v.object({ minorUnits: v.number(), currency: v.string() });
export const userReferenceSchema = v.object({ id: v.string(), displayName: v.string() });
export type UserReference = v.InferOutput<typeof userReferenceSchema>;

export const destinationSchema = v.object({
  name: v.string(),
  iban: v.nullable(v.string()),
  accountNumber: v.nullable(v.string()),
  bic: v.nullable(v.string()),
  clearingCode: v.nullable(v.string()),
  town: v.nullable(v.string()),
  country: v.string(),
}) satisfies v.GenericSchema<Destination>;

export const emptySchema = v.object({});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends v.GenericSchema>(itemSchema: ItemSchema) {
  return v.object({ items: v.array(itemSchema), nextCursor: v.nullable(v.string()) });
}
