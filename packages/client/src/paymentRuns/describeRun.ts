import type { RunSuggestion } from '@bank/contract';
import { findInvoiceBlock, negateMoney, type Money } from '@bank/domain';
import type { TonedLabel } from '../design';
import { compactItems, type DetailItem, type NoticeContent, type Presentation } from '../presentation';
import type { RunRow, RunSummary } from './runSelection';

const tonesByReason = {
  due: 'neutral',
  discount: 'positive',
  due_over_budget: 'danger',
  discount_over_budget: 'warning',
  can_wait: 'neutral',
  other_currency: 'neutral',
  run_full: 'warning',
} as const;

/** Describes why the suggestion includes or omits an invoice. */
export function describeRunReason(
  { t, format, today }: Presentation,
  { invoice, reason, tier, discount }: RunRow,
): TonedLabel {
  if (reason === 'blocked')
    return { label: t(`runs.reasons.${findInvoiceBlock(invoice) ?? 'INVOICE_RESERVED'}`), tone: 'neutral' };
  const values = {
    currency: invoice.outstanding.currency,
    dueDate: format.formatDayMonth(invoice.dueDate),
    discount: format.formatMoney(discount),
    until: format.formatDayMonth(tier?.until ?? today),
  };
  if (reason === 'due' && invoice.dueDate < today) return { label: t('runs.reasons.overdue', values), tone: 'danger' };
  return { label: t(`runs.reasons.${reason}`, values), tone: tonesByReason[reason] };
}

export function describeBudget(
  { t, format }: Presentation,
  { available, committed, budget }: RunSuggestion,
  cashToKeep: Money,
): DetailItem[] {
  const describeDeduction = (label: string, amount: Money) =>
    amount.minorUnits > 0 && { label, value: format.formatSignedMoney(negateMoney(amount)) };
  return compactItems<DetailItem>([
    { label: t('accounts.available'), value: format.formatMoney(available) },
    describeDeduction(t('runs.committed'), committed),
    describeDeduction(t('runs.cashToKeep'), cashToKeep),
    { label: t('runs.budget'), value: format.formatMoney(budget), isTotal: true },
  ]);
}

export function describeRunNotices(
  { t, format }: Presentation,
  { amountOverBudget, omittedDueCount }: RunSummary,
  credits: readonly Money[],
): NoticeContent[] {
  return compactItems<NoticeContent>([
    amountOverBudget.minorUnits > 0 && {
      tone: 'warning',
      message: t('runs.overBudget', { amount: format.formatMoney(amountOverBudget) }),
    },
    omittedDueCount > 0 && { tone: 'warning', message: t('runs.dueLeftOut', { count: omittedDueCount }) },
    ...credits.map((credit): NoticeContent => ({
      tone: 'neutral',
      message: t('runs.unusedCredit', { amount: format.formatMoney(credit) }),
    })),
  ]);
}
