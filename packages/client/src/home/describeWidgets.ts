import type { Account, ApiOutputs, DiscountReport, InvoiceOverview } from '@bank/contract';
import { sumByCurrency, type Money } from '@bank/domain';
import type { TonedLabel } from '../design';
import { compactItems, type Presentation } from '../presentation';

const MAX_ACCOUNT_ROW_COUNT = 4;

export interface WidgetContent {
  /** A row without a label continues the row above in another currency. */
  rows: { label: string | null; amount: Money | null }[];
  chips: TonedLabel[];
}

function listTotalRows(totals: readonly Money[], label: string, emptyLabel: string): WidgetContent['rows'] {
  if (totals.length === 0) return [{ label: emptyLabel, amount: null }];
  return totals.map((amount, index) => ({ label: index === 0 ? label : null, amount }));
}

export function describeBalancesWidget(
  { t }: Presentation,
  accounts: Account[],
  defaultAccount?: Account,
): WidgetContent {
  if (accounts.length === 0) return { rows: [{ label: t('accounts.empty.title'), amount: null }], chips: [] };
  const hiddenCount = accounts.length - MAX_ACCOUNT_ROW_COUNT;
  return {
    rows: compactItems([defaultAccount, ...accounts.filter(({ id }) => id !== defaultAccount?.id)])
      .slice(0, MAX_ACCOUNT_ROW_COUNT)
      .map(({ name, available }) => ({ label: name, amount: available })),
    chips: hiddenCount > 0 ? [{ label: t('home.moreAccounts', { count: hiddenCount }), tone: 'neutral' }] : [],
  };
}

export function describeInvoicesWidget({ t, format }: Presentation, overview: InvoiceOverview): WidgetContent {
  const { open, overdue, queried, unusedCredit } = overview;
  const totals = sumByCurrency([...open.outstanding, ...overdue.outstanding, ...queried.outstanding]);
  const count = open.invoiceCount + overdue.invoiceCount + queried.invoiceCount;
  return {
    rows: listTotalRows(totals, t('invoices.count', { count }), t('home.noOpenInvoices')),
    chips: compactItems<TonedLabel>([
      overdue.invoiceCount > 0 && {
        label: t('home.overdueCount', { invoiceCount: format.formatCount(overdue.invoiceCount) }),
        tone: 'danger',
      },
      queried.invoiceCount > 0 && {
        label: t('home.queriedCount', { invoiceCount: format.formatCount(queried.invoiceCount) }),
        tone: 'warning',
      },
      ...unusedCredit.map((credit): TonedLabel => ({
        label: t('home.unusedCredit', { amount: format.formatMoney(credit) }),
        tone: 'positive',
      })),
    ]),
  };
}

export function describeDiscountsWidget({ t, format }: Presentation, reports: DiscountReport[]): WidgetContent {
  const capturedTotals = reports.map(({ totals }) => totals.captured).filter(({ minorUnits }) => minorUnits !== 0);
  const missedTotals = reports.map(({ totals }) => totals.missed).filter(({ minorUnits }) => minorUnits > 0);
  return {
    rows: listTotalRows(capturedTotals, t('home.saved'), t('home.noDiscounts')),
    chips: missedTotals.map((missed) => ({
      label: t('home.missedAmount', { amount: format.formatMoney(missed) }),
      tone: 'warning',
    })),
  };
}

export function describeApprovalsWidget(
  { t, format }: Presentation,
  { totals, pendingCount, decidableCount }: ApiOutputs['approvals']['countApprovals'],
): WidgetContent {
  const label = t('home.decidableCount', { paymentCount: format.formatCount(decidableCount) });
  return {
    rows: listTotalRows(totals, t('home.pendingCount', { count: pendingCount }), t('home.noApprovals')),
    chips: decidableCount > 0 ? [{ label, tone: 'warning' }] : [],
  };
}
