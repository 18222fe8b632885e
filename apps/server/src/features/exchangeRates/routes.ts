import { sessionApi } from '../../http/api';
import { listRates } from './rates';

export const pricingRoutes = {
  getPricing: sessionApi.pricing.getPricing.handler(async ({ context: { dependencies } }) => ({
    rates: await listRates(dependencies.database),
    feeSchedule: dependencies.config.feeSchedule,
  })),
};
