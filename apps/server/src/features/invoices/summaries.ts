import type { InvoiceSummary } from '@bank/contract';
import { createMoney, deriveInvoiceStatus, listOfferedTiers } from '@bank/domain';
import { sql, type InferResult } from 'kysely';
import { matchAny } from '../../database/expressions';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';

/** Literal, so that a prepared statement can use the partial index with the same condition. */
export const IS_UNPAID = sql<boolean>`outstanding > 0`;

export function selectSummaryRows(database: Database) {
  return database
    .selectFrom('invoices')
    .select(['id', 'number', 'issueDate', 'dueDate', 'currency', 'gross', 'payableAmount', 'outstanding'])
    .select([
      'discountTiers',
      'creditNoteTotal',
      'paidDiscount',
      'collectionMethod',
      'hasOpenQuery',
      'isVoided',
      'supersededBy',
    ])
    .select(
      sql<string | null>`(
        select payment_id from invoice_allocations where invoice_id = invoices.id and status in ('reserved', 'dispatched')
      )`.as('reservedByPaymentId'),
    );
}

export type SummaryRow = InferResult<ReturnType<typeof selectSummaryRows>>[number];

export function toInvoiceSummary(row: SummaryRow, today: string): InvoiceSummary {
  const { id, number, issueDate, dueDate, currency, hasOpenQuery, reservedByPaymentId, collectionMethod } = row;
  const payableAmount = createMoney(row.payableAmount, currency);
  const paidAmount = createMoney(row.payableAmount - row.outstanding, currency);
  return {
    id,
    number,
    issueDate,
    dueDate,
    status: deriveInvoiceStatus({ payableAmount, paidAmount, dueDate, hasOpenQuery }, today),
    gross: createMoney(row.gross, currency),
    outstanding: createMoney(row.outstanding, currency),
    discountTiers: listOfferedTiers(row),
    reservedByPaymentId,
    collectionMethod,
    withdrawal: row.supersededBy ? 'superseded' : row.isVoided ? 'voided' : null,
  };
}

/** Returns the invoices in the order of `invoiceIds`, without unknown and repeated ids. */
export async function findInvoiceSummaries(
  database: Database,
  scope: BusinessScope,
  invoiceIds: readonly string[],
): Promise<InvoiceSummary[]> {
  if (invoiceIds.length === 0) return [];
  const rows = await selectSummaryRows(database)
    .where('businessId', '=', scope.businessId)
    .where('id', '=', matchAny(invoiceIds))
    .execute();
  const summariesById = new Map(rows.map((row) => [row.id, toInvoiceSummary(row, scope.today)]));
  return [...new Set(invoiceIds)].flatMap((invoiceId) => summariesById.get(invoiceId) ?? []);
}

/** Returns unpaid invoices by due date; with `hasValidDiscount`, only those with a tier that has not lapsed. */
export async function listUnpaidInvoices(
  database: Database,
  scope: BusinessScope,
  { hasValidDiscount = false } = {},
): Promise<InvoiceSummary[]> {
  const rows = await selectSummaryRows(database)
    .where('businessId', '=', scope.businessId)
    .where(IS_UNPAID)
    .$if(hasValidDiscount, (query) => query.where('lastDiscountDate', '>=', scope.today))
    .orderBy('dueDate')
    .orderBy('number')
    .execute();
  return rows.map((row) => toInvoiceSummary(row, scope.today));
}
