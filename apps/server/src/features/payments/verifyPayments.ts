import { sql } from 'kysely';
import { runIntegrityChecks, type IntegrityCheck } from '../../database/integrityChecks';
import type { Database } from '../../database/schema';
import { invoiceIntegrityChecks } from '../invoices/integrityChecks';

const paymentChecks: IntegrityCheck[] = [
  sql`
    select format('payment %s: status %s does not match hold status %s', id, payments.status, coalesce(holds.status, 'none')) as problem
    from payments left join holds on payment_id = id
    where coalesce(holds.status, 'voided') <> case
      when payments.status = 'submitted' and not is_scheduled then 'active'
      when payments.status = 'executed' or is_returned then 'posted'
      else 'voided' end`,
  sql`
    select format('payment %s: status %s with debit %s, but the ledger debits %s', id, status, debit, coalesce(total, 0)) as problem
    from payments left join (
      select payment_id as id, -sum(amount) as total
      from ledger_entries join ledger_postings on ledger_postings.id = posting_id
      where account_id is not null and kind <> 'return' group by payment_id
    ) debits using (id)
    where coalesce(total, 0) <> case when status = 'executed' or is_returned then debit else 0 end`,
  sql`
    select format('payment %s: status %s and amount %s, but its allocations are %s and add up to %s', id, status, amount, statuses, total) as problem
    from payments left join (
      select payment_id as id, sum(amount) as total, string_agg(distinct status, ',') as statuses
      from invoice_allocations group by payment_id
    ) allocations using (id)
    where type = 'invoice' and content_hash is not null and (total, statuses) is distinct from (amount, case
      when is_returned then 'reversed'
      when status = 'executed' then 'settled'
      when status not in ('pending_approval', 'submitted') then 'released'
      when dispatched_at is null then 'reserved'
      else 'dispatched' end)`,
];

/** Returns each disagreement between payments, holds, the ledger, invoices and discounts. Amounts are in minor units. */
export function verifyPayments(database: Database): Promise<string[]> {
  return runIntegrityChecks(database, [...paymentChecks, ...invoiceIntegrityChecks]);
}
