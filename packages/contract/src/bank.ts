import * as v from 'valibot';
import { createTextSchema } from './common';
import { batchResultSchema, createBatchSchema, currencyTextSchema, decimalSchema } from './integrationSchemas';
import { defineProcedure } from './procedure';

/** The payment UUID, with or without hyphens. */
export const paymentIdSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.transform((text) => text.replace(/^(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})$/, '$1-$2-$3-$4-$5')),
  v.uuid(),
);

/** `bookingId` is the bank's own identifier and makes the booking idempotent. Amounts are in the account's currency. */
const bookingEntries = { bookingId: createTextSchema(1, 100), amount: decimalSchema, currency: currencyTextSchema };

export const bookingSchema = v.variant('type', [
  v.object({
    /** A "transfer" is signed: negative for a debit. A "charge" is a positive amount that is debited. */
    type: v.picklist(['transfer', 'charge']),
    ...bookingEntries,
    iban: createTextSchema(1, 60),
    counterparty: v.nullish(createTextSchema(0, 140), ''),
    reference: v.nullish(createTextSchema(0, 500), ''),
  }),
  v.object({
    /** `amount` is the final converted amount, without the fee. */
    type: v.literal('payment_debit'),
    ...bookingEntries,
    paymentId: paymentIdSchema,
    fxRate: v.nullish(decimalSchema, null),
  }),
  v.object({
    type: v.literal('payment_return'),
    ...bookingEntries,
    paymentId: paymentIdSchema,
    /** ISO 20022 return reason, such as AC04. */
    reasonCode: v.nullish(createTextSchema(0, 35), null),
    reasonText: v.nullish(createTextSchema(0, 500), null),
  }),
]);
export type BookingInput = v.InferInput<typeof bookingSchema>;
export type Booking = v.InferOutput<typeof bookingSchema>;

export const bankContract = {
  postBookings: defineProcedure(
    'POST',
    '/bank/bookings',
    { access: 'bank' },
    'Book incoming transfers, charges, payment debits and returns',
  )
    .input(createBatchSchema(bookingSchema))
    .output(batchResultSchema),
};
