import { sql, type RawBuilder } from 'kysely';
import type { IntegrityCheck } from '../../database/integrityChecks';
import { CREDIT_MOVEMENTS } from './creditBalances';

/** Compares a balance column of every invoice with the total amount of the rows in `source`. */
function buildBalanceCheck(column: string, source: RawBuilder<unknown>): IntegrityCheck {
  return sql`
    select format('invoice %s: %s is %s, its records add up to %s', id, ${sql.lit(column)}, ${sql.ref(column)}, coalesce(total, 0)) as problem
    from invoices left join (select invoice_id as id, sum(amount) as total from ${source} group by invoice_id) records using (id)
    where ${sql.ref(column)} <> coalesce(total, 0)`;
}

export const invoiceIntegrityChecks: IntegrityCheck[] = [
  buildBalanceCheck('paidCash', sql`invoice_allocations where status = 'settled'`),
  buildBalanceCheck('paidDiscount', sql`discounts where type = 'early_payment'`),
  buildBalanceCheck('creditNoteTotal', sql`credit_notes`),
  buildBalanceCheck('appliedCredit', sql`credit_applications`),
  sql`
    select format('business %s: unused credit is %s %s', business_id, sum(amount), currency) as problem
    from ${CREDIT_MOVEMENTS} group by business_id, currency having sum(amount) < 0`,
  sql`
    select format('business %s: the %s discount total of %s differs from its records by %s', business_id, type, date, sum(amount)) as problem
    from (
      select business_id, date, currency, type, amount from discount_daily_totals where type <> 'missed'
      union all select business_id, earned_at, currency, type, -amount from discounts
    ) figures group by business_id, date, currency, type having sum(amount) <> 0`,
];
