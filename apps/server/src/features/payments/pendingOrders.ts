import type { ApprovalDetail, Page } from '@bank/contract';
import { sql } from 'kysely';
import { matchAny } from '../../database/expressions';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT, sequenceSchema } from '../../database/pagination';
import type { Database } from '../../database/schema';
import type { PaymentRow } from './paymentRows';

function selectPendingPayments(database: Database, businessId: string) {
  return database.selectFrom('payments').where('businessId', '=', businessId).where('status', '=', 'pending_approval');
}

/** Returns the pending payments of a page of orders, oldest first. */
export async function listPendingPayments(
  database: Database,
  businessId: string,
  cursor?: string,
): Promise<Page<PaymentRow>> {
  const orders = await selectPendingPayments(database, businessId)
    .select(['orderId', sql<number>`min(sequence)`.as('firstSequence')])
    .groupBy('orderId')
    .having(sql`min(sequence)`, '>', decodeCursor(cursor, sequenceSchema) ?? 0)
    .orderBy('firstSequence')
    .limit(PAGE_QUERY_LIMIT)
    .execute();
  const { items: orderIds, nextCursor } = createPage(
    orders,
    ({ firstSequence }) => firstSequence,
    ({ orderId }) => orderId,
  );
  return {
    items: await selectPendingPayments(database, businessId)
      .selectAll()
      .where('orderId', '=', matchAny(orderIds))
      .orderBy('sequence')
      .execute(),
    nextCursor,
  };
}

export function listPendingTotals(database: Database, businessId: string) {
  return selectPendingPayments(database, businessId)
    .select([
      'createdBy',
      'currency',
      sql<number>`sum(amount)::bigint`.as('minorUnits'),
      sql<number>`count(distinct order_id)`.as('orderCount'),
    ])
    .groupBy(['createdBy', 'currency'])
    .execute();
}

/** Tells whether a transfer goes to an account that the business has never paid, and whether it knew the payee before. */
export async function findPayeeAccountFlag(
  database: Database,
  payment: PaymentRow,
): Promise<ApprovalDetail['payeeAccountFlag']> {
  if (payment.type === 'invoice') return null;
  const executedPayments = database
    .selectFrom('payments')
    .select('id')
    .where('businessId', '=', payment.businessId)
    .where('status', '=', 'executed')
    .limit(1);
  if (await executedPayments.where('destinationKey', '=', payment.destinationKey).executeTakeFirst()) return null;
  const isSamePayee = sql<boolean>`(payee_id = ${payment.payeeId} or lower(destination->>'name') = lower(${payment.destination.name}))`;
  return (await executedPayments.where(isSamePayee).executeTakeFirst()) ? 'changed' : 'new';
}
