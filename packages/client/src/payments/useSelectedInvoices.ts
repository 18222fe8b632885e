import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../api';
import { findCachedInvoices } from '../invoices';

/** Loads the current figures of `invoiceIds`. Cached copies fill the form at once, and while offline. */
export function useSelectedInvoices(invoiceIds: string[]) {
  const api = useApi();
  const queryClient = useQueryClient();
  const placeholderData = useCallback(
    () => findCachedInvoices(queryClient, api, invoiceIds),
    [queryClient, api, invoiceIds],
  );
  return useQuery(api.invoices.findInvoices.queryOptions({ input: { invoiceIds }, gcTime: 0, placeholderData }));
}
