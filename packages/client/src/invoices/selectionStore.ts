import type { InvoiceSummary } from '@bank/contract';
import {
  calculateAmountDue,
  findInvoiceBlock,
  findSelectionError,
  sumMoney,
  type SelectionErrorCode,
} from '@bank/domain';
import { createStore, type StoreApi } from 'zustand';

export type SelectionStore = StoreApi<{ invoicesById: ReadonlyMap<string, InvoiceSummary> }>;

export function createSelectionStore(): SelectionStore {
  return createStore(() => ({ invoicesById: new Map() }));
}

/** Adds every invoice that the rules allow and returns the first refusal. A range skips unpayable invoices silently. */
export function addInvoices(store: SelectionStore, invoices: readonly InvoiceSummary[]): SelectionErrorCode | null {
  const invoicesById = new Map(store.getState().invoicesById);
  let firstError: SelectionErrorCode | null = null;
  for (const invoice of invoices) {
    if (invoicesById.has(invoice.id) || (invoices.length > 1 && findInvoiceBlock(invoice))) continue;
    const error = findSelectionError([...invoicesById.values(), invoice]);
    firstError ??= error;
    if (error === 'TOO_MANY_INVOICES') break;
    if (error === null) invoicesById.set(invoice.id, invoice);
  }
  store.setState({ invoicesById });
  return firstError;
}

export function removeInvoices(store: SelectionStore, invoices: readonly InvoiceSummary[]): void {
  const invoicesById = new Map(store.getState().invoicesById);
  for (const { id } of invoices) invoicesById.delete(id);
  store.setState({ invoicesById });
}

/** Updates the figures of selected invoices and drops those that can no longer be paid together. */
export function refreshInvoices(store: SelectionStore, currentInvoices: readonly InvoiceSummary[]): void {
  const invoicesById = new Map<string, InvoiceSummary>();
  for (const selected of store.getState().invoicesById.values()) {
    const invoice = currentInvoices.find(({ id }) => id === selected.id) ?? selected;
    if (!findSelectionError([...invoicesById.values(), invoice])) invoicesById.set(invoice.id, invoice);
  }
  store.setState({ invoicesById });
}

/** Returns what paying `invoices` on `today` costs and saves, or null for an empty selection. */
export function calculateSelectionTotals(invoices: readonly InvoiceSummary[], today: string) {
  const currency = invoices[0]?.outstanding.currency;
  if (currency === undefined) return null;
  const results = invoices.map((invoice) => calculateAmountDue(invoice, today));
  const amountsDue = results.map(({ amountDue }) => amountDue);
  const discounts = results.map(({ discount }) => discount);
  return { total: sumMoney(amountsDue, currency), discount: sumMoney(discounts, currency) };
}
