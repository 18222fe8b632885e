import { BASE_CURRENCY, convertMoney, type ExchangeRate } from '../exchangeRates/rates';
import { addMoney, createMoney, roundToMoney, toDecimal, type Money } from '../money/money';
import type { PaymentType } from './types';

export interface FeeSchedule {
  /** Fee per payment, in euro cents. */
  fixedMinorUnits: Record<PaymentType, number>;
  conversionPercent: string;
}

export const DEFAULT_FEE_SCHEDULE: FeeSchedule = {
  fixedMinorUnits: { invoice: 0, eu: 0, international: 500 },
  conversionPercent: '0.40',
};

export interface PricingContext {
  sourceCurrency: string;
  rates: readonly ExchangeRate[];
  feeSchedule: FeeSchedule;
}

/** Returns the fee and the total debit in the source currency, or null when a rate is missing. */
export function calculateCharges(
  type: PaymentType,
  amount: Money,
  { sourceCurrency, rates, feeSchedule }: PricingContext,
): { fee: Money; debit: Money } | null {
  const convertedAmount = convertMoney(amount, sourceCurrency, rates);
  const fixedFee = convertMoney(createMoney(feeSchedule.fixedMinorUnits[type], BASE_CURRENCY), sourceCurrency, rates);
  if (convertedAmount === null || fixedFee === null) return null;
  const fee =
    amount.currency === sourceCurrency
      ? fixedFee
      : addMoney(
          fixedFee,
          roundToMoney(toDecimal(convertedAmount).times(feeSchedule.conversionPercent).div(100), sourceCurrency),
        );
  return { fee, debit: addMoney(convertedAmount, fee) };
}
