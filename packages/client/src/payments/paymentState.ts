import type { PaymentSummary } from '@bank/contract';
import type { PaymentStatus } from '@bank/domain';

/** The status as users know it: "submitted" and "failed" each have two meanings. */
export type PaymentState = Exclude<PaymentStatus, 'submitted'> | 'scheduled' | 'processing' | 'returned';
export type OrderState = PaymentState | 'partly_executed';

type StatefulPayment = Pick<PaymentSummary, 'status' | 'isScheduled' | 'failure'>;

export function getPaymentState({ status, isScheduled, failure }: StatefulPayment): PaymentState {
  if (failure?.isReturned) return 'returned';
  if (status !== 'submitted') return status;
  return isScheduled ? 'scheduled' : 'processing';
}

const UNFINISHED_STATES = ['draft', 'pending_approval', 'processing', 'scheduled'] as const;
const UNPAID_STATES = ['failed', 'returned', 'rejected'] as const;

/** An order is unfinished while any payment is, and paid only when every payment is. */
export function getOrderState(payments: readonly StatefulPayment[]): OrderState {
  const states = new Set(payments.map(getPaymentState));
  const unfinishedState = UNFINISHED_STATES.find((state) => states.has(state));
  if (unfinishedState) return unfinishedState;
  if (states.has('executed')) return states.size === 1 ? 'executed' : 'partly_executed';
  return UNPAID_STATES.find((state) => states.has(state)) ?? 'cancelled';
}
