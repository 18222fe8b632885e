import { bookingSchema, type Booking, type RecordResult } from '@bank/contract';
import { compareDecimals, createMoney, maskIban, negateMoney, normalizeIban, type Money } from '@bank/domain';
import { applyEachRecord, createFieldError, type RecordStatus } from '../../input/batchRecords';
import { parseMinorUnits, parsePositiveMinorUnits } from '../../input/recordAmounts';
import { hashContent } from '../../input/contentHash';
import { runRetriedTransaction } from '../../database/retry';
import type { Transaction } from '../../database/schema';
import type { CoreDependencies } from '../../dependencies';
import { loadScope } from '../businesses/businesses';
import { findAccountByIban } from '../ledger/accounts';
import { postToAccount } from '../ledger/postings';
import { applyResult, isAwaitingResult, recordContradiction } from '../payments/applyResult';
import type { PaymentContext } from '../payments/endPayments';
import { findPaymentScope, type PaymentRow } from '../payments/paymentRows';
import { executePayment, returnPayment } from '../payments/settlePayment';
import { runWithLockedPayment } from '../payments/transactions';
import { toFailureCode } from './reasonCodes';

type PaymentBooking = Extract<Booking, { paymentId: string }>;
type AccountBooking = Exclude<Booking, PaymentBooking>;

function parseBookingAmount({ type, amount, currency }: Booking, accountCurrency: string): Money {
  if (currency !== accountCurrency)
    throw createFieldError('currency', currency, `is not the account currency ${accountCurrency}`);
  return createMoney(
    (type === 'transfer' ? parseMinorUnits : parsePositiveMinorUnits)('amount', amount, currency),
    currency,
  );
}

/** Calls `applyBooking` unless `booking` was applied before. It stays unregistered if `applyBooking` returns false. */
async function bookOnce(
  transaction: Transaction,
  businessId: string,
  booking: Booking,
  amount: Money,
  applyBooking: () => Promise<boolean>,
): Promise<RecordStatus | null> {
  const { bookingId } = booking;
  const contentHash = hashContent({ ...booking, amount });
  const stored = await transaction
    .selectFrom('bankBookings')
    .select('contentHash')
    .where('bookingId', '=', bookingId)
    .executeTakeFirst();
  if (stored?.contentHash === contentHash) return 'unchanged';
  if (stored) throw createFieldError('bookingId', bookingId, 'was already used for other content');
  if (!(await applyBooking())) return null;
  await transaction
    .insertInto('bankBookings')
    .values({
      bookingId,
      businessId,
      contentHash,
      type: booking.type,
      paymentId: 'paymentId' in booking ? booking.paymentId : null,
    })
    .execute();
  return 'created';
}

async function bookToAccount(
  { database, clock, changes }: CoreDependencies,
  booking: AccountBooking,
): Promise<RecordStatus | null> {
  const { type, bookingId, counterparty, reference } = booking;
  const iban = normalizeIban(booking.iban);
  const account = await findAccountByIban(database, iban);
  if (!account) throw createFieldError('iban', maskIban(iban), 'is not a known account');
  const amount = parseBookingAmount(booking, account.currency);
  const scope = await loadScope(database, account.businessId, clock.getNow());
  const status = await runRetriedTransaction(database, (transaction) =>
    bookOnce(transaction, scope.businessId, { ...booking, iban }, amount, async () => {
      const movements = [{ kind: type, amount: type === 'charge' ? negateMoney(amount) : amount }];
      await postToAccount(transaction, scope, {
        idempotencyKey: `booking:${bookingId}`,
        accountId: account.id,
        counterparty,
        reference,
        movements,
      });
      return true;
    }),
  );
  changes.publishChange(scope.businessId);
  return status;
}

/** Returns false when `booking` contradicts the state of the payment. */
async function applyPaymentBooking(
  context: PaymentContext,
  payment: PaymentRow,
  booking: PaymentBooking,
  amount: Money,
): Promise<boolean> {
  const earlierBooking = await context.transaction
    .selectFrom('bankBookings')
    .select('bookingId')
    .where('paymentId', '=', payment.id)
    .where('type', '=', booking.type)
    .executeTakeFirst();
  const isReturnable = isAwaitingResult(payment) || payment.status === 'executed';
  if (earlierBooking || (booking.type === 'payment_return' && !isReturnable)) {
    await recordContradiction(context, payment, booking);
    return false;
  }
  if (booking.type === 'payment_debit') {
    const fxRate = booking.fxRate ?? undefined;
    if (fxRate !== undefined && compareDecimals(fxRate, '0') <= 0)
      throw createFieldError('fxRate', fxRate, 'must be above 0');
    const outcome = await applyResult(context, payment, {
      status: 'executed',
      processorRef: booking.bookingId,
      convertedAmount: amount,
      fxRate,
    });
    return outcome !== 'contradiction';
  }
  // A return proves the execution, even if it overtakes the status that reports it.
  const executedPayment = isAwaitingResult(payment)
    ? await executePayment(context, payment, { status: 'executed', processorRef: null })
    : payment;

  await returnPayment(context, executedPayment, {
    amount,
    failureCode: toFailureCode(booking.reasonCode),
    failureDetail: booking.reasonText,
  });
  return true;
}

async function bookToPayment(
  { database, clock, changes }: CoreDependencies,
  booking: PaymentBooking,
): Promise<RecordStatus | null> {
  const scope = await findPaymentScope(database, booking.paymentId, clock.getNow());
  if (!scope) throw createFieldError('paymentId', booking.paymentId, 'does not exist');
  const status = await runWithLockedPayment(database, scope, booking.paymentId, (context, payment) => {
    const amount = parseBookingAmount(booking, payment.sourceCurrency);
    return bookOnce(context.transaction, scope.businessId, booking, amount, () =>
      applyPaymentBooking(context, payment, booking, amount),
    );
  });
  changes.publishChange(scope.businessId);
  return status;
}

export function postBookings(dependencies: CoreDependencies, records: readonly unknown[]): Promise<RecordResult[]> {
  return applyEachRecord(bookingSchema, records, async (booking) => {
    const status = await ('paymentId' in booking
      ? bookToPayment(dependencies, booking)
      : bookToAccount(dependencies, booking));
    // Thrown after the commit, so that the contradiction stays recorded for the operator.
    if (status === null) throw createFieldError('type', booking.type, 'contradicts the recorded result of the payment');
    return status;
  });
}
