import { randomUUID } from 'node:crypto';
import { allocateToInvoice, getLaterDate, type InvoiceItem } from '@bank/domain';
import { matchAny } from '../../database/expressions';
import { findInvoiceRows } from '../invoices/invoiceRows';
import type { Payables } from '../invoices/payables';
import { findInvoiceSummaries } from '../invoices/summaries';
import { buildDraft } from './drafts';
import { endPayments, notifyCreator } from './endPayments';
import { createPaymentEvent, type PaymentRow } from './paymentRows';
import { insertPayments } from './writePayments';

/** Follows corrections, drops what is no longer owed in `currency`, and keeps a part amount only while it still fits. */
async function recalculateItems(
  { transaction, scope }: Payables,
  items: readonly InvoiceItem[],
  currency: string,
  executionDate: string,
): Promise<InvoiceItem[]> {
  const rows = await findInvoiceRows(
    transaction,
    scope.businessId,
    'id',
    items.map(({ invoiceId }) => invoiceId),
  );
  const amountsById = new Map(
    items.map(({ invoiceId, amount }) => [rows.find(({ id }) => id === invoiceId)?.supersededBy ?? invoiceId, amount]),
  );
  const invoices = await findInvoiceSummaries(transaction, scope, [...amountsById.keys()]);
  return invoices
    .filter(
      ({ outstanding, reservedByPaymentId }) =>
        outstanding.minorUnits > 0 && outstanding.currency === currency && reservedByPaymentId === null,
    )
    .map((invoice) => {
      const amount = amountsById.get(invoice.id) ?? null;
      return { invoiceId: invoice.id, amount: allocateToInvoice(invoice, amount, executionDate).ok ? amount : null };
    });
}

/** Returns the id of the new draft, or null when nothing is left to pay. */
async function createRecalculatedDraft(payables: Payables, payment: PaymentRow): Promise<string | null> {
  const { transaction, scope } = payables;
  if (payment.instruction.kind === 'transfer') return null;
  const executionDate = getLaterDate(payment.executionDate, scope.today);
  const items = await recalculateItems(payables, payment.instruction.items, payment.currency, executionDate);
  if (items.length === 0) return null;
  const orderId = randomUUID();
  const draft = await buildDraft(transaction, scope, payment.createdBy, {
    orderId,
    instruction: { ...payment.instruction, executionDate, items },
  });
  const event = createPaymentEvent(scope, orderId, 'recalculated', { details: { cancelledPaymentId: payment.id } });
  await insertPayments(transaction, scope.now, [{ payment: draft, event }]);
  return orderId;
}

/** Cancels the payments that an invoice change invalidated, leaves a recalculated draft for each and tells its creator. */
export async function replaceInvalidatedPayments(payables: Payables): Promise<void> {
  const { transaction, scope, invalidatedPaymentIds } = payables;
  if (invalidatedPaymentIds.size === 0) return;
  const payments = await transaction
    .selectFrom('payments')
    .selectAll()
    .where('businessId', '=', scope.businessId)
    .where('id', '=', matchAny([...invalidatedPaymentIds]))
    .orderBy('sourceAccountId')
    .forNoKeyUpdate()
    .execute();
  await endPayments({ transaction, scope, payables }, payments, {
    status: 'cancelled',
    eventType: 'cancelled_by_invoice_change',
  });
  for (const payment of payments) {
    const draftId = await createRecalculatedDraft(payables, payment);
    await notifyCreator(transaction, { ...payment, id: draftId ?? payment.id }, 'payment_cancelled');
  }
}
