import * as v from 'valibot';
import { createPageSchema, cursorSchema, idSchema, moneySchema } from './common';
import { defineProcedure, SESSION } from './procedure';

export const accountSchema = v.object({
  id: v.string(),
  name: v.string(),
  iban: v.string(),
  currency: v.string(),
  available: moneySchema,
  booked: moneySchema,
  updatedAt: v.string(),
});
export type Account = v.InferOutput<typeof accountSchema>;

const transactionSchema = v.object({
  id: v.string(),
  kind: v.picklist(['opening_balance', 'payment', 'fee', 'adjustment', 'return', 'transfer', 'charge']),
  /** Negative for a debit. */
  amount: moneySchema,
  bookedAt: v.string(),
  /** The date of `bookedAt` in the time zone of the business. */
  bookingDate: v.string(),
  counterparty: v.string(),
  reference: v.string(),
  paymentId: v.nullable(v.string()),
});
export type AccountTransaction = v.InferOutput<typeof transactionSchema>;

export const accountsContract = {
  listAccounts: defineProcedure('GET', '/api/accounts', SESSION, 'List accounts with their balances').output(
    v.array(accountSchema),
  ),
  listTransactions: defineProcedure(
    'GET',
    '/api/accounts/{accountId}/transactions',
    SESSION,
    'List transactions, newest first',
  )
    .input(v.object({ accountId: idSchema, cursor: cursorSchema }))
    .output(createPageSchema(transactionSchema)),
};
