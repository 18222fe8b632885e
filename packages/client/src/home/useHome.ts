import { useAccounts, useDefaultAccount } from '../accounts';
import { useApprovalCounts } from '../approvals';
import { useDiscountReports } from '../discounts';
import { useInvoiceOverview } from '../invoices';
import { getPresetRange } from '../periods';
import { usePresentation } from '../presentation';
import { useProfile } from '../session';
import { describeHeadline } from './describeHeadline';
import {
  describeApprovalsWidget,
  describeBalancesWidget,
  describeDiscountsWidget,
  describeInvoicesWidget,
} from './describeWidgets';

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
  const { balances, invoices, discounts, approvals } = widgetQueries;
  const overview = invoices.data;
  const headline = overview ? describeHeadline(presentation, overview, defaultAccount) : null;
  return {
    headline: headline && { ...headline, actionLabel: isPayer ? headline.actionLabel : null },
    widgetQueries,
    widgets: {
      balances: balances.data && describeBalancesWidget(presentation, balances.data, defaultAccount),
      invoices: overview && describeInvoicesWidget(presentation, overview),
      discounts: discounts.data && describeDiscountsWidget(presentation, discounts.data),
      approvals: approvals.data && describeApprovalsWidget(presentation, approvals.data),
    },
    dataUpdatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    refetchAll: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

export type Home = ReturnType<typeof useHome>;
