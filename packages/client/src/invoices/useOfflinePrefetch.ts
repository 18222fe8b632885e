import type { InvoiceTab } from '@bank/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccounts } from '../accounts';
import { useApi } from '../api';
import { useDiscounts } from '../discounts';
import { getInvoiceListOptions, getSnapshotOptions } from './queryOptions';
import { useInvoiceOverview } from './useInvoiceOverview';

const SNAPSHOT_REFETCH_DELAY_MS = 10_000;

function useTabPrefetch(tab: InvoiceTab): void {
  useInfiniteQuery({ ...getInvoiceListOptions(useApi(), { tab }), notifyOnChangeProps: [] });
}

/** Keeps balances, invoices and this year's discounts cached, whether or not their screens were opened. */
export function useOfflinePrefetch(): void {
  useAccounts();
  useDiscounts();
  useTabPrefetch('open');
  useTabPrefetch('overdue');
  useTabPrefetch('queried');
  useTabPrefetch('paid');
  // The overview is refetched on every change. The much larger snapshot follows it with a delay.
  const changedAt = useInvoiceOverview().dataUpdatedAt;
  useQuery({
    ...getSnapshotOptions(useApi()),
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => changedAt > state.dataUpdatedAt && SNAPSHOT_REFETCH_DELAY_MS,
  });
}
