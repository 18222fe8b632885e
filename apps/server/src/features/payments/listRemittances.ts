import type { Page, Remittance } from '@bank/contract';
import { createMoney } from '@bank/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { loadAllocations } from '../invoices/reservations';
import { selectPaymentPage } from './readPayments';

/** `reference` matches regardless of spaces and letter case, as bank statements regroup it. */
export async function listRemittances(
  database: Database,
  businessId: string,
  { reference, cursor }: { reference?: string; cursor?: string },
): Promise<Page<Remittance>> {
  const matchesReference =
    reference === undefined
      ? sql`true`
      : sql`upper(replace(reference, ' ', '')) = upper(replace(${reference}, ' ', ''))`;
  const condition = sql`type = 'invoice' and (status = 'executed' or is_returned) and ${matchesReference}`;
  const { items: payments, nextCursor } = await selectPaymentPage(database, businessId, {
    statuses: ['executed', 'failed'],
    condition,
    cursor,
  });
  const getAllocations = await loadAllocations(
    database,
    businessId,
    payments.map(({ id }) => id),
  );
  const items = payments.map((payment): Remittance => ({
    paymentId: payment.id,
    status: payment.isReturned ? 'returned' : 'executed',
    executionDate: payment.executionDate,
    reference: payment.reference,
    amount: createMoney(payment.amount, payment.currency),
    allocations: getAllocations(payment.id),
  }));
  return { items, nextCursor };
}
