import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { createInvoiceDetail, TODAY } from '../../../../test/factories/invoiceViews';
import { createApi } from '../api';
import { findCachedInvoices, listCachedInvoices, searchCachedInvoices } from './cachedInvoices';
import { getInvoiceListOptions, getSnapshotOptions } from './queryOptions';

const api = createApi({ apiUrl: 'http://bank.invalid', getHeaders: () => ({}) });
const [first, second, third] = [1, 2, 3].map((day) =>
  createInvoiceDetail(`INV-${day}`, { dueDate: `2025-12-0${day}` }),
);
const overdue = createInvoiceDetail('OLD-1', { status: 'overdue', dueDate: '2025-10-01' });

/** The snapshot dates from time 1000 and the tab pages from time 2000. */
function createCache(pagesByTab) {
  const queryClient = new QueryClient();
  const entries = [third, overdue, first, second].map((invoice) => ({ invoice, queries: [] }));
  queryClient.setQueryData(getSnapshotOptions(api).queryKey, entries, { updatedAt: 1000 });
  for (const [tab, page] of Object.entries(pagesByTab)) {
    const data = { pages: [page], pageParams: [undefined] };
    queryClient.setQueryData(getInvoiceListOptions(api, { tab }).queryKey, data, { updatedAt: 2000 });
  }
  return queryClient;
}

test('a partly loaded tab continues from the snapshot, without an invoice that has since left it', () => {
  const queryClient = createCache({ open: { items: [second], nextCursor: 'cursor' } });
  expect(listCachedInvoices(queryClient, api, 'open', TODAY)).toEqual({ data: [second, third], dataUpdatedAt: 1000 });
});

test('a fully loaded tab ignores the older snapshot', () => {
  const queryClient = createCache({ open: { items: [second], nextCursor: null } });
  expect(listCachedInvoices(queryClient, api, 'open', TODAY)).toMatchObject({ data: [second], dataUpdatedAt: 2000 });
});

test('a search ignores case, covers all tabs and returns the newest version of an invoice', () => {
  const paid = { ...first, status: 'paid' };
  const queryClient = createCache({ paid: { items: [paid], nextCursor: null } });
  expect(searchCachedInvoices(queryClient, api, 'inv-1').data).toEqual([paid]);
  expect(searchCachedInvoices(queryClient, api, '-1').data).toEqual([overdue, paid]);
});

test('a lookup returns all requested invoices or none', () => {
  expect(findCachedInvoices(createCache({}), api, ['INV-2', 'OLD-1'])).toEqual([second, overdue]);
  expect(findCachedInvoices(createCache({}), api, ['INV-2', 'INV-9'])).toBeUndefined();
});
