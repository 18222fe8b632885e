import {
  calculateAmountDue,
  createMoney,
  findMissedDiscount,
  isDiscountForfeited,
  isInvoiceWithdrawn,
  listOfferedTiers,
  reconcileInvoice,
} from '@bank/domain';
import { defineBulkUpsert } from '../../database/bulkWrite';
import { recordDiscounts, type DiscountChange } from '../discounts/recordDiscounts';
import type { InvoiceRow } from './invoiceRows';
import type { Payables } from './payables';
import { findReservations, invalidateReservations } from './reservations';

export interface InvoiceChange {
  /** Absent for a new invoice. */
  before?: InvoiceRow;
  /** Its derived columns are ignored and recomputed. */
  after: InvoiceRow;
}

const upsertInvoices = defineBulkUpsert('invoices', ['businessId', 'id'], {
  businessId: 'uuid',
  id: 'uuid',
  number: 'text',
  issueDate: 'date',
  dueDate: 'date',
  currency: 'text',
  net: 'bigint',
  vat: 'bigint',
  gross: 'bigint',
  prepaid: 'bigint',
  rounding: 'bigint',
  payableAmount: 'bigint',
  discountTiers: 'json',
  collectionMethod: 'text',
  lineDiscount: 'bigint',
  contentHash: 'text',
  paidCash: 'bigint',
  paidDiscount: 'bigint',
  paidElsewhere: 'bigint',
  creditNoteTotal: 'bigint',
  appliedCredit: 'bigint',
  excess: 'bigint',
  discountDate: 'date',
  missedDiscount: 'bigint',
  missedOn: 'date',
  outstanding: 'bigint',
  lastDiscountDate: 'date',
  isVoided: 'boolean',
  isCorrection: 'boolean',
  supersededNumber: 'text',
  supersededBy: 'uuid',
});

function deriveColumns({ before, after }: InvoiceChange, effectiveDate: string): InvoiceRow {
  const row = before && isDiscountForfeited(before, after) ? { ...after, paidDiscount: 0, discountDate: null } : after;
  const { paidDiscount, outstanding, excess } = reconcileInvoice(row, effectiveDate);
  const missed = outstanding === 0 ? findMissedDiscount({ ...row, paidDiscount, outstanding }, effectiveDate) : null;
  return {
    ...row,
    paidDiscount,
    outstanding,
    excess,
    discountDate: paidDiscount > 0 ? (row.discountDate ?? effectiveDate) : null,
    missedDiscount: missed?.amount.minorUnits ?? 0,
    missedOn: missed && (row.missedOn ?? missed.until),
    lastDiscountDate:
      row.discountTiers
        .map(({ until }) => until)
        .sort()
        .at(-1) ?? null,
  };
}

function listDiscountFigures(row: InvoiceRow): DiscountChange[] {
  const figures = [
    ['line', isInvoiceWithdrawn(row) ? 0 : row.lineDiscount, row.issueDate],
    ['early_payment', row.paidDiscount, row.discountDate],
    ['missed', row.missedDiscount, row.missedOn],
  ] as const;
  return figures.flatMap(([type, amount, earnedAt]) =>
    amount === 0 || earnedAt === null
      ? []
      : { type, amount, earnedAt, invoiceId: row.id, currency: row.currency, description: row.number },
  );
}

/** Discount records are the difference between two states, which makes each one recorded exactly once. */
function listDiscountChanges({ before, after }: InvoiceChange): DiscountChange[] {
  const changes = listDiscountFigures(after);
  for (const previous of before ? listDiscountFigures(before) : []) {
    const current = changes.find(
      ({ type, earnedAt, currency }) =>
        type === previous.type && earnedAt === previous.earnedAt && currency === previous.currency,
    );
    if (current) current.amount -= previous.amount;
    else changes.push({ ...previous, amount: -previous.amount });
  }
  return changes.filter(({ amount }) => amount !== 0);
}

function serializeAmountDue(row: InvoiceRow, executionDate: string): string {
  const outstanding = createMoney(row.outstanding, row.currency);
  const { amountDue } = calculateAmountDue({ outstanding, discountTiers: listOfferedTiers(row) }, executionDate);
  return JSON.stringify([outstanding, amountDue]);
}

async function invalidateChangedReservations(payables: Payables, changes: readonly InvoiceChange[]): Promise<void> {
  const updates = new Map(
    changes.flatMap(({ before, after }) => (before ? [[after.id, { before, after }] as const] : [])),
  );
  const reservations = await findReservations(payables, [...updates.keys()], 'reserved');
  await invalidateReservations(
    payables,
    reservations.filter(({ invoiceId, executionDate }) => {
      const update = updates.get(invoiceId);
      return (
        update && serializeAmountDue(update.before, executionDate) !== serializeAmountDue(update.after, executionDate)
      );
    }),
  );
}

/**
 * The only writer of invoice balances. It derives the dependent columns, records discounts, and
 * invalidates each unsent payment whose amount due changed. A caller that may have reduced credit
 * follows it with `unwindUncoveredCredit`.
 */
export async function saveInvoices(
  payables: Payables,
  changes: readonly InvoiceChange[],
  effectiveDate = payables.scope.today,
): Promise<void> {
  const { transaction, scope } = payables;
  const derivedChanges = changes.map((change) => ({
    before: change.before,
    after: deriveColumns(change, effectiveDate),
  }));
  await upsertInvoices(
    transaction,
    derivedChanges.map(({ after }) => after),
  );
  await recordDiscounts(transaction, scope.businessId, derivedChanges.flatMap(listDiscountChanges));
  await invalidateChangedReservations(payables, derivedChanges);
}

export function createInvoiceChange(row: InvoiceRow, values: Partial<InvoiceRow>): InvoiceChange {
  return { before: row, after: { ...row, ...values } };
}
