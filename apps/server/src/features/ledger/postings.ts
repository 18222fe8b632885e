import type { AccountTransaction } from '@bank/contract';
import type { Money } from '@bank/domain';
import { sql } from 'kysely';
import { buildRecordset } from '../../database/bulkWrite';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Transaction } from '../../database/schema';
import type { BusinessScope } from '../../scope';

export interface Posting {
  /** Unique across the ledger; a second posting with the same key fails. */
  idempotencyKey: string;
  accountId: string;
  paymentId?: string | null;
  counterparty?: string;
  counterpartyIban?: string | null;
  reference?: string;
  /** Changes to the customer account, negative for a debit. Each gets an opposite entry on a bank account. */
  movements: { kind: AccountTransaction['kind']; amount: Money }[];
}

type PostingParameters = BusinessScope & Required<Omit<Posting, 'movements'>> & { entries: string };

const insertPosting = definePreparedQuery((_database, bindParameter: BindParameter<PostingParameters>) => {
  const businessId = bindParameter('businessId');
  const entries = buildRecordset(bindParameter('entries'), {
    accountId: 'uuid',
    bankAccount: 'text',
    kind: 'text',
    amount: 'bigint',
    currency: 'text',
  });
  return sql`
    with posting as (
      insert into ledger_postings (business_id, idempotency_key, payment_id, counterparty, counterparty_iban, reference, booked_at)
      values (${businessId}, ${bindParameter('idempotencyKey')}, ${bindParameter('paymentId')}, ${bindParameter('counterparty')},
        ${bindParameter('counterpartyIban')}, ${bindParameter('reference')}, ${bindParameter('now')})
      returning business_id, id
    ), entries as (
      insert into ledger_entries (business_id, posting_id, account_id, bank_account, kind, amount, currency, booking_date)
      select posting.*, input.*, ${bindParameter('today')} from posting, ${entries}
      returning account_id, amount
    )
    update accounts
    set booked = booked + (select sum(amount) from entries where account_id is not null), updated_at = ${bindParameter('now')}
    where business_id = ${businessId} and id = ${bindParameter('accountId')}`;
});

export async function postToAccount(
  transaction: Transaction,
  scope: BusinessScope,
  { movements, ...posting }: Posting,
): Promise<void> {
  const entries = movements
    .filter(({ amount }) => amount.minorUnits !== 0)
    .flatMap(({ kind, amount: { minorUnits, currency } }) => [
      { accountId: posting.accountId, kind, amount: minorUnits, currency },
      { bankAccount: kind === 'fee' || kind === 'charge' ? 'fees' : 'settlement', kind, amount: -minorUnits, currency },
    ]);
  if (entries.length === 0) return;
  const defaults = { paymentId: null, counterparty: '', counterpartyIban: null, reference: '' };
  await insertPosting(transaction, { ...scope, ...defaults, ...posting, entries: JSON.stringify(entries) });
}
