import * as v from 'valibot';
import { createStringSchema, destinationSchema, emptySchema, idSchema } from './common';
import { defineProcedure, SESSION, TRUSTED_PHONE_WRITE } from './procedure';

export const MAX_PAYEES_PER_USER = 2000;

const payeeSchema = v.object({
  id: v.string(),
  ...destinationSchema.entries,
  currency: v.string(),
  createdAt: v.string(),
});
export type Payee = v.InferOutput<typeof payeeSchema>;

export const payeeVerificationSchema = v.object({
  result: v.picklist(['match', 'close_match', 'no_match', 'not_possible']),
  /** The name that the receiving bank holds; set for "close_match" only. */
  accountHolderName: v.nullable(v.string()),
});
export type PayeeVerification = v.InferOutput<typeof payeeVerificationSchema>;

// `validatePayee` holds the field rules.
const fieldSchema = v.nullish(createStringSchema(200), null);

export const payeesContract = {
  listPayees: defineProcedure('GET', '/api/payees', SESSION, "List the user's payees by name").output(
    v.array(payeeSchema),
  ),
  savePayee: defineProcedure(
    'PUT',
    '/api/payees/{payeeId}',
    { ...TRUSTED_PHONE_WRITE, role: 'payer' },
    'Add or edit a payee; the client generates payeeId',
  )
    .input(
      v.object({
        payeeId: idSchema,
        name: fieldSchema,
        iban: fieldSchema,
        accountNumber: fieldSchema,
        bic: fieldSchema,
        clearingCode: fieldSchema,
        town: fieldSchema,
        country: fieldSchema,
        currency: fieldSchema,
      }),
    )
    .output(payeeSchema),
  deletePayee: defineProcedure(
    'DELETE',
    '/api/payees/{payeeId}',
    { ...TRUSTED_PHONE_WRITE, role: 'payer' },
    'Delete a payee that no pending payment uses',
  )
    .input(v.object({ payeeId: idSchema }))
    .output(emptySchema),
};
