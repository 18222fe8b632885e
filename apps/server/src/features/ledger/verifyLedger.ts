import { sql } from 'kysely';
import { runIntegrityChecks, type IntegrityCheck } from '../../database/integrityChecks';
import type { Database } from '../../database/schema';

const checks: IntegrityCheck[] = [
  sql`
    select format('posting %s: entries add up to %s %s, expected 0', posting_id, sum(amount), currency) as problem
    from ledger_entries group by posting_id, currency having sum(amount) <> 0`,
  sql`
    select format('account %s: booked is %s, its entries add up to %s', id, booked, coalesce(total, 0)) as problem
    from accounts
    left join (select account_id as id, sum(amount) as total from ledger_entries group by account_id) entries using (id)
    where booked <> coalesce(total, 0)`,
  sql`
    select format('account %s: held is %s, its active holds add up to %s', id, held, coalesce(total, 0)) as problem
    from accounts
    left join (select account_id as id, sum(amount) as total from holds where status = 'active' group by account_id) active using (id)
    where held <> coalesce(total, 0)`,
];

/** Returns a description of each inconsistency. Amounts are in minor units. */
export function verifyLedger(database: Database): Promise<string[]> {
  return runIntegrityChecks(database, checks);
}
