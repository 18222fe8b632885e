import Big from 'big.js';
import { addBusinessDays } from '../calendar/businessDays';
import { roundToMoney, toDecimal, type Money } from '../money/money';
import referenceRates from './referenceRates.json' with { type: 'json' };

/** `rate` is an exact decimal: units of `currency` per EUR. */
export interface ExchangeRate {
  currency: string;
  date: string;
  rate: string;
}

export interface Conversion {
  /** Units of the payment currency per unit of the source currency, rounded for display. */
  rate: string;
  rateDate: string;
  isStale: boolean;
}

export const BASE_CURRENCY = 'EUR';
const MAX_RATE_AGE_BUSINESS_DAYS = 3;
const CROSS_RATE_SIGNIFICANT_DIGITS = 6;

/** Euro reference rates of the European Central Bank that ship with the product. */
export const BUNDLED_RATES: readonly ExchangeRate[] = referenceRates.map(({ currency, date, rate }) => ({
  currency,
  date,
  rate: String(rate),
}));

export function isRateStale(rateDate: string, today: string): boolean {
  return addBusinessDays(rateDate, MAX_RATE_AGE_BUSINESS_DAYS + 1) <= today;
}

/** Returns the newest rate of each currency; `updates` wins on equal dates. */
export function mergeRates(rates: readonly ExchangeRate[], updates: readonly ExchangeRate[]): ExchangeRate[] {
  const ratesByCurrency = new Map<string, ExchangeRate>();
  for (const rate of [...rates, ...updates]) {
    if (rate.date >= (ratesByCurrency.get(rate.currency)?.date ?? '')) ratesByCurrency.set(rate.currency, rate);
  }
  return [...ratesByCurrency.values()];
}

function findUnitsPerEuro(currency: string, rates: readonly ExchangeRate[]): string | undefined {
  return currency === BASE_CURRENCY ? '1' : rates.find((rate) => rate.currency === currency)?.rate;
}

/** Converts through EUR and rounds once. Returns null when a required rate is missing. */
export function convertMoney(amount: Money, targetCurrency: string, rates: readonly ExchangeRate[]): Money | null {
  if (amount.currency === targetCurrency) return amount;
  if (amount.minorUnits === 0) return { minorUnits: 0, currency: targetCurrency };
  const sourceRate = findUnitsPerEuro(amount.currency, rates);
  const targetRate = findUnitsPerEuro(targetCurrency, rates);
  if (sourceRate === undefined || targetRate === undefined) return null;
  return roundToMoney(toDecimal(amount).times(targetRate).div(sourceRate), targetCurrency);
}

/** Returns the indicative rate, dated by its older leg. Null for equal currencies or a missing rate. */
export function findConversion(
  sourceCurrency: string,
  paymentCurrency: string,
  rates: readonly ExchangeRate[],
  today: string,
): Conversion | null {
  if (sourceCurrency === paymentCurrency) return null;
  const sourceRate = findUnitsPerEuro(sourceCurrency, rates);
  const paymentRate = findUnitsPerEuro(paymentCurrency, rates);
  const [rateDate] = rates
    .filter(({ currency }) => currency === sourceCurrency || currency === paymentCurrency)
    .map(({ date }) => date)
    .sort();
  if (sourceRate === undefined || paymentRate === undefined || rateDate === undefined) return null;
  const rate =
    sourceCurrency === BASE_CURRENCY
      ? paymentRate
      : new Big(paymentRate).div(sourceRate).prec(CROSS_RATE_SIGNIFICANT_DIGITS).toFixed();
  return { rate, rateDate, isStale: isRateStale(rateDate, today) };
}

/** Returns the rate at which `convertedAmount` bought `amount`, or null when there was no conversion. */
export function calculateEffectiveRate(amount: Money, convertedAmount: Money): string | null {
  if (amount.currency === convertedAmount.currency) return null;
  return toDecimal(amount).div(toDecimal(convertedAmount)).prec(CROSS_RATE_SIGNIFICANT_DIGITS).toFixed();
}
