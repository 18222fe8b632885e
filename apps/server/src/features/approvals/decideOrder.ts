import { canDecidePayment } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { reserveInvoices } from '../invoices/reservations';
import { getAccount } from '../ledger/accounts';
import { buildSubmittedWrite, toFigureColumns } from '../payments/buildPayment';
import { endPayments, notifyCreator, type PaymentContext } from '../payments/endPayments';
import {
  assertSignedTerms,
  assertSufficientFunds,
  assertValidSignature,
  getSignatureEvidence,
  type SignedInput,
} from '../payments/guards';
import { createPaymentEvent } from '../payments/paymentRows';
import { runWithLockedOrder } from '../payments/transactions';
import { updatePayments } from '../payments/writePayments';
import { loadRequoter, toPendingOrder, type PendingOrder } from './requoteOrders';

/** The lock on the order's payments makes the first decision win. */
function decideOrder(
  database: Database,
  session: Session,
  orderId: string,
  applyDecision: (context: PaymentContext, order: PendingOrder) => Promise<void>,
): Promise<void> {
  return runWithLockedOrder(database, session, orderId, (context, { createdBy }, payments) => {
    if (!canDecidePayment(session.user, createdBy))
      throw new ApiError('OWN_PAYMENT', `orderId ${orderId} must be decided by an approver other than its creator`);
    return applyDecision(context, toPendingOrder(orderId, payments));
  });
}

export async function approveOrder(
  database: Database,
  session: Session,
  input: SignedInput & { orderId: string },
): Promise<void> {
  const { orderId } = input;
  const userId = session.user.id;
  await assertValidSignature(session, input);
  await decideOrder(database, session, orderId, async ({ transaction, payables }, order) => {
    const requoteOrder = await loadRequoter(transaction, session, order);
    const { quote } = requoteOrder(order);
    assertSignedTerms('approve', quote, input);
    if (payables) await reserveInvoices(payables, quote.payments);
    const { available } = await getAccount(transaction, session.businessId, order[0].sourceAccountId);
    assertSufficientFunds(available, quote.totalDebit);

    const figures = quote.payments.map(toFigureColumns);
    const writes = order.map((payment, index) => ({
      ...buildSubmittedWrite(session, {
        ...payment,
        ...figures[index],
        fxRate: quote.conversion?.rate ?? null,
        approvedBy: userId,
      }),
      event: createPaymentEvent(session, payment.id, 'approved', {
        userId,
        details: index === 0 ? getSignatureEvidence(session, input) : { orderId },
      }),
    }));
    await updatePayments(transaction, session.now, writes);
  });
}

export function rejectOrder(
  database: Database,
  session: Session,
  { orderId, reason }: { orderId: string; reason: string },
): Promise<void> {
  return decideOrder(database, session, orderId, async (context, order) => {
    await endPayments(context, order, {
      status: 'rejected',
      userId: session.user.id,
      details: { note: reason || null },
    });
    const amount = order.reduce((total, payment) => total + payment.amount, 0);
    await notifyCreator(context.transaction, { ...order[0], amount }, 'payment_rejected');
  });
}
