import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../api';
import { useIsOnline } from '../session';
import { getSnapshotOptions, type SnapshotEntry } from './queryOptions';

/** Serves the snapshot while `query` loads, and offline whenever the snapshot is newer. */
function useSnapshotFallback<Part extends keyof SnapshotEntry>(
  { data, dataUpdatedAt, error, fetchStatus, refetch }: UseQueryResult<SnapshotEntry[Part]>,
  invoiceId: string,
  part: Part,
) {
  const isOnline = useIsOnline();
  const snapshot = useQuery({ ...getSnapshotOptions(useApi()), enabled: false });
  const prefersSnapshot = data === undefined || (!isOnline && snapshot.dataUpdatedAt > dataUpdatedAt);
  const entry = prefersSnapshot && snapshot.data?.find(({ invoice }) => invoice.id === invoiceId);
  return {
    data: entry ? entry[part] : data,
    dataUpdatedAt: entry ? snapshot.dataUpdatedAt : dataUpdatedAt,
    error,
    fetchStatus,
    refetch,
  };
}

export function useInvoice(invoiceId: string) {
  const query = useQuery(useApi().invoices.getInvoice.queryOptions({ input: { invoiceId } }));
  return useSnapshotFallback(query, invoiceId, 'invoice');
}

export function useInvoiceQueries(invoiceId: string) {
  const query = useQuery(useApi().invoiceQueries.listQueries.queryOptions({ input: { invoiceId } }));
  return useSnapshotFallback(query, invoiceId, 'queries');
}
