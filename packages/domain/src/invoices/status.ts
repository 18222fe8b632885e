import type { Money } from '../money/money';

export const INVOICE_STATUSES = ['open', 'overdue', 'queried', 'paid', 'part_paid'] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

export const INVOICE_TABS = ['open', 'overdue', 'queried', 'paid'] as const;
export type InvoiceTab = (typeof INVOICE_TABS)[number];

export interface InvoiceState {
  payableAmount: Money;
  paidAmount: Money;
  dueDate: string;
  hasOpenQuery: boolean;
}

export function isOverdue(dueDate: string, today: string): boolean {
  return today > dueDate;
}

export function isInvoiceSettled(invoice: Pick<InvoiceState, 'payableAmount' | 'paidAmount'>): boolean {
  return invoice.paidAmount.minorUnits >= invoice.payableAmount.minorUnits;
}

export function deriveInvoiceStatus(invoice: InvoiceState, today: string): InvoiceStatus {
  if (invoice.hasOpenQuery) return 'queried';
  if (isInvoiceSettled(invoice)) return 'paid';
  if (invoice.paidAmount.minorUnits > 0) return 'part_paid';
  return isOverdue(invoice.dueDate, today) ? 'overdue' : 'open';
}

export function deriveInvoiceTab(invoice: { status: InvoiceStatus; dueDate: string }, today: string): InvoiceTab {
  if (invoice.status !== 'part_paid') return invoice.status;
  return isOverdue(invoice.dueDate, today) ? 'overdue' : 'open';
}
