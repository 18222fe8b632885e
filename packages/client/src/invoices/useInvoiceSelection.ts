import type { InvoiceSummary } from '@bank/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApi } from '../api';
import { usePresentation } from '../presentation';
import { useToast } from '../session';
import {
  addInvoices,
  calculateSelectionTotals,
  createSelectionStore,
  refreshInvoices,
  removeInvoices,
  type SelectionStore,
} from './selectionStore';
import { useDebouncedValue } from './useDebouncedValue';

const LOOKUP_DELAY_MS = 400;

export interface InvoiceSelection {
  store: SelectionStore;
  /** Takes one invoice, a range or all rows. A refusal is shown in a toast. */
  setSelected: (invoices: readonly InvoiceSummary[], isSelected: boolean) => void;
  clearSelection: () => void;
  getInvoiceIds: () => string[];
}

/** The result is stable and causes no render: rows and the summary subscribe individually. */
export function useInvoiceSelection(): InvoiceSelection {
  const [store] = useState(createSelectionStore);
  const { showError } = useToast();
  return useMemo(
    () => ({
      store,
      setSelected: (invoices, isSelected) => {
        if (!isSelected) removeInvoices(store, invoices);
        const errorCode = isSelected && addInvoices(store, invoices);
        if (errorCode) showError(errorCode);
      },
      clearSelection: () => store.setState(store.getInitialState()),
      getInvoiceIds: () => [...store.getState().invoicesById.keys()],
    }),
    [store, showError],
  );
}

export function useIsInvoiceSelected({ store }: InvoiceSelection, invoiceId: string): boolean {
  return useStore(store, ({ invoicesById }) => invoicesById.has(invoiceId));
}

export type SelectionSnapshot = ReadonlyMap<string, InvoiceSummary>;

export function useSelectionSnapshot({ store }: InvoiceSelection): SelectionSnapshot {
  return useStore(store).invoicesById;
}

export function useSelectionSummary(selection: InvoiceSelection) {
  return useSnapshotSummary(selection, useSelectionSnapshot(selection));
}

/** Describes the selection, or returns null when it is empty. While mounted, it follows changes on the server. */
export function useSnapshotSummary({ store }: InvoiceSelection, invoicesById: SelectionSnapshot) {
  const { t, format, today } = usePresentation();
  const lookupIds = [...useDebouncedValue(invoicesById, LOOKUP_DELAY_MS).keys()];
  const currentInvoices = useQuery(
    useApi().invoices.findInvoices.queryOptions({
      input: { invoiceIds: lookupIds },
      enabled: lookupIds.length > 0,
      staleTime: 0,
      gcTime: 0,
    }),
  );
  const freshInvoices = currentInvoices.isFetchedAfterMount ? currentInvoices.data : undefined;
  useEffect(() => {
    if (freshInvoices) refreshInvoices(store, freshInvoices);
  }, [store, freshInvoices]);

  const totals = calculateSelectionTotals([...invoicesById.values()], today);
  if (!totals) return null;
  const discount = format.formatMoney(totals.discount);
  return {
    invoiceIds: [...invoicesById.keys()],
    label: t('invoices.selection.summary', { count: invoicesById.size, total: format.formatMoney(totals.total) }),
    discountLabel: totals.discount.minorUnits > 0 ? t('invoices.selection.discount', { amount: discount }) : null,
  };
}
