import type { InvoiceBalance } from '@bank/domain';
import type { Selectable } from 'kysely';
import { createNotFoundError } from '../../errors/apiError';
import { matchAny } from '../../database/expressions';
import type { Database, Schema } from '../../database/schema';

export type InvoiceRow = Selectable<Schema['invoices']>;

export const ZERO_PAID_PARTS = { paidCash: 0, paidDiscount: 0, paidElsewhere: 0, creditNoteTotal: 0, appliedCredit: 0 };

/** Overwriting the properties of a copy is several times faster than adding them, which shows in the feed. */
export const EMPTY_INVOICE_ROW: InvoiceRow = {
  id: '',
  businessId: '',
  number: '',
  issueDate: '',
  dueDate: '',
  currency: '',
  contentHash: '',
  net: 0,
  vat: 0,
  gross: 0,
  prepaid: 0,
  rounding: 0,
  payableAmount: 0,
  lineDiscount: 0,
  paidCash: 0,
  paidDiscount: 0,
  paidElsewhere: 0,
  creditNoteTotal: 0,
  appliedCredit: 0,
  outstanding: 0,
  excess: 0,
  missedDiscount: 0,
  discountTiers: [],
  collectionMethod: null,
  discountDate: null,
  lastDiscountDate: null,
  missedOn: null,
  supersededNumber: null,
  supersededBy: null,
  isVoided: false,
  isCorrection: false,
  hasOpenQuery: false,
};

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
