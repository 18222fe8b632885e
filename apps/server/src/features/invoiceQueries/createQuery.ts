import type { InvoiceQuery } from '@bank/contract';
import type { QueryReason } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';
import { listInvoiceLines } from '../invoices/invoiceContents';
import { getInvoiceRow } from '../invoices/invoiceRows';
import { lockPayables } from '../invoices/payables';
import { setOpenQueryFlag } from '../invoices/queryFlag';
import { findQuery } from './listQueries';

interface QueryInput {
  invoiceId: string;
  queryId: string;
  reason: QueryReason;
  lineIndex: number | null;
  message: string;
}

async function getQueriedLine(
  database: Database,
  businessId: string,
  { invoiceId, lineIndex }: QueryInput,
): Promise<InvoiceQuery['line']> {
  if (lineIndex === null) return null;
  const line = (await listInvoiceLines(database, businessId, invoiceId))[lineIndex];
  if (!line) throw new ApiError('BAD_REQUEST', `lineIndex ${lineIndex} does not exist on invoiceId ${invoiceId}`);
  return { index: lineIndex, sku: line.sku, description: line.description };
}

/** Idempotent by `queryId`. */
export function createQuery(database: Database, session: Session, input: QueryInput): Promise<InvoiceQuery> {
  const { businessId, user, now } = session;
  const { invoiceId, queryId, reason, message } = input;
  return database.transaction().execute(async (transaction) => {
    const payables = await lockPayables(transaction, session);
    const invoice = await getInvoiceRow(transaction, businessId, invoiceId);
    const existingQuery = await findQuery(transaction, businessId, queryId);
    if (existingQuery?.invoiceId === invoiceId && existingQuery.message === message) return existingQuery;
    if (existingQuery) throw new ApiError('CONFLICT', `queryId ${queryId} already exists with other content`);

    const line = await getQueriedLine(transaction, businessId, input);
    await setOpenQueryFlag(payables, invoiceId, true);
    const query = { id: queryId, invoiceId, author: user.displayName, reason, message, status: 'open' as const };
    await transaction
      .insertInto('invoiceQueries')
      .values({
        ...query,
        businessId,
        userId: user.id,
        line: line && JSON.stringify(line),
        replies: '[]',
        createdAt: now,
      })
      .execute();
    await recordAuditEvents(transaction, [
      {
        businessId,
        subjectId: queryId,
        type: 'query.created',
        userId: user.id,
        details: { invoiceId },
        occurredAt: now,
      },
    ]);
    return { ...query, invoiceNumber: invoice.number, line, replies: [], createdAt: now.toISOString() };
  });
}
