import type { Account, DateRange } from '@bank/contract';
import { addMoney, type Money } from '@bank/domain';
import type { Transaction } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { getBusiness, type Business } from '../businesses/businesses';
import { getStatementBalances, streamStatementEntries, type StatementEntry } from '../ledger/statement';

export interface Statement extends DateRange {
  business: Business;
  account: Account;
  createdAt: Date;
  opening: Money;
  closing: Money;
  entryCount: number;
  /** Oldest first, each with the balance after it. It can be iterated once. */
  entries: AsyncIterable<StatementEntry & { balance: Money }>;
}

async function* addBalances(entries: AsyncIterable<StatementEntry>, opening: Money): Statement['entries'] {
  let balance = opening;
  for await (const entry of entries) {
    balance = addMoney(balance, entry.amount);
    yield Object.assign(entry, { balance });
  }
}

export async function loadStatement(
  transaction: Transaction,
  { businessId, now }: BusinessScope,
  account: Account,
  range: DateRange,
): Promise<Statement> {
  const period = { ...range, accountId: account.id };
  const balances = await getStatementBalances(transaction, businessId, period);
  return {
    ...range,
    ...balances,
    account,
    business: await getBusiness(transaction, businessId),
    createdAt: now,
    entries: addBalances(streamStatementEntries(transaction, businessId, period), balances.opening),
  };
}
