import { sql, type Expression } from 'kysely';
import type { Database } from '../../database/schema';

/** Selects the payments of an order. The two conditions match the primary key and a partial index. */
export function selectOrderPayments(
  database: Database,
  businessId: string | Expression<string>,
  orderId: string | Expression<string>,
) {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('businessId', '=', businessId)
    .where(sql<boolean>`(id = ${orderId} or (order_id = ${orderId} and order_id <> id))`)
    .where('orderId', '=', orderId)
    .orderBy('sequence');
}

export async function findOrderState(
  database: Database,
  businessId: string,
  orderId: string,
): Promise<{ status: 'draft' | 'pending_approval' | 'decided'; createdBy: string } | null> {
  const payments = await selectOrderPayments(database, businessId, orderId).execute();
  const status = payments
    .map((payment) => payment.status)
    .find((value) => value === 'draft' || value === 'pending_approval');
  return payments[0] ? { status: status ?? 'decided', createdBy: payments[0].createdBy } : null;
}
