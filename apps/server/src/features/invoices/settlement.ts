import { reconcileInvoice } from '@bank/domain';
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

/** Takes a returned payment off its invoices. An invoice keeps a discount only if it earned it and stays settled without this payment. */
export async function reverseAllocations(payables: Payables, paymentId: string): Promise<void> {
  await applyAllocations(payables, paymentId, 'reversed', (invoice, { amount, discount }) => {
    const reversedInvoice = { ...invoice, paidCash: invoice.paidCash - amount };
    const keepsDiscount = discount === 0 && reconcileInvoice(reversedInvoice, payables.scope.today).outstanding === 0;
    return keepsDiscount ? reversedInvoice : { ...reversedInvoice, paidDiscount: 0, discountDate: null };
  });
  await unwindUncoveredCredit(payables);
}
