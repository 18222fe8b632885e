import type { ApiOutputs, InvoiceListInput } from '@bank/contract';
import { queryOptions } from '@tanstack/react-query';
import type { Api } from '../api';
import { getPagedQueryOptions } from '../pagination';

/** Bounds the offline cache at 1,000 invoices. */
const MAX_SNAPSHOT_PAGE_COUNT = 20;

export type SnapshotEntry = ApiOutputs['invoiceQueries']['listUnpaidInvoiceDetails']['items'][number];

export function getInvoiceListOptions(api: Api, input: Partial<InvoiceListInput>) {
  return { ...getPagedQueryOptions(api.invoices.listInvoices, input), meta: { isPersisted: !input.search } };
}

/** The snapshot holds the unpaid invoices with their details and queries, for reading offline. */
export function getSnapshotOptions(api: Api) {
  const procedure = api.invoiceQueries.listUnpaidInvoiceDetails;
  return queryOptions({
    queryKey: procedure.key({ type: 'query' }),
    meta: { isLive: false },
    queryFn: async ({ signal }) => {
      const entries: SnapshotEntry[] = [];
      let cursor: string | undefined;
      for (let pageIndex = 0; pageIndex < MAX_SNAPSHOT_PAGE_COUNT; pageIndex += 1) {
        const { items, nextCursor } = await procedure.call({ cursor }, { signal });
        entries.push(...items);
        if (nextCursor === null) break;
        cursor = nextCursor;
      }
      return entries;
    },
  });
}
