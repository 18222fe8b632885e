import { BUNDLED_RATES, listCurrencyCodes } from '@bank/domain';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF'];

/** Lists the common currencies first, then those with a reference rate, then the rest of ISO 4217. */
export function listCurrencyOptions(): { value: string; label: string }[] {
  const quotedCurrencies = BUNDLED_RATES.map(({ currency }) => currency).sort();
  return [...new Set([...COMMON_CURRENCIES, ...quotedCurrencies, ...listCurrencyCodes()])].map((code) => ({
    value: code,
    label: code,
  }));
}
