import { compareDates } from '../calendar/dates';
import { calculateAmountDue, calculateLostDiscount } from '../invoices/discounts';
import { findInvoiceBlock, MAX_INVOICES_PER_RUN, type PayableInvoice } from '../invoices/selection';
import { clampToZero, subtractMoney, type Money } from '../money/money';
import { hasSufficientFunds } from './approval';
import { selectInvoicesWithinBudget, type BudgetCandidate } from './selectInvoicesWithinBudget';

/** "due" and "discount" put an invoice in the run. For "blocked", `findInvoiceBlock` gives the cause. */
export const RUN_REASONS = [
  'due',
  'discount',
  'due_over_budget',
  'discount_over_budget',
  'can_wait',
  'other_currency',
  'run_full',
  'blocked',
] as const;
export type RunReason = (typeof RUN_REASONS)[number];

export function isSuggested(reason: RunReason): boolean {
  return reason === 'due' || reason === 'discount';
}

/** `committed` is the debit of pending and scheduled payments, which `available` does not reflect yet. */
export function calculateRunBudget(available: Money, committed: Money, cashToKeep: Money): Money {
  return clampToZero(subtractMoney(subtractMoney(available, committed), cashToKeep));
}

/**
 * Takes the invoices due before `nextRunDate`, oldest first, then spends the rest of `budget` on the
 * discounts that would lapse by then. Returns every invoice with its reason, ordered by due date.
 */
export function suggestPaymentRun<Invoice extends PayableInvoice>(
  invoices: readonly Invoice[],
  { budget, today, nextRunDate }: { budget: Money; today: string; nextRunDate: string },
): { invoice: Invoice; reason: RunReason }[] {
  let remainingBudget = budget;
  let remainingCount = MAX_INVOICES_PER_RUN;
  const candidates: BudgetCandidate[] = [];

  function classifyInvoice(invoice: Invoice): RunReason {
    if (findInvoiceBlock(invoice)) return 'blocked';
    if (invoice.outstanding.currency !== budget.currency) return 'other_currency';
    const { amountDue } = calculateAmountDue(invoice, today);
    if (invoice.dueDate < nextRunDate) {
      if (remainingCount === 0) return 'run_full';
      if (!hasSufficientFunds(remainingBudget, amountDue)) return 'due_over_budget';
      remainingBudget = subtractMoney(remainingBudget, amountDue);
      remainingCount -= 1;
      return 'due';
    }
    const discount = calculateLostDiscount(invoice, today, nextRunDate);
    if (discount.minorUnits === 0) return 'can_wait';
    candidates.push({ invoiceId: invoice.id, amountDue, discount });
    return 'discount_over_budget';
  }

  const items = [...invoices]
    .sort((left, right) => compareDates(left.dueDate, right.dueDate))
    .map((invoice) => ({ invoice, reason: classifyInvoice(invoice) }));

  const selectedIds = new Set(selectInvoicesWithinBudget(candidates, remainingBudget));
  const reasonsById = new Map<string, RunReason>(
    candidates
      .filter(({ invoiceId }) => selectedIds.has(invoiceId))
      .sort((left, right) => right.discount.minorUnits - left.discount.minorUnits)
      .map(({ invoiceId }, index) => [invoiceId, index < remainingCount ? 'discount' : 'run_full']),
  );
  return items.map(({ invoice, reason }) => ({ invoice, reason: reasonsById.get(invoice.id) ?? reason }));
}
