import type { Booking } from '@bank/contract';
import type { CoreDependencies } from '../../dependencies';
import type { ProcessorResult, ProcessorUpdate } from '../../ports/paymentProcessor';
import { failPayment, type PaymentContext } from './endPayments';
import { findPaymentScope, type PaymentRow } from './paymentRows';
import { executePayment, finalizeDebit, type ExecutedResult } from './settlePayment';
import { runWithLockedPayment } from './transactions';
import { updatePayments } from './writePayments';

export type ResultOutcome = 'applied' | 'duplicate' | 'contradiction';

export function isAwaitingResult({ status, dispatchedAt }: PaymentRow): boolean {
  return status === 'submitted' && dispatchedAt !== null;
}

async function applyExecution(
  context: PaymentContext,
  payment: PaymentRow,
  result: ExecutedResult,
): Promise<ResultOutcome> {
  const { convertedAmount } = result;
  if (convertedAmount && (convertedAmount.currency !== payment.sourceCurrency || convertedAmount.minorUnits <= 0))
    return 'contradiction';
  if (isAwaitingResult(payment)) {
    await executePayment(context, payment, result);
    return 'applied';
  }
  if (payment.status !== 'executed' && !payment.isReturned) return 'contradiction';
  if (!convertedAmount) return 'duplicate';
  if (payment.isDebitFinal)
    return convertedAmount.minorUnits + payment.fee === payment.debit ? 'duplicate' : 'contradiction';
  await finalizeDebit(context, payment, result);
  return 'applied';
}

async function decideOutcome(
  context: PaymentContext,
  payment: PaymentRow,
  result: ProcessorResult,
): Promise<ResultOutcome> {
  const processorRef = payment.processorRef ?? result.processorRef;
  switch (result.status) {
    case 'executed':
      return applyExecution(context, payment, result);
    case 'failed':
      if (!isAwaitingResult(payment)) return payment.status === 'failed' ? 'duplicate' : 'contradiction';
      await failPayment(context, { ...payment, processorRef }, result.failureCode, result.failureDetail);
      return 'applied';
    case 'processing':
      if (!isAwaitingResult(payment) || processorRef === payment.processorRef) return 'duplicate';
      await updatePayments(context.transaction, context.scope.now, [{ payment: { ...payment, processorRef } }]);
      return 'applied';
  }
}

/** Keeps a report that cannot be applied, for the operator. */
export async function recordContradiction(
  { transaction, scope }: PaymentContext,
  payment: PaymentRow,
  report: ProcessorResult | Booking,
): Promise<void> {
  await transaction
    .insertInto('contradictingResults')
    .values({
      paymentId: payment.id,
      businessId: payment.businessId,
      paymentStatus: payment.status,
      reportedStatus: 'status' in report ? report.status : report.type,
      result: JSON.stringify(report),
      receivedAt: scope.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The first terminal result wins. A contradicting one is recorded and not applied. */
export async function applyResult(
  context: PaymentContext,
  payment: PaymentRow,
  result: ProcessorResult,
): Promise<ResultOutcome> {
  const outcome = await decideOutcome(context, payment, result);
  if (outcome === 'contradiction') await recordContradiction(context, payment, result);
  return outcome;
}

export async function applyProcessorUpdate(
  { database, clock, changes }: CoreDependencies,
  { paymentId, result }: ProcessorUpdate,
): Promise<ResultOutcome | 'unknown_payment'> {
  const scope = await findPaymentScope(database, paymentId, clock.getNow());
  if (!scope) return 'unknown_payment';
  const outcome = await runWithLockedPayment(database, scope, paymentId, (context, payment) =>
    applyResult(context, payment, result),
  );
  if (outcome === 'applied') changes.publishChange(scope.businessId);
  return outcome;
}
