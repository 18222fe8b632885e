import { BUNDLED_RATES, mergeRates, type ExchangeRate } from '@bank/domain';
import { definePreparedQuery } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';

const selectRates = definePreparedQuery((database) => database.selectFrom('exchangeRates').selectAll());

/** Returns the newest rate of each currency, imported or bundled. */
export async function listRates(database: Database): Promise<ExchangeRate[]> {
  return mergeRates(BUNDLED_RATES, await selectRates(database, {}));
}
