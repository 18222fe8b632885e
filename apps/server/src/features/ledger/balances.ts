import { calculateAvailableBalance, type Money } from '@bank/domain';
import type { Expression, Selectable } from 'kysely';
import { aggregateRows, matchAnyParameter } from '../../database/expressions';
import type { Database, Schema } from '../../database/schema';
import { createNotFoundError } from '../../errors/apiError';

const BALANCE_COLUMNS = ['id', 'businessId', 'currency', 'booked', 'held'] as const;

type BalanceRow = Pick<Selectable<Schema['accounts']>, (typeof BALANCE_COLUMNS)[number]>;

/** An expression that reads accounts, of several businesses if need be. `getAvailableBalance` checks the owner. */
export function buildBalanceRead(database: Database, accountIds: Expression<string[]>) {
  return aggregateRows(
    database.selectFrom('accounts').select(BALANCE_COLUMNS).where('id', '=', matchAnyParameter(accountIds)),
    BALANCE_COLUMNS,
  );
}

export function getAvailableBalance(balances: readonly BalanceRow[], businessId: string, accountId: string): Money {
  const balance = balances.find(({ id }) => id === accountId);
  if (balance?.businessId !== businessId) throw createNotFoundError('accountId', accountId);
  return calculateAvailableBalance(balance);
}
