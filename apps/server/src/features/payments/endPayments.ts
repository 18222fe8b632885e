import type { PaymentEventType } from '@bank/contract';
import { createMoney, type PaymentFailureCode } from '@bank/domain';
import type { Transaction } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import type { AuditEvent } from '../audit/auditEvents';
import type { Payables } from '../invoices/payables';
import { setAllocationStatus } from '../invoices/reservations';
import { releaseHold } from '../ledger/holds';
import { notifyUsers } from '../notifications/notifyUsers';
import { createPaymentEvent, type PaymentRow } from './paymentRows';
import { updatePayments } from './writePayments';

/** A transaction that has locked the payments it works on. `payables` is set when they are invoice payments. */
export interface PaymentContext {
  transaction: Transaction;
  scope: BusinessScope;
  payables: Payables | null;
}

interface Ending extends Pick<AuditEvent, 'userId' | 'details'> {
  status: 'cancelled' | 'rejected' | 'failed';
  eventType?: PaymentEventType;
}

/** Ends payments without moving money: releases their invoices and voids their holds. */
export async function endPayments(
  { transaction, scope, payables }: PaymentContext,
  payments: readonly PaymentRow[],
  ending: Ending,
): Promise<void> {
  const { status, eventType = status } = ending;
  await updatePayments(
    transaction,
    scope.now,
    payments.map((payment) => ({
      payment: { ...payment, status, isScheduled: false, nextAttemptAt: null },
      event: createPaymentEvent(scope, payment.id, eventType, ending),
    })),
  );
  if (payables)
    await setAllocationStatus(
      payables,
      payments.map(({ id }) => id),
      'released',
    );
  for (const { id } of payments) await releaseHold(transaction, scope, id, 'voided');
}

export function notifyCreator(
  transaction: Transaction,
  payment: Pick<PaymentRow, 'id' | 'businessId' | 'createdBy' | 'amount' | 'currency' | 'destination'>,
  kind: 'payment_failed' | 'payment_rejected' | 'payment_returned' | 'payment_cancelled',
): Promise<void> {
  return notifyUsers(transaction, payment.businessId, [payment.createdBy], {
    kind,
    paymentId: payment.id,
    amount: createMoney(payment.amount, payment.currency),
    recipientName: payment.destination.name,
  });
}

export async function failPayment(
  context: PaymentContext,
  payment: PaymentRow,
  failureCode: PaymentFailureCode,
  failureDetail: string | null = null,
): Promise<void> {
  await endPayments(context, [{ ...payment, failureCode, failureDetail }], {
    status: 'failed',
    details: { failureCode },
  });
  await notifyCreator(context.transaction, payment, 'payment_failed');
}
