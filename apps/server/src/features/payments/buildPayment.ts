import {
  getAccountKey,
  isPaymentDue,
  sumMoney,
  toInstant,
  type PaymentInstruction,
  type PaymentTerms,
} from '@bank/domain';
import { buildJobs } from '../../jobs/jobs';
import type { BusinessScope } from '../../scope';
import { dispatchJob, getEarliestRetryTime } from './jobs';
import type { NewPayment, PaymentWrite } from './writePayments';

export function toFigureColumns({ amount, debit, allocations, executionDate }: PaymentTerms) {
  const discount = sumMoney(
    allocations.map((allocation) => allocation.discount),
    amount.currency,
  );
  return { amount: amount.minorUnits, discount: discount.minorUnits, debit: debit.minorUnits, executionDate };
}

/** Returns `terms` as a draft row, which a submission then advances. */
export function buildPayment(
  { businessId, now }: BusinessScope,
  terms: PaymentTerms,
  { orderId, createdBy, instruction }: { orderId: string; createdBy: string; instruction: PaymentInstruction },
): NewPayment {
  const { amount, discount, debit, executionDate } = toFigureColumns(terms);
  return {
    id: terms.paymentId,
    businessId,
    orderId,
    createdBy,
    createdAt: now,
    type: terms.type,
    status: 'draft',
    instruction,
    sourceAccountId: terms.sourceAccountId,
    sourceCurrency: terms.fee.currency,
    payeeId: instruction.kind === 'transfer' ? instruction.payeeId : null,
    destination: terms.destination,
    destinationKey: getAccountKey(terms.destination),
    amount,
    currency: terms.amount.currency,
    discount,
    invoiceCount: terms.allocations.length,
    fee: terms.fee.minorUnits,
    debit: debit || null,
    fxRate: null,
    executionDate,
    reference: terms.reference,
    contentHash: null,
    isApprovalRequired: false,
    isScheduled: false,
    nextAttemptAt: null,
  };
}

/** Advances `payment` to "submitted": it is held and dispatched if it is due, and otherwise scheduled. */
export function buildSubmittedWrite<Payment extends NewPayment>(
  { today, now, timeZone }: BusinessScope,
  payment: Payment,
): PaymentWrite<Payment> {
  const isDue = isPaymentDue(payment.executionDate, today);
  const nextAttemptAt = isDue ? getEarliestRetryTime(now) : toInstant(payment.executionDate, timeZone);
  return {
    payment: { ...payment, status: 'submitted', isScheduled: !isDue, nextAttemptAt },
    createsHold: isDue,
    jobs: isDue ? buildJobs(dispatchJob, [{ paymentId: payment.id }]) : [],
  };
}
