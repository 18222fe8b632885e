import { addMoney, createMoney, estimateDebit, findConversion, hasSufficientFunds, isPaymentDue } from '@bank/domain';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import type { ProcessorPayment, ProcessorResult } from '../../ports/paymentProcessor';
import { getBusiness } from '../businesses/businesses';
import { listRates } from '../exchangeRates/rates';
import { setAllocationStatus } from '../invoices/reservations';
import { getAccount } from '../ledger/accounts';
import { applyProcessorUpdate } from './applyResult';
import { failPayment, type PaymentContext } from './endPayments';
import { getEarliestRetryTime } from './jobs';
import { createPaymentEvent, findPaymentScope, toPaymentTerms, type PaymentRow } from './paymentRows';
import { runWithLockedPayment } from './transactions';
import { updatePayments } from './writePayments';

interface Attempt {
  payment: PaymentRow;
  isRetry: boolean;
}

async function refreshEstimate({ transaction, scope }: PaymentContext, payment: PaymentRow): Promise<PaymentRow> {
  const rates = await listRates(transaction);
  return {
    ...payment,
    debit: estimateDebit(toPaymentTerms(payment), rates)?.minorUnits ?? payment.debit,
    fxRate: findConversion(payment.sourceCurrency, payment.currency, rates, scope.today)?.rate ?? payment.fxRate,
  };
}

/** Commits the point of no return before the processor is called. Returns null when there is nothing to send. */
async function beginAttempt(context: PaymentContext, storedPayment: PaymentRow): Promise<Attempt | null> {
  const { transaction, scope, payables } = context;
  const { isScheduled, dispatchedAt } = storedPayment;
  if (storedPayment.status !== 'submitted') return null;
  // A duplicate job must not overlap the first attempt, which alone may read a refusal as final.
  if (dispatchedAt)
    return scope.now < getEarliestRetryTime(dispatchedAt) ? null : { payment: storedPayment, isRetry: true };
  if (!isPaymentDue(storedPayment.executionDate, scope.today)) return null;

  const duePayment = isScheduled ? await refreshEstimate(context, storedPayment) : storedPayment;
  const { debit } = toPaymentTerms(duePayment);
  const { available } = await getAccount(transaction, scope.businessId, duePayment.sourceAccountId);
  if (!hasSufficientFunds(isScheduled ? available : addMoney(available, debit), debit)) {
    await failPayment(context, duePayment, 'insufficient_funds');
    return null;
  }
  const payment = {
    ...duePayment,
    isScheduled: false,
    dispatchedAt: scope.now,
    nextAttemptAt: getEarliestRetryTime(scope.now),
  };
  await updatePayments(transaction, scope.now, [
    { payment, createsHold: isScheduled, event: createPaymentEvent(scope, payment.id, 'dispatched') },
  ]);
  if (payables) await setAllocationStatus(payables, [payment.id], 'dispatched');
  return { payment, isRetry: false };
}

async function buildProcessorPayment(database: Database, payment: PaymentRow): Promise<ProcessorPayment> {
  const { id, type, businessId, destination, executionDate, reference } = payment;
  const [{ name, street, postalCode, town, country }, { iban, currency }] = await Promise.all([
    getBusiness(database, businessId),
    getAccount(database, businessId, payment.sourceAccountId),
  ]);
  return {
    id,
    type,
    debtor: { name, street, postalCode, town, country },
    sourceAccount: { iban, currency },
    destination,
    amount: createMoney(payment.amount, payment.currency),
    executionDate,
    reference,
    dispatchedAt: payment.dispatchedAt ?? payment.createdAt,
  };
}

/** Returns null when the processor gave no answer. The payment then keeps its hold and reservations. */
async function callProcessor(
  { database, paymentProcessor, logger }: Dependencies,
  { payment, isRetry }: Attempt,
): Promise<ProcessorResult | null> {
  try {
    const knownResult = isRetry ? await paymentProcessor.getPaymentStatus(payment.id) : null;
    return knownResult ?? (await paymentProcessor.submit(await buildProcessorPayment(database, payment), { isRetry }));
  } catch (error) {
    logger.warn({ err: error, paymentId: payment.id, isRetry }, 'payment processor gave no result');
    return null;
  }
}

/** Sends a due payment, or polls and resends one that has no result yet. Safe to run any number of times. */
export async function dispatchPayment(dependencies: Dependencies, { paymentId }: { paymentId: string }): Promise<void> {
  const { database, clock, changes } = dependencies;
  const scope = await findPaymentScope(database, paymentId, clock.getNow());
  if (!scope) return;
  const attempt = await runWithLockedPayment(database, scope, paymentId, beginAttempt);
  if (!attempt?.isRetry) changes.publishChange(scope.businessId);
  const result = attempt && (await callProcessor(dependencies, attempt));
  if (result) await applyProcessorUpdate(dependencies, { paymentId, result });
}
