import type { InvoiceQuery, Page } from '@bank/contract';
import type { QueryStatus } from '@bank/domain';
import type { InferResult } from 'kysely';
import { matchAny } from '../../database/expressions';
import { createPage, decodeSequenceCursor, PAGE_QUERY_LIMIT } from '../../database/pagination';
import type { Database } from '../../database/schema';

function selectQueries(database: Database, businessId: string) {
  return database
    .selectFrom('invoiceQueries as query')
    .innerJoin('invoices', (join) =>
      join.onRef('invoices.businessId', '=', 'query.businessId').onRef('invoices.id', '=', 'invoiceId'),
    )
    .select([
      'query.id',
      'sequence',
      'invoiceId',
      'number as invoiceNumber',
      'author',
      'reason',
      'line',
      'message',
      'status',
      'createdAt',
      'replies',
    ])
    .where('query.businessId', '=', businessId);
}

function toInvoiceQuery(row: InferResult<ReturnType<typeof selectQueries>>[number]): InvoiceQuery {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function findQuery(
  database: Database,
  businessId: string,
  queryId: string,
): Promise<InvoiceQuery | undefined> {
  const row = await selectQueries(database, businessId).where('query.id', '=', queryId).executeTakeFirst();
  return row && toInvoiceQuery(row);
}

export async function listInvoiceQueries(
  database: Database,
  businessId: string,
  invoiceIds: readonly string[],
): Promise<InvoiceQuery[]> {
  const rows = await selectQueries(database, businessId)
    .where('invoiceId', '=', matchAny(invoiceIds))
    .orderBy('sequence')
    .execute();
  return rows.map(toInvoiceQuery);
}

export async function listBusinessQueries(
  database: Database,
  businessId: string,
  { status, cursor }: { status?: QueryStatus; cursor?: string },
): Promise<Page<InvoiceQuery>> {
  let query = selectQueries(database, businessId).where('sequence', '<', decodeSequenceCursor(cursor));
  if (status) query = query.where('status', '=', status);
  return createPage(
    await query.orderBy('sequence', 'desc').limit(PAGE_QUERY_LIMIT).execute(),
    ({ sequence }) => sequence,
    toInvoiceQuery,
  );
}
