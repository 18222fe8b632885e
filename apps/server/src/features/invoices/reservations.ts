import { createMoney, type Allocation, type PaymentTerms } from '@bank/domain';
import { defineBulkUpsert } from '../../database/bulkWrite';
import { matchAny } from '../../database/expressions';
import type { Database } from '../../database/schema';
import type { AllocationStatus } from '../../database/tables/invoices';
import type { Payables } from './payables';

const upsertAllocations = defineBulkUpsert('invoiceAllocations', ['paymentId', 'position'], {
  paymentId: 'uuid',
  position: 'integer',
  businessId: 'uuid',
  invoiceId: 'uuid',
  invoiceNumber: 'text',
  amount: 'bigint',
  discount: 'bigint',
  currency: 'text',
  executionDate: 'date',
  status: 'text',
});

/** Reserves the invoices of `payments`, or updates the figures of their existing reservations. */
export function reserveInvoices({ transaction, scope }: Payables, payments: readonly PaymentTerms[]): Promise<void> {
  const rows = payments.flatMap(({ paymentId, executionDate, allocations }) =>
    allocations.map(({ invoiceId, invoiceNumber, amount, discount }, position) => ({
      paymentId,
      position,
      businessId: scope.businessId,
      invoiceId,
      invoiceNumber,
      amount: amount.minorUnits,
      discount: discount.minorUnits,
      currency: amount.currency,
      executionDate,
      status: 'reserved' as const,
    })),
  );
  return upsertAllocations(transaction, rows);
}

const previousStatuses: Record<Exclude<AllocationStatus, 'reserved'>, AllocationStatus[]> = {
  dispatched: ['reserved'],
  settled: ['dispatched'],
  released: ['reserved', 'dispatched'],
  reversed: ['settled'],
};

/** Moves the allocations of `paymentIds` to `status` and returns those that moved. */
export function setAllocationStatus(
  { transaction, scope }: Payables,
  paymentIds: readonly string[],
  status: keyof typeof previousStatuses,
) {
  return transaction
    .updateTable('invoiceAllocations')
    .set({ status })
    .where('businessId', '=', scope.businessId)
    .where('paymentId', '=', matchAny(paymentIds))
    .where('status', '=', matchAny(previousStatuses[status]))
    .returning(['invoiceId', 'amount', 'discount'])
    .execute();
}

/** Returns the allocations with `status` among `invoiceIds`. */
export async function findReservations(
  { transaction, scope }: Payables,
  invoiceIds: readonly string[],
  status: 'reserved' | 'dispatched',
) {
  if (invoiceIds.length === 0) return [];
  return transaction
    .selectFrom('invoiceAllocations')
    .select(['paymentId', 'invoiceId', 'executionDate'])
    .where('businessId', '=', scope.businessId)
    .where('invoiceId', '=', matchAny(invoiceIds))
    .where('status', '=', status)
    .execute();
}

/** Releases all invoices of the unsent payments that hold `reservations`. */
export async function invalidateReservations(
  payables: Payables,
  reservations: readonly { paymentId: string }[],
): Promise<void> {
  const paymentIds = reservations.map(({ paymentId }) => paymentId);
  if (paymentIds.length === 0) return;
  await setAllocationStatus(payables, paymentIds, 'released');
  for (const paymentId of paymentIds) payables.invalidatedPaymentIds.add(paymentId);
}

/** Returns a function that gives the allocations of a payment, in signed order. */
export async function loadAllocations(
  database: Database,
  businessId: string,
  paymentIds: readonly string[],
): Promise<(paymentId: string) => Allocation[]> {
  const allocationsByPaymentId = new Map<string, Allocation[]>(paymentIds.map((paymentId) => [paymentId, []]));
  const rows = await database
    .selectFrom('invoiceAllocations')
    .select(['paymentId', 'invoiceId', 'invoiceNumber', 'amount', 'discount', 'currency'])
    .where('businessId', '=', businessId)
    .where('paymentId', '=', matchAny(paymentIds))
    .orderBy('position')
    .execute();
  for (const { paymentId, invoiceId, invoiceNumber, amount, discount, currency } of rows) {
    allocationsByPaymentId.get(paymentId)?.push({
      invoiceId,
      invoiceNumber,
      amount: createMoney(amount, currency),
      discount: createMoney(discount, currency),
    });
  }
  return (paymentId) => allocationsByPaymentId.get(paymentId) ?? [];
}
