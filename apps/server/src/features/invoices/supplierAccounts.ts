import { BASE_CURRENCY, toDestination, validatePayee, type Destination, type PayeeInput } from '@bank/domain';
import { sql } from 'kysely';
import { ApiError } from '../../errors/apiError';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;
const MAX_PAYMENT_TERM_DAYS = 365;

export interface SupplierAccount {
  /** Null for the account that receives every other currency. */
  currency: string | null;
  destination: Destination;
  paymentTermDays: number;
}

const selectSupplierAccounts = definePreparedQuery((database, bindParameter: BindParameter<{ businessId: string }>) =>
  database
    .selectFrom('supplierAccounts')
    .select(['currency', 'destination', 'paymentTermDays'])
    .where('businessId', '=', bindParameter('businessId'))
    .orderBy('currency'),
);

export function listSupplierAccounts(database: Database, businessId: string): Promise<SupplierAccount[]> {
  return selectSupplierAccounts(database, { businessId });
}

/** Creates or replaces the account for `currency`. Payments that were already signed keep their destination. */
export async function saveSupplierAccount(
  database: Database,
  { businessId, now }: BusinessScope,
  input: { currency: string | null; details: PayeeInput; paymentTermDays?: number },
): Promise<SupplierAccount> {
  const { paymentTermDays = DEFAULT_PAYMENT_TERM_DAYS } = input;
  if (!Number.isInteger(paymentTermDays) || paymentTermDays < 0 || paymentTermDays > MAX_PAYMENT_TERM_DAYS) {
    throw new ApiError(
      'BAD_REQUEST',
      `paymentTermDays ${paymentTermDays} is not an integer from 0 to ${MAX_PAYMENT_TERM_DAYS}`,
    );
  }
  const result = validatePayee({
    ...input.details,
    currency: input.currency ?? input.details.currency ?? BASE_CURRENCY,
  });
  if (!result.ok) {
    throw new ApiError('PAYEE_INVALID', `supplier account is invalid: ${JSON.stringify(result.fieldErrors)}`, {
      fieldErrors: result.fieldErrors,
    });
  }
  const account = {
    currency: input.currency === null ? null : result.value.currency,
    destination: toDestination(result.value),
    paymentTermDays,
  };
  const values = { ...account, businessId, destination: JSON.stringify(account.destination) };
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('supplierAccounts')
      .values(values)
      .onConflict((conflict) => conflict.expression(sql`business_id, coalesce(currency, '')`).doUpdateSet(values))
      .execute();
    await recordAuditEvents(transaction, [
      { businessId, subjectId: businessId, type: 'supplier_account.saved', details: account, occurredAt: now },
    ]);
  });
  return account;
}
