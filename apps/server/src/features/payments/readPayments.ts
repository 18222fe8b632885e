import {
  PAYMENT_EVENT_TYPES,
  type DateRange,
  type Page,
  type PaymentDetail,
  type PaymentFilter,
  type PaymentSummary,
  type UserReference,
} from '@bank/contract';
import { ACTIVE_PAYMENT_STATUSES, createMoney, PAYMENT_STATUSES, type PaymentStatus } from '@bank/domain';
import { sql, type RawBuilder } from 'kysely';
import { createNotFoundError } from '../../errors/apiError';
import { createPage, decodeSequenceCursor, PAGE_QUERY_LIMIT, STREAM_CHUNK_SIZE } from '../../database/pagination';
import type { Database } from '../../database/schema';
import { listAuditEvents } from '../audit/auditEvents';
import { loadUserResolver } from '../businesses/members';
import { loadAllocations } from '../invoices/reservations';
import { selectOrderPayments } from './orders';
import { isCancellable, PAYMENT_EVENT_PREFIX, type PaymentRow } from './paymentRows';

export type PaymentFigures = Omit<PaymentDetail, 'allocations' | 'instruction' | 'history'>;

const statusesByFilter: Record<PaymentFilter, readonly PaymentStatus[]> = {
  all: PAYMENT_STATUSES,
  drafts: ['draft'],
  in_progress: ACTIVE_PAYMENT_STATUSES,
  executed: ['executed'],
  not_paid: ['rejected', 'failed', 'cancelled'],
};

function toPaymentFigures(row: PaymentRow, resolveUser: (userId: string) => UserReference): PaymentFigures {
  return {
    id: row.id,
    orderId: row.orderId,
    type: row.type,
    status: row.status,
    isScheduled: row.isScheduled,
    sourceAccountId: row.sourceAccountId,
    destination: row.destination,
    executionDate: row.executionDate,
    reference: row.reference,
    invoiceCount: row.invoiceCount,
    fxRate: row.fxRate,
    processorRef: row.processorRef,
    isCancellable: isCancellable(row),
    createdBy: resolveUser(row.createdBy),
    createdAt: row.createdAt.toISOString(),
    amount: createMoney(row.amount, row.currency),
    discount: createMoney(row.discount, row.currency),
    failure: row.failureCode && { code: row.failureCode, detail: row.failureDetail, isReturned: row.isReturned },
    fee: createMoney(row.fee, row.sourceCurrency),
    debit: row.debit === null ? null : createMoney(row.debit, row.sourceCurrency),
    isDebitEstimated: row.currency !== row.sourceCurrency && !row.isDebitFinal,
    approvedBy: row.approvedBy === null ? null : resolveUser(row.approvedBy),
  };
}

/** Reads a page, newest first, by merging one index range per status. */
export async function selectPaymentPage(
  database: Database,
  businessId: string,
  {
    statuses,
    condition,
    cursor,
  }: { statuses: readonly PaymentStatus[]; condition: RawBuilder<unknown>; cursor?: string },
): Promise<Page<PaymentRow>> {
  const { rows } = await sql<PaymentRow>`
    select page.* from unnest(${statuses}::text[]) listed_status cross join lateral (
      select * from payments
      where business_id = ${businessId} and status = listed_status and sequence < ${decodeSequenceCursor(cursor)} and (${condition})
      order by sequence desc limit ${PAGE_QUERY_LIMIT}
    ) page order by sequence desc limit ${PAGE_QUERY_LIMIT}`.execute(database);
  return createPage(
    rows,
    ({ sequence }) => sequence,
    (row) => row,
  );
}

export async function listPayments(
  database: Database,
  businessId: string,
  { filter, cursor }: { filter: PaymentFilter; cursor?: string },
): Promise<Page<PaymentSummary>> {
  const isNotDiscardedDraft = sql`status = 'draft' or content_hash is not null`;
  const [{ items, nextCursor }, resolveUser] = await Promise.all([
    selectPaymentPage(database, businessId, {
      statuses: statusesByFilter[filter],
      condition: isNotDiscardedDraft,
      cursor,
    }),
    loadUserResolver(database, businessId),
  ]);
  return { items: items.map((row) => toPaymentFigures(row, resolveUser)), nextCursor };
}

export async function listOrderPayments(
  database: Database,
  businessId: string,
  orderId: string,
): Promise<PaymentSummary[]> {
  const [rows, resolveUser] = await Promise.all([
    selectOrderPayments(database, businessId, orderId).execute(),
    loadUserResolver(database, businessId),
  ]);
  if (rows.length === 0) throw createNotFoundError('orderId', orderId);
  return rows.map((row) => toPaymentFigures(row, resolveUser));
}

export function getPaymentRow(database: Database, businessId: string, paymentId: string): Promise<PaymentRow> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', paymentId)
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow(() => createNotFoundError('paymentId', paymentId));
}

export async function getPaymentDetail(
  database: Database,
  businessId: string,
  paymentId: string,
): Promise<PaymentDetail> {
  const row = await getPaymentRow(database, businessId, paymentId);
  const [resolveUser, getAllocations, events] = await Promise.all([
    loadUserResolver(database, businessId),
    loadAllocations(database, businessId, [paymentId]),
    listAuditEvents(database, businessId, paymentId),
  ]);
  return {
    ...toPaymentFigures(row, resolveUser),
    allocations: getAllocations(paymentId),
    instruction: row.status === 'draft' || statusesByFilter.not_paid.includes(row.status) ? row.instruction : null,
    history: events.flatMap((event) => {
      const type = PAYMENT_EVENT_TYPES.find((eventType) => PAYMENT_EVENT_PREFIX + eventType === event.type);
      const actorName = event.userId === null ? null : resolveUser(event.userId).displayName;
      return type ? { type, at: event.occurredAt.toISOString(), actorName, note: event.note } : [];
    }),
  };
}

/** Yields the payments with an execution date in `range`, oldest first, without drafts. */
export async function* streamPayments(
  database: Database,
  businessId: string,
  { from, to }: DateRange,
): AsyncGenerator<PaymentFigures> {
  const resolveUser = await loadUserResolver(database, businessId);
  const query = database
    .selectFrom('payments')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('contentHash', 'is not', null)
    .where('executionDate', '>=', from)
    .where('executionDate', '<=', to)
    .orderBy('executionDate')
    .orderBy('sequence');
  for await (const row of query.stream(STREAM_CHUNK_SIZE)) yield toPaymentFigures(row, resolveUser);
}
