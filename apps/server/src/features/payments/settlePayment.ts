import {
  calculateEffectiveRate,
  createMoney,
  negateMoney,
  subtractMoney,
  type Money,
  type PaymentFailureCode,
} from '@bank/domain';
import type { ProcessorResult } from '../../ports/paymentProcessor';
import { reverseAllocations, settleAllocations } from '../invoices/settlement';
import { releaseHold } from '../ledger/holds';
import { postToAccount, type Posting } from '../ledger/postings';
import { notifyCreator, type PaymentContext } from './endPayments';
import { createPaymentEvent, toPaymentTerms, type PaymentRow } from './paymentRows';
import { updatePayments } from './writePayments';

export type ExecutedResult = Extract<ProcessorResult, { status: 'executed' }>;

function postPayment(
  { transaction, scope }: PaymentContext,
  payment: PaymentRow,
  step: 'debit' | 'adjustment' | 'return',
  movements: Posting['movements'],
): Promise<void> {
  return postToAccount(transaction, scope, {
    idempotencyKey: `${step}:${payment.id}`,
    accountId: payment.sourceAccountId,
    paymentId: payment.id,
    counterparty: payment.destination.name,
    counterpartyIban: payment.destination.iban,
    reference: payment.reference,
    movements,
  });
}

function applyFinalFigures(payment: PaymentRow, { convertedAmount, fxRate, processorRef }: ExecutedResult): PaymentRow {
  return {
    ...payment,
    debit: convertedAmount ? convertedAmount.minorUnits + payment.fee : payment.debit,
    isDebitFinal: convertedAmount !== undefined,
    fxRate:
      fxRate ??
      (convertedAmount
        ? calculateEffectiveRate(createMoney(payment.amount, payment.currency), convertedAmount)
        : payment.fxRate),
    processorRef: payment.processorRef ?? processorRef,
  };
}

/** Books a dispatched payment: at the final debit when `result` states it, and otherwise at the estimate. */
export async function executePayment(
  context: PaymentContext,
  dispatchedPayment: PaymentRow,
  result: ExecutedResult,
): Promise<PaymentRow> {
  const { transaction, scope, payables } = context;
  const payment: PaymentRow = {
    ...applyFinalFigures(dispatchedPayment, result),
    status: 'executed',
    nextAttemptAt: null,
  };
  const { debit, fee } = toPaymentTerms(payment);
  await updatePayments(transaction, scope.now, [{ payment, event: createPaymentEvent(scope, payment.id, 'executed') }]);
  if (payables) await settleAllocations(payables, payment.id);
  await releaseHold(transaction, scope, payment.id, 'posted');
  await postPayment(context, payment, 'debit', [
    { kind: 'payment', amount: subtractMoney(fee, debit) },
    { kind: 'fee', amount: negateMoney(fee) },
  ]);
  return payment;
}

/** Books the difference between the estimate at which a payment was executed and its final debit. */
export async function finalizeDebit(
  context: PaymentContext,
  executedPayment: PaymentRow,
  result: ExecutedResult,
): Promise<void> {
  const payment = applyFinalFigures(executedPayment, result);
  await updatePayments(context.transaction, context.scope.now, [{ payment }]);
  const amount = subtractMoney(toPaymentTerms(executedPayment).debit, toPaymentTerms(payment).debit);
  await postPayment(context, payment, 'adjustment', [{ kind: 'adjustment', amount }]);
}

export interface PaymentReturn {
  /** In the source currency. The fee is not refunded. */
  amount: Money;
  failureCode: PaymentFailureCode;
  failureDetail: string | null;
}

export async function returnPayment(
  context: PaymentContext,
  executedPayment: PaymentRow,
  { amount, ...failure }: PaymentReturn,
): Promise<void> {
  const { transaction, scope, payables } = context;
  const payment: PaymentRow = { ...executedPayment, ...failure, status: 'failed', isReturned: true };
  await updatePayments(transaction, scope.now, [
    { payment, event: createPaymentEvent(scope, payment.id, 'returned', { details: failure }) },
  ]);
  if (payables) await reverseAllocations(payables, payment.id);
  await postPayment(context, payment, 'return', [{ kind: 'return', amount }]);
  await notifyCreator(transaction, payment, 'payment_returned');
}
