import type { InvoiceSummary, RunSuggestion } from '@bank/contract';
import {
  calculateAmountDue,
  clampToZero,
  hasSufficientFunds,
  isSuggested,
  MAX_INVOICES_PER_RUN,
  subtractMoney,
  sumMoney,
  type AmountDue,
  type Money,
  type RunReason,
} from '@bank/domain';

export interface RunRow extends AmountDue {
  invoice: InvoiceSummary;
  reason: RunReason;
  isSuggested: boolean;
  isSelectable: boolean;
}

export interface RunSelection {
  /** The invoices of a reopened draft, which replace the suggestion. */
  draftIds: ReadonlySet<string> | null;
  /** The user's changes by invoice id. They outlast a new suggestion. */
  overrides: Readonly<Record<string, boolean>>;
}

/** Returns the suggested invoices first, then the other selectable ones, each group by due date. */
export function createRunRows(items: RunSuggestion['items'], today: string): RunRow[] {
  const getRank = (row: RunRow) => Number(!row.isSuggested) + Number(!row.isSelectable);
  return items
    .map(({ invoice, reason }) => ({
      ...calculateAmountDue(invoice, today),
      invoice,
      reason,
      isSuggested: isSuggested(reason),
      isSelectable: reason !== 'blocked' && reason !== 'other_currency',
    }))
    .sort((left, right) => getRank(left) - getRank(right));
}

export function isRowSelected(row: RunRow, { draftIds, overrides }: RunSelection): boolean {
  return row.isSelectable && (overrides[row.invoice.id] ?? draftIds?.has(row.invoice.id) ?? row.isSuggested);
}

export type RunSummary = ReturnType<typeof summarizeRun>;

export function summarizeRun(rows: readonly RunRow[], selection: RunSelection, { available, budget }: RunSuggestion) {
  const selectedRows = rows.filter((row) => isRowSelected(row, selection));
  const total = sumMoney(
    selectedRows.map(({ amountDue }) => amountDue),
    budget.currency,
  );

  function findErrorCode() {
    if (selectedRows.length === 0) return 'NO_INVOICES_SELECTED';
    if (selectedRows.length > MAX_INVOICES_PER_RUN) return 'TOO_MANY_INVOICES';
    return hasSufficientFunds(available, total) ? null : 'INSUFFICIENT_FUNDS';
  }

  return {
    selectedRows,
    total,
    discount: sumMoney(
      selectedRows.map(({ discount }) => discount),
      budget.currency,
    ),
    amountOverBudget: clampToZero(subtractMoney(total, budget)),
    omittedDueCount: rows.filter((row) => row.reason === 'due_over_budget' && !isRowSelected(row, selection)).length,
    errorCode: findErrorCode(),
  } as const;
}

/** Returns, for each currency in `credits`, the invoice to which that credit is offered: a selected one if possible. */
export function listCreditInvoices(
  credits: readonly Money[],
  selectedRows: readonly RunRow[],
  rows: readonly RunRow[],
): InvoiceSummary[] {
  return credits.flatMap(({ currency }) => {
    const acceptsCredit = (row: RunRow) => row.reason !== 'blocked' && row.amountDue.currency === currency;
    return (selectedRows.find(acceptsCredit) ?? rows.find(acceptsCredit))?.invoice ?? [];
  });
}
