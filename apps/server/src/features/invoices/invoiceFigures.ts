import type { DateRange, InvoiceDetail, InvoiceSummary } from '@bank/contract';
import { createMoney, reconcileInvoice, sumMoney } from '@bank/domain';
import type { InferResult } from 'kysely';
import { STREAM_CHUNK_SIZE } from '../../database/pagination';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { selectSummaryRows, toInvoiceSummary } from './summaries';

export type InvoiceFigures = InvoiceSummary &
  Pick<InvoiceDetail, 'net' | 'vat' | 'prepaid' | 'rounding' | 'payableAmount' | 'paidAmount' | 'paidParts'>;

export function selectFigureRows(database: Database, businessId: string) {
  return selectSummaryRows(database)
    .select(['net', 'vat', 'prepaid', 'rounding', 'paidCash', 'paidElsewhere', 'appliedCredit'])
    .where('invoices.businessId', '=', businessId);
}

export function toInvoiceFigures(
  row: InferResult<ReturnType<typeof selectFigureRows>>[number],
  today: string,
): InvoiceFigures {
  const { currency } = row;
  const paidParts = {
    cash: createMoney(row.paidCash, currency),
    discount: createMoney(row.paidDiscount, currency),
    credit: createMoney(row.creditNoteTotal + row.appliedCredit, currency),
    elsewhere: createMoney(row.paidElsewhere + reconcileInvoice(row, today).collected, currency),
  };
  return Object.assign(toInvoiceSummary(row, today), {
    net: createMoney(row.net, currency),
    vat: createMoney(row.vat, currency),
    prepaid: createMoney(row.prepaid, currency),
    rounding: createMoney(row.rounding, currency),
    payableAmount: createMoney(row.payableAmount, currency),
    paidAmount: sumMoney(Object.values(paidParts), currency),
    paidParts,
  });
}

/** Yields the invoices issued in `range`, oldest first. */
export async function* streamInvoices(
  database: Database,
  scope: BusinessScope,
  { from, to }: DateRange,
): AsyncGenerator<InvoiceFigures> {
  const query = selectFigureRows(database, scope.businessId)
    .where('issueDate', '>=', from)
    .where('issueDate', '<=', to)
    .orderBy('issueDate')
    .orderBy('number');
  for await (const row of query.stream(STREAM_CHUNK_SIZE)) yield toInvoiceFigures(row, scope.today);
}
