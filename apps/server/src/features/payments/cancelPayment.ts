import { canCancelPayments } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { endPayments, type PaymentContext } from './endPayments';
import { getPaymentRow } from './readPayments';
import { isCancellable, type PaymentRow } from './paymentRows';
import { runWithLockedOrder, runWithLockedPayment } from './transactions';

export async function cancelPayment(
  database: Database,
  session: Session,
  { paymentId, scope }: { paymentId: string; scope: 'payment' | 'order' },
): Promise<void> {
  if (!canCancelPayments(session.user)) throw new ApiError('ROLE_REQUIRED', 'role "payer" or "approver" is required');
  async function cancelLockedPayments(
    context: PaymentContext,
    _firstPayment: PaymentRow,
    payments: PaymentRow[],
  ): Promise<void> {
    if (payments.every(({ status }) => status === 'cancelled')) return;
    const cancellablePayments = payments.filter(isCancellable);
    if (cancellablePayments.length === 0)
      throw new ApiError('PAYMENT_NOT_CANCELLABLE', `paymentId ${paymentId} has been sent or has ended`);
    await endPayments(context, cancellablePayments, { status: 'cancelled', userId: session.user.id });
  }
  if (scope === 'payment') return runWithLockedPayment(database, session, paymentId, cancelLockedPayments);
  const { orderId } = await getPaymentRow(database, session.businessId, paymentId);
  return runWithLockedOrder(database, session, orderId, cancelLockedPayments);
}
