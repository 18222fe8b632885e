import type { InvoiceBalance } from '@bank/domain';
import type { Selectable } from 'kysely';
import { createNotFoundError } from '../../errors/apiError';
import { matchAny } from '../../database/expressions';
import type { Database, Schema } from '../../database/schema';

export type InvoiceRow = Selectable<Schema['invoices']>;

export const ZERO_PAID_PARTS = { paidCash: 0, paidDiscount: 0, paidElsewhere: 0, creditNoteTotal: 0, appliedCredit: 0 };

export async function findInvoiceRows(
  database: Database,
  businessId: string,
  column: 'id' | 'number' | 'supersededNumber',
  values: readonly string[],
): Promise<InvoiceRow[]> {
  if (values.length === 0) return [];
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('businessId', '=', businessId)
    .where(column, '=', matchAny(values))
    .execute();
}

export async function getInvoiceRow(database: Database, businessId: string, invoiceId: string): Promise<InvoiceRow> {
  const [row] = await findInvoiceRows(database, businessId, 'id', [invoiceId]);
  if (!row) throw createNotFoundError('invoiceId', invoiceId);
  return row;
}

export function listUnpaidBalancesWithTiers(
  database: Database,
  businessId: string,
): Promise<(InvoiceBalance & { outstanding: number })[]> {
  return database
    .selectFrom('invoices')
    .select([
      'currency',
      'payableAmount',
      'discountTiers',
      'collectionMethod',
      'isVoided',
      'supersededBy',
      'outstanding',
    ])
    .select(['paidCash', 'paidDiscount', 'paidElsewhere', 'creditNoteTotal', 'appliedCredit'])
    .where('businessId', '=', businessId)
    .where('outstanding', '>', 0)
    .where('lastDiscountDate', 'is not', null)
    .execute();
}
