import { calculateAvailableBalance, type Money } from '@bank/domain';
import { sql, type Expression } from 'kysely';
import { aggregateRows, matchAnyParameter } from '../../database/expressions';
import type { Database, Transaction } from '../../database/schema';
import { createNotFoundError } from '../../errors/apiError';

const BALANCE_COLUMNS = ['id', 'businessId', 'currency', 'booked', 'held'] as const;

interface LockedBalance {
  id: string;
  businessId: string;
  currency: string;
  booked: number;
  held: number;
}

type IdList = Expression<string[]>;

/** Accounts are locked in id order, and after everything else. */
function selectForUpdate(database: Database, businessIds: IdList, accountIds: IdList) {
  return database
    .selectFrom('accounts')
    .select(BALANCE_COLUMNS)
    .where('id', '=', matchAnyParameter(accountIds))
    .where('businessId', '=', matchAnyParameter(businessIds))
    .orderBy('id')
    .forNoKeyUpdate();
}

/** An expression that locks accounts and gives their balances, for composition into a larger statement. */
export function buildAccountLock(database: Database, businessIds: IdList, accountIds: IdList) {
  return aggregateRows(selectForUpdate(database, businessIds, accountIds), BALANCE_COLUMNS);
}

export function getAvailableBalance(balances: readonly LockedBalance[], businessId: string, accountId: string): Money {
  const balance = balances.find(({ id }) => id === accountId);
  if (balance?.businessId !== businessId) throw createNotFoundError('accountId', accountId);
  return calculateAvailableBalance(balance);
}

export async function lockAvailableBalance(
  transaction: Transaction,
  businessId: string,
  accountId: string,
): Promise<Money> {
  const balances = await selectForUpdate(transaction, sql.val([businessId]), sql.val([accountId])).execute();
  return getAvailableBalance(balances, businessId, accountId);
}
