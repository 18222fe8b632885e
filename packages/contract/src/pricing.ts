import * as v from 'valibot';
import { defineProcedure, SESSION } from './procedure';

export const pricingContract = {
  getPricing: defineProcedure('GET', '/api/pricing', SESSION, 'Get the newest reference rates and the fees').output(
    v.object({
      rates: v.array(v.object({ currency: v.string(), date: v.string(), rate: v.string() })),
      feeSchedule: v.object({
        fixedMinorUnits: v.object({ invoice: v.number(), eu: v.number(), international: v.number() }),
        conversionPercent: v.string(),
      }),
    }),
  ),
};
