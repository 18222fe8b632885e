import { getToday, type ExchangeRate } from '@bank/domain';
import type { CoreDependencies } from '../../dependencies';
import { FormatError } from '../../errors/formatError';

const ECB_TIME_ZONE = 'Europe/Berlin';

/** Stores each rate unless its currency has a newer one. Returns the number of stored rates. */
export async function importRates(
  { database, clock }: Pick<CoreDependencies, 'database' | 'clock'>,
  rates: readonly ExchangeRate[],
): Promise<number> {
  // A rate with a future date would block every import until that date.
  const today = getToday(clock.getNow(), ECB_TIME_ZONE);
  const futureRate = rates.find(({ date }) => date > today);
  if (futureRate) throw new FormatError(`rate date ${futureRate.date} is after today, ${today}`);

  const storedRates = await database
    .insertInto('exchangeRates')
    .values(rates)
    .onConflict((conflict) =>
      conflict
        .column('currency')
        .doUpdateSet((builder) => ({ date: builder.ref('excluded.date'), rate: builder.ref('excluded.rate') }))
        .whereRef('excluded.date', '>=', 'exchangeRates.date'),
    )
    .returning('currency')
    .execute();
  return storedRates.length;
}
