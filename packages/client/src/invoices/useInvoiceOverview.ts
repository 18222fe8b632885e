import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api';

export function useInvoiceOverview() {
  return useQuery(useApi().invoices.getOverview.queryOptions());
}
