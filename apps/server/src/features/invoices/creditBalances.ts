import { createMoney, type Money } from '@bank/domain';
import { sql } from 'kysely';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';

/** Credit is derived and never stored: overpayments, plus credit notes that reduce no invoice, less what was applied. */
export const CREDIT_MOVEMENTS = sql`(
  select business_id, currency, excess as amount from invoices where excess > 0
  union all select business_id, currency, amount from credit_notes where invoice_id is null
  union all select business_id, currency, -amount from credit_applications
) credit_movements`;

const selectBalances = definePreparedQuery(
  (_database, bindParameter: BindParameter<{ businessId: string }>) => sql<Money>`
    select sum(amount)::bigint as minor_units, currency from ${CREDIT_MOVEMENTS}
    where business_id = ${bindParameter('businessId')} group by currency having sum(amount) <> 0 order by currency`,
);

export function listCreditBalances(database: Database, businessId: string): Promise<Money[]> {
  return selectBalances(database, { businessId });
}

export async function getCreditBalance(database: Database, businessId: string, currency: string): Promise<Money> {
  const balances = await listCreditBalances(database, businessId);
  return balances.find((balance) => balance.currency === currency) ?? createMoney(0, currency);
}
