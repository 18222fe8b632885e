import { unwindUncoveredCredit } from './creditApplications';
import { findInvoiceRows, type InvoiceRow } from './invoiceRows';
import type { Payables } from './payables';
import { setAllocationStatus } from './reservations';
import { saveInvoices } from './saveInvoices';

async function applyAllocations(
  payables: Payables,
  paymentId: string,
  status: 'settled' | 'reversed',
  applyAllocation: (invoice: InvoiceRow, allocation: { amount: number; discount: number }) => InvoiceRow,
): Promise<void> {
  const allocations = await setAllocationStatus(payables, [paymentId], status);
  const invoices = await findInvoiceRows(
    payables.transaction,
    payables.scope.businessId,
    'id',
    allocations.map(({ invoiceId }) => invoiceId),
  );
  await saveInvoices(
    payables,
    invoices.map((before) => ({
      before,
      after: allocations.filter(({ invoiceId }) => invoiceId === before.id).reduce(applyAllocation, before),
    })),
  );
}

/** Books an executed payment on its invoices, with the discount that was signed. */
export function settleAllocations(payables: Payables, paymentId: string): Promise<void> {
  return applyAllocations(payables, paymentId, 'settled', (invoice, { amount, discount }) => ({
    ...invoice,
    paidCash: invoice.paidCash + amount,
    // A payment made elsewhere may have earned the discount while this one was in transit.
    paidDiscount: Math.max(invoice.paidDiscount, discount),
  }));
}

/** Takes a returned payment, and the discount that it earned, off its invoices. */
export async function reverseAllocations(payables: Payables, paymentId: string): Promise<void> {
  await applyAllocations(payables, paymentId, 'reversed', (invoice, { amount, discount }) => ({
    ...invoice,
    paidCash: invoice.paidCash - amount,
    ...(discount > 0 && { paidDiscount: 0, discountDate: null }),
  }));
  await unwindUncoveredCredit(payables);
}
