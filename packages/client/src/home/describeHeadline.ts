import type { Account, InvoiceOverview } from '@bank/contract';
import { sumMoney, type Money } from '@bank/domain';
import type { Tone } from '../design';
import { describeDeadline, type Presentation } from '../presentation';

/** `amount` and `caption` read as one sentence: "€412.00 in discounts ends Friday". */
interface Headline {
  amount: Money;
  caption: string;
  detail: string | null;
  tone: Tone;
  /** Opens the payment run in the currency of `amount`. */
  actionLabel: string | null;
}

function describeDiscountsAtRisk(
  presentation: Presentation,
  overview: InvoiceOverview,
  currency?: string,
): Headline | null {
  const { t, format, today } = presentation;
  // A cached overview can hold deadlines that have passed.
  const deadlines = overview.discountsAtRisk.filter(({ until }) => until >= today);
  const earliestDeadlines = deadlines.filter(({ until }) => until === deadlines[0]?.until);
  const deadline = earliestDeadlines.find(({ amount }) => amount.currency === currency) ?? earliestDeadlines[0];
  if (!deadline) return null;
  const laterAmounts = deadlines
    .filter((other) => other !== deadline && other.amount.currency === deadline.amount.currency)
    .map(({ amount }) => amount);
  const laterTotal = format.formatMoney(sumMoney(laterAmounts, deadline.amount.currency));
  const invoices = t('invoices.count', { count: deadline.invoiceCount });
  return {
    amount: deadline.amount,
    caption: t('home.headline.discounts', { deadline: describeDeadline(presentation, deadline.until) }),
    detail: laterAmounts.length > 0 ? t('home.headline.laterDiscounts', { invoices, amount: laterTotal }) : invoices,
    tone: 'positive',
    actionLabel: t('home.headline.payAndSave'),
  };
}

function describeUnpaidTab(
  { t }: Presentation,
  overview: InvoiceOverview,
  tab: 'overdue' | 'open',
  currency?: string,
): Headline | null {
  const { outstanding, invoiceCount } = overview[tab];
  const amount = outstanding.find((total) => total.currency === currency) ?? outstanding[0];
  if (!amount) return null;
  return {
    amount,
    caption: t(`home.headline.${tab}`),
    detail:
      outstanding.length === 1 ? t('invoices.count', { count: invoiceCount }) : t('home.headline.otherCurrencies'),
    tone: tab === 'overdue' ? 'danger' : 'neutral',
    actionLabel: t('home.headline.planRun'),
  };
}

/** Leads with the most urgent figure: lapsing discounts, then overdue invoices, open invoices and the balance. */
export function describeHeadline(
  presentation: Presentation,
  overview: InvoiceOverview,
  defaultAccount: Account | undefined,
): Headline | null {
  const { t } = presentation;
  const currency = defaultAccount?.currency;
  const invoiceHeadline =
    describeDiscountsAtRisk(presentation, overview, currency) ??
    describeUnpaidTab(presentation, overview, 'overdue', currency) ??
    describeUnpaidTab(presentation, overview, 'open', currency);
  if (invoiceHeadline || !defaultAccount) return invoiceHeadline;
  return {
    amount: defaultAccount.available,
    caption: t('home.headline.available', { account: defaultAccount.name }),
    detail: t('home.headline.nothingToPay'),
    tone: 'neutral',
    actionLabel: null,
  };
}
