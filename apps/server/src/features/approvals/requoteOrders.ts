import type { ApprovalSummary } from '@bank/contract';
import { findDiscountDeadline, groupDiscountDeadlines, requotePayments, type PaymentQuote } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { listRates } from '../exchangeRates/rates';
import { loadAllocations } from '../invoices/reservations';
import { findInvoiceSummaries } from '../invoices/summaries';
import { toPaymentTerms, type PaymentRow } from '../payments/paymentRows';

/** The pending payments of one order. Others of its payments may have been cancelled. */
export type PendingOrder = [PaymentRow, ...PaymentRow[]];

export function toPendingOrder(orderId: string, payments: readonly PaymentRow[]): PendingOrder {
  const [first, ...others] = payments.filter(
    (payment) => payment.orderId === orderId && payment.status === 'pending_approval',
  );
  if (!first) throw new ApiError('PAYMENT_NOT_PENDING', `orderId ${orderId} is not pending approval`);
  return [first, ...others];
}

export interface CurrentFigures extends Pick<ApprovalSummary, 'discountAtRisk'> {
  quote: PaymentQuote;
}

/** Loads what `payments` refer to, and returns a function that computes an order's figures for approval today. */
export async function loadRequoter(
  database: Database,
  scope: BusinessScope,
  payments: readonly PaymentRow[],
): Promise<(order: PendingOrder) => CurrentFigures> {
  const paymentIds = payments.map(({ id }) => id);
  const getAllocations = await loadAllocations(database, scope.businessId, paymentIds);
  const discountedInvoiceIds = paymentIds
    .flatMap(getAllocations)
    .flatMap(({ invoiceId, discount }) => (discount.minorUnits > 0 ? invoiceId : []));
  const invoicesById = new Map(
    (await findInvoiceSummaries(database, scope, discountedInvoiceIds)).map((invoice) => [invoice.id, invoice]),
  );
  const rates = await listRates(database);
  return (order) => {
    const terms = order.map((payment) => toPaymentTerms(payment, getAllocations(payment.id)));
    const quote = requotePayments(terms, invoicesById, {
      sourceCurrency: order[0].sourceCurrency,
      rates,
      today: scope.today,
    });
    const deadlines = quote.payments.flatMap(({ allocations, executionDate }) =>
      allocations.flatMap(({ invoiceId }) => {
        const invoice = invoicesById.get(invoiceId);
        return (invoice && findDiscountDeadline(invoice, executionDate)) ?? [];
      }),
    );
    return { quote, discountAtRisk: groupDiscountDeadlines(deadlines)[0] ?? null };
  };
}
