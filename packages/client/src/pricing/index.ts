export { listCurrencyOptions } from './listCurrencyOptions';
export { usePricing, type Pricing } from './usePricing';
