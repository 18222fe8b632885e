export * from './describeInvoice';
export * from './describeInvoiceLine';
export { describeInvoiceRow } from './describeInvoiceRow';
export * from './useCreditOffer';
export * from './useInvoice';
export * from './useInvoiceList';
export * from './useInvoiceOverview';
export * from './useInvoiceSelection';
export * from './useOfflinePrefetch';
