import { sql, type Expression } from 'kysely';
import { buildBulkInsert } from '../../database/bulkWrite';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Transaction } from '../../database/schema';
import type { BusinessScope } from '../../scope';

export interface Hold {
  paymentId: string;
  businessId: string;
  accountId: string;
  /** Minor units of the account's currency. */
  amount: number;
}

/** WITH-clause members that create `serializedHolds`, a JSON array of Hold. Select ASSERT_HOLDS_COVERED with them. */
export function buildHoldCreation(serializedHolds: Expression<string>, now: Expression<Date>) {
  return sql`
    created_holds as (
      ${buildBulkInsert('holds', { paymentId: 'uuid', businessId: 'uuid', accountId: 'uuid', amount: 'bigint' }, serializedHolds)}
      returning account_id, amount
    ), held_accounts as (
      update accounts
      set held = held + (select sum(amount) from created_holds where account_id = accounts.id), updated_at = ${now}
      where id = any(array(
        select id from accounts where id = any(array(select account_id from created_holds))
        order by id for no key update
      ))
      returning held <= booked as is_covered
    )`;
}

/** Raises a conflict when a concurrent change has taken the funds that the caller checked. */
export const ASSERT_HOLDS_COVERED = sql`
  (select assert_no_conflict(bool_and(is_covered), 'the balance changed concurrently') from held_accounts)`;

type HoldOutcome = 'posted' | 'voided';

const updateHold = definePreparedQuery(
  (_database, bindParameter: BindParameter<BusinessScope & { paymentId: string; outcome: HoldOutcome }>) => sql`
    with hold as (
      update holds set status = ${bindParameter('outcome')}
      where payment_id = ${bindParameter('paymentId')} and business_id = ${bindParameter('businessId')} and status = 'active'
      returning account_id, amount
    )
    update accounts set held = held - hold.amount, updated_at = ${bindParameter('now')} from hold where id = hold.account_id`,
);

/** Ends the active hold of `paymentId`, if it has one. */
export async function releaseHold(
  transaction: Transaction,
  scope: BusinessScope,
  paymentId: string,
  outcome: HoldOutcome,
): Promise<void> {
  await updateHold(transaction, { ...scope, paymentId, outcome });
}
