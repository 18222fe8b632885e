import { randomUUID } from 'node:crypto';
import type { InvoiceQuery } from '@bank/contract';
import { ApiError, createNotFoundError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';
import { lockPayables } from '../invoices/payables';
import { setOpenQueryFlag } from '../invoices/queryFlag';
import { notifyUsers } from '../notifications/notifyUsers';
import { findQuery, listInvoiceQueries } from './listQueries';

const MAX_REPLIES_PER_QUERY = 200;

/** `userId` is null when the supplier acts. */
interface QueryAction {
  queryId: string;
  userId: string | null;
}

/** `changeQuery` returns its argument when there is nothing to change. */
function updateQuery(
  database: Database,
  scope: BusinessScope,
  { queryId, userId }: QueryAction,
  changeQuery: (query: InvoiceQuery) => InvoiceQuery,
): Promise<InvoiceQuery> {
  const { businessId } = scope;
  return database.transaction().execute(async (transaction) => {
    const payables = await lockPayables(transaction, scope);
    const storedQuery = await findQuery(transaction, businessId, queryId);
    if (!storedQuery) throw createNotFoundError('queryId', queryId);
    const query = changeQuery(storedQuery);
    if (query === storedQuery) return query;

    const { status, invoiceId, invoiceNumber } = query;
    const { userId: authorId } = await transaction
      .updateTable('invoiceQueries')
      .set({ status, replies: JSON.stringify(query.replies) })
      .where('businessId', '=', businessId)
      .where('id', '=', queryId)
      .returning('userId')
      .executeTakeFirstOrThrow();
    const invoiceQueries = await listInvoiceQueries(transaction, businessId, [invoiceId]);
    await setOpenQueryFlag(
      payables,
      invoiceId,
      invoiceQueries.some((invoiceQuery) => invoiceQuery.status === 'open'),
    );
    await recordAuditEvents(transaction, [
      { businessId, subjectId: queryId, type: 'query.updated', userId, details: { status }, occurredAt: scope.now },
    ]);
    if (status === 'answered')
      await notifyUsers(transaction, businessId, [authorId], { kind: 'query_answered', invoiceId, invoiceNumber });
    return query;
  });
}

/** Idempotent by `replyId`. A supplier's reply answers the query, and a user's reply reopens it. */
export function replyToQuery(
  database: Database,
  scope: BusinessScope,
  input: QueryAction & { replyId?: string; author: string; text: string },
): Promise<InvoiceQuery> {
  const { replyId = randomUUID(), author, text } = input;
  const side = input.userId === null ? 'supplier' : 'user';
  return updateQuery(database, scope, input, (query) => {
    const existingReply = query.replies.find(({ id }) => id === replyId);
    if (existingReply?.text === text) return query;
    if (existingReply) throw new ApiError('CONFLICT', `replyId ${replyId} already exists with other text`);
    if (query.status === 'closed') throw new ApiError('QUERY_CLOSED', `queryId ${query.id} is closed`);
    if (query.replies.length >= MAX_REPLIES_PER_QUERY) {
      throw new ApiError('CONFLICT', `queryId ${query.id} has reached the limit of ${MAX_REPLIES_PER_QUERY} replies`);
    }
    return {
      ...query,
      status: side === 'supplier' ? 'answered' : 'open',
      replies: [...query.replies, { id: replyId, side, author, text, at: scope.now.toISOString() }],
    };
  });
}

export function closeQuery(database: Database, scope: BusinessScope, action: QueryAction): Promise<InvoiceQuery> {
  return updateQuery(database, scope, action, (query) =>
    query.status === 'closed' ? query : { ...query, status: 'closed' },
  );
}
