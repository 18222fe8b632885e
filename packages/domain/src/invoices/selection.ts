import type { DiscountableInvoice } from './discounts';
import type { InvoiceStatus } from './status';

export const MAX_INVOICES_PER_PAYMENT = 50;
export const MAX_INVOICES_PER_RUN = 2000;

/** Ways in which the supplier collects an invoice without a transfer. */
export const COLLECTION_METHODS = ['direct_debit', 'card'] as const;
export type CollectionMethod = (typeof COLLECTION_METHODS)[number];

export interface PayableInvoice extends DiscountableInvoice {
  id: string;
  number: string;
  dueDate: string;
  status: InvoiceStatus;
  reservedByPaymentId: string | null;
  collectionMethod: CollectionMethod | null;
}

export type InvoiceBlockCode = 'INVOICE_QUERIED' | 'INVOICE_PAID' | 'INVOICE_RESERVED' | 'INVOICE_COLLECTED';
export type SelectionErrorCode = InvoiceBlockCode | 'MIXED_CURRENCIES' | 'TOO_MANY_INVOICES';

/** Returns the reason why `invoice` cannot be paid, or null. */
export function findInvoiceBlock(invoice: PayableInvoice): InvoiceBlockCode | null {
  if (invoice.status === 'queried') return 'INVOICE_QUERIED';
  if (invoice.collectionMethod !== null) return 'INVOICE_COLLECTED';
  if (invoice.status === 'paid') return 'INVOICE_PAID';
  return invoice.reservedByPaymentId === null ? null : 'INVOICE_RESERVED';
}

/** Returns the reason why `invoices` cannot be paid together, or null. */
export function findSelectionError(
  invoices: readonly PayableInvoice[],
  maxInvoiceCount = MAX_INVOICES_PER_PAYMENT,
): SelectionErrorCode | null {
  const currency = invoices[0]?.outstanding.currency;
  for (const invoice of invoices) {
    const block = findInvoiceBlock(invoice);
    if (block) return block;
    if (invoice.outstanding.currency !== currency) return 'MIXED_CURRENCIES';
  }
  return invoices.length > maxInvoiceCount ? 'TOO_MANY_INVOICES' : null;
}
