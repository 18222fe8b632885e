import type { InvoiceOverview } from '@bank/contract';
import { sumByCurrency } from '@bank/domain';
import { useAccounts, useDefaultAccount } from '../accounts';
import { useApprovalCounts } from '../approvals';
import { useDiscountReports } from '../discounts';
import { useInvoiceOverview } from '../invoices';
import { getPresetRange } from '../periods';
import { usePresentation } from '../presentation';
import { useProfile } from '../session';
import { describeHeadline } from './describeHeadline';

/** Totals the Open, Overdue and Queried tabs per currency. */
export function sumUnpaidInvoices({ open, overdue, queried }: InvoiceOverview) {
  return {
    invoiceCount: open.invoiceCount + overdue.invoiceCount + queried.invoiceCount,
    totals: sumByCurrency([...open.outstanding, ...overdue.outstanding, ...queried.outstanding]),
  };
}

export function useHome() {
  const presentation = usePresentation();
  const isPayer = useProfile().user.roles.includes('payer');
  const defaultAccount = useDefaultAccount();
  const widgetQueries = {
    balances: useAccounts(),
    invoices: useInvoiceOverview(),
    discounts: useDiscountReports(getPresetRange('this_year', presentation.today)),
    approvals: useApprovalCounts(),
  };
  const queries = Object.values(widgetQueries);
  const updateTimes = queries.map(({ dataUpdatedAt }) => dataUpdatedAt).filter(Boolean);
  const overview = widgetQueries.invoices.data;
  const headline = overview ? describeHeadline(presentation, overview, defaultAccount) : null;
  return {
    headline: headline && { ...headline, actionLabel: isPayer ? headline.actionLabel : null },
    widgetQueries,
    dataUpdatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    refetchAll: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

export type Home = ReturnType<typeof useHome>;
