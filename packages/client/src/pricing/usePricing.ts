import { BUNDLED_RATES, DEFAULT_FEE_SCHEDULE, mergeRates, type PricingContext } from '@bank/domain';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api';

export type Pricing = Omit<PricingContext, 'sourceCurrency'>;

const BUNDLED_PRICING: Pricing = { rates: BUNDLED_RATES, feeSchedule: DEFAULT_FEE_SCHEDULE };

function mergeWithBundledRates({ rates, feeSchedule }: Pricing): Pricing {
  return { rates: mergeRates(BUNDLED_RATES, rates), feeSchedule };
}

/** Returns the rates and fees for previews. The server recomputes every figure before it accepts a signature. */
export function usePricing(): Pricing {
  return useQuery(useApi().pricing.getPricing.queryOptions({ select: mergeWithBundledRates })).data ?? BUNDLED_PRICING;
}
