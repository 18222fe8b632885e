import type { InvoiceSummary } from '@bank/contract';
import { compareDates, deriveInvoiceTab, INVOICE_TABS, type InvoiceTab } from '@bank/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { Api } from '../api';
import { selectPageItems } from '../pagination';
import { compactItems } from '../presentation';
import { getInvoiceListOptions, getSnapshotOptions } from './queryOptions';

interface CachedInvoices {
  data: InvoiceSummary[];
  dataUpdatedAt: number;
}

function readTabPages(queryClient: QueryClient, api: Api, tab: InvoiceTab) {
  const state = queryClient.getQueryState(getInvoiceListOptions(api, { tab }).queryKey);
  if (!state?.data) return null;
  const isComplete = state.data.pages.at(-1)?.nextCursor === null;
  const dataUpdatedAt = Math.min(...state.data.pages.map(({ staleSince }) => staleSince ?? state.dataUpdatedAt));
  return { data: selectPageItems(state.data), dataUpdatedAt, isComplete };
}

function readSnapshot(queryClient: QueryClient, api: Api): CachedInvoices | null {
  const state = queryClient.getQueryState(getSnapshotOptions(api).queryKey);
  return state?.data ? { data: state.data.map(({ invoice }) => invoice), dataUpdatedAt: state.dataUpdatedAt } : null;
}

/** Returns the newest cached version of every invoice, dated by the oldest source. */
function mergeCachedInvoices(queryClient: QueryClient, api: Api): CachedInvoices | null {
  const sources = compactItems([
    readSnapshot(queryClient, api),
    ...INVOICE_TABS.map((tab) => readTabPages(queryClient, api, tab)),
  ]).sort((left, right) => left.dataUpdatedAt - right.dataUpdatedAt);
  const invoicesById = new Map(sources.flatMap(({ data }) => data).map((invoice) => [invoice.id, invoice]));
  return sources[0] ? { data: [...invoicesById.values()], dataUpdatedAt: sources[0].dataUpdatedAt } : null;
}

/** Returns a cached copy of each invoice, or undefined when one is missing. */
export function findCachedInvoices(
  queryClient: QueryClient,
  api: Api,
  invoiceIds: readonly string[],
): InvoiceSummary[] | undefined {
  const listedInvoices = mergeCachedInvoices(queryClient, api)?.data ?? [];
  const invoices = invoiceIds.map(
    (invoiceId) =>
      listedInvoices.find(({ id }) => id === invoiceId) ??
      queryClient.getQueryData(api.invoices.getInvoice.queryKey({ input: { invoiceId } })),
  );
  return invoices.every((invoice) => invoice !== undefined) ? invoices : undefined;
}

export function searchCachedInvoices(queryClient: QueryClient, api: Api, search: string): CachedInvoices | null {
  const cached = mergeCachedInvoices(queryClient, api);
  if (!cached) return null;
  const searchTerm = search.toLowerCase();
  const data = cached.data
    .filter(({ number }) => number.toLowerCase().includes(searchTerm))
    .sort((left, right) => compareDates(right.issueDate, left.issueDate));
  return { ...cached, data };
}

/** Returns the loaded pages of `tab`, continued with the invoices that only the snapshot holds. */
export function listCachedInvoices(
  queryClient: QueryClient,
  api: Api,
  tab: InvoiceTab,
  today: string,
): CachedInvoices | null {
  const pages = readTabPages(queryClient, api, tab);
  const cached = mergeCachedInvoices(queryClient, api);
  if (!pages || !cached || pages.isComplete) return pages;
  const loadedIds = new Set(pages.data.map(({ id }) => id));
  const lastDueDate = pages.data.at(-1)?.dueDate ?? '';
  const remainder = cached.data
    .filter((invoice) => !loadedIds.has(invoice.id) && invoice.dueDate >= lastDueDate)
    .filter((invoice) => deriveInvoiceTab(invoice, today) === tab)
    .sort((left, right) => compareDates(left.dueDate, right.dueDate));
  return { ...cached, data: [...pages.data, ...remainder] };
}
