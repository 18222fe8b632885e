import { sql } from 'kysely';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Transaction } from '../../database/schema';
import type { BusinessScope } from '../../scope';

/** Proof that `transaction` holds the lock on the invoices, credit, queries and reservations of one business. */
export interface Payables {
  transaction: Transaction;
  scope: BusinessScope;
  /** Unsent payments that lost their reservations to an invoice change. They must be cancelled before the commit. */
  invalidatedPaymentIds: Set<string>;
}

const acquireLock = definePreparedQuery(
  (_database, bindParameter: BindParameter<{ businessId: string }>) =>
    sql`select pg_advisory_xact_lock(uuid_hash_extended(${bindParameter('businessId')}, 0))`,
);

/**
 * One lock per business rather than per invoice, because credit and corrections connect invoices that
 * the caller cannot name in advance. The lock order is payables, payments, accounts.
 */
export async function lockPayables(transaction: Transaction, scope: BusinessScope): Promise<Payables> {
  await acquireLock(transaction, scope);
  return { transaction, scope, invalidatedPaymentIds: new Set() };
}
