import type { RunSuggestion } from '@bank/contract';
import {
  ACTIVE_PAYMENT_STATUSES,
  calculateRunBudget,
  createMoney,
  findExecutionDateError,
  suggestPaymentRun,
  type Money,
} from '@bank/domain';
import { sql } from 'kysely';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { getCreditBalance } from '../invoices/creditBalances';
import { listUnpaidInvoices } from '../invoices/summaries';
import { getAccount } from '../ledger/accounts';

/** Returns the debit, in minor units, of the payments from `accountId` that have no hold yet. */
async function sumUnheldDebits(database: Database, businessId: string, accountId: string): Promise<number> {
  const { total } = await database
    .selectFrom('payments')
    .select(
      sql<number>`coalesce(sum(debit) filter (where status = 'pending_approval' or is_scheduled), 0)::bigint`.as(
        'total',
      ),
    )
    .where('businessId', '=', businessId)
    .where('status', 'in', ACTIVE_PAYMENT_STATUSES)
    .where('sourceAccountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return total;
}

export async function suggestRun(
  database: Database,
  scope: BusinessScope,
  { sourceAccountId, cashToKeep, nextRunDate }: { sourceAccountId: string; cashToKeep: Money; nextRunDate: string },
): Promise<RunSuggestion> {
  const { businessId, today } = scope;
  const { available, currency } = await getAccount(database, businessId, sourceAccountId);
  const dateError = findExecutionDateError(nextRunDate, today);
  if (dateError) throw new ApiError(dateError, `nextRunDate ${nextRunDate} is not within a year from ${today}`);
  if (cashToKeep.currency !== currency)
    throw new ApiError(
      'AMOUNT_CURRENCY_MISMATCH',
      `cashToKeep.currency is ${cashToKeep.currency}, expected ${currency}`,
    );
  const [committedMinorUnits, unusedCredit, invoices] = await Promise.all([
    sumUnheldDebits(database, businessId, sourceAccountId),
    getCreditBalance(database, businessId, currency),
    listUnpaidInvoices(database, scope),
  ]);
  const committed = createMoney(committedMinorUnits, currency);
  const budget = calculateRunBudget(available, committed, cashToKeep);
  return {
    available,
    committed,
    budget,
    unusedCredit,
    items: suggestPaymentRun(invoices, { budget, today, nextRunDate }),
  };
}
