import type { InvoiceListInput } from '@bank/contract';
import { INVOICE_TABS, type InvoiceTab } from '@bank/domain';
import { partialMatchKey, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../api';
import { usePagedQuery } from '../pagination';
import { usePresentation } from '../presentation';
import { useIsOnline } from '../session';
import { listCachedInvoices, searchCachedInvoices } from './cachedInvoices';
import { getInvoiceListOptions } from './queryOptions';
import { useDebouncedValue } from './useDebouncedValue';
import { useInvoiceOverview } from './useInvoiceOverview';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 100;

interface InvoiceListOptions extends Pick<InvoiceListInput, 'sortBy' | 'sortDirection'> {
  tab: InvoiceTab;
  /** As typed. A search covers all tabs. */
  searchText: string;
}

export function useInvoiceList({ tab, searchText, sortBy, sortDirection }: InvoiceListOptions) {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { t, today } = usePresentation();
  const overview = useInvoiceOverview().data;

  const typedSearch = searchText.trim().slice(0, MAX_SEARCH_LENGTH);
  const debouncedSearch = useDebouncedValue(typedSearch, SEARCH_DELAY_MS);
  const search = typedSearch === '' ? '' : debouncedSearch;

  const filter = search ? { search } : { tab };
  const filterQueryKey = api.invoices.listInvoices.key({ input: filter });
  const query = usePagedQuery({
    ...getInvoiceListOptions(api, { ...filter, sortBy, sortDirection }),
    // The rows stay while a search or another sort order loads, but never under another tab.
    placeholderData: (previousData, previousQuery) =>
      isOnline && (search || partialMatchKey(previousQuery?.queryKey ?? [], filterQueryKey)) ? previousData : undefined,
  });
  const cached = useMemo(() => {
    if (isOnline) return null;
    if (search) return searchCachedInvoices(queryClient, api, search);
    return sortBy ? null : listCachedInvoices(queryClient, api, tab, today);
  }, [isOnline, queryClient, api, search, sortBy, tab, today]);
  const { data, dataUpdatedAt } = cached ?? query;

  const tabs = INVOICE_TABS.map((value) => ({
    value,
    label: t(`invoices.statuses.${value}`),
    count: value === 'paid' ? undefined : overview?.[value].invoiceCount,
  }));
  const filterKey = search ? 'search' : tab;
  const emptyKey = overview?.hasInvoices === false ? 'all' : filterKey;
  const emptyState = {
    title: t(`invoices.empty.${emptyKey}.title`),
    message: search && !isOnline ? t('invoices.empty.search.offline') : t(`invoices.empty.${emptyKey}.message`),
  };
  return { query: { ...query, data, dataUpdatedAt }, tabs, emptyState, isSearching: typedSearch !== '' };
}
