import assert from 'node:assert';
import type { SubmissionResult } from '@bank/contract';
import {
  BASE_CURRENCY,
  isApprovalRequired,
  subtractMoney,
  type ExchangeRate,
  type Money,
  type PaymentQuote,
} from '@bank/domain';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Transaction } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors/apiError';
import type { Session } from '../../scope';
import { listRates } from '../exchangeRates/rates';
import { lockPayables } from '../invoices/payables';
import { reserveInvoices } from '../invoices/reservations';
import { buildAccountLock, getAvailableBalance } from '../ledger/accountLocks';
import { notifyUsers } from '../notifications/notifyUsers';
import { buildPayeeLock, getOwnPayee } from '../payees/payees';
import { buildSubmissionWrites } from './buildSubmissionWrites';
import { assertSignedTerms, assertSufficientFunds } from './guards';
import {
  assertNoConcurrentAcceptance,
  buildExistingOrderRead,
  findFirstResult,
  toSubmissionResult,
  type ExistingOrder,
  type Submission,
} from './idempotency';
import { listApprovers, loadInvoiceSubject, quoteOrder } from './quoteOrder';
import { insertPayments, type NewPayment, type PaymentWrite } from './writePayments';

type BatchKeys = Record<'businessIds' | 'accountIds' | 'payeeIds' | 'orderIds', string[]>;

const lockBatchRecords = definePreparedQuery((database, bindParameter: BindParameter<BatchKeys>) =>
  database.selectNoFrom([
    buildPayeeLock(database, bindParameter('payeeIds')).as('payees'),
    buildAccountLock(database, bindParameter('businessIds'), bindParameter('accountIds')).as('balances'),
    buildExistingOrderRead(database, bindParameter('orderIds')).as('existingOrders'),
  ]),
);

async function requestApproval(
  transaction: Transaction,
  { businessId, user }: Session,
  orderId: string,
  amount: Money,
  recipientName: string,
): Promise<void> {
  const approverIds = (await listApprovers(transaction, businessId, user.id)).map(({ id }) => id);
  if (approverIds.length === 0)
    throw new ApiError('NO_APPROVER', `orderId ${orderId} needs approval, and the business has no other approver`);
  await notifyUsers(transaction, businessId, approverIds, {
    kind: 'approval_needed',
    orderId,
    amount,
    creatorName: user.displayName,
    recipientName,
  });
}

/**
 * Accepts or refuses each submission on its own, in order, and writes the accepted ones in one statement.
 * A batch is any number of transfers, of any businesses, or a single invoice order.
 */
export async function acceptSubmissions(
  { config, clock }: Pick<Dependencies, 'config' | 'clock'>,
  transaction: Transaction,
  submissions: readonly Submission[],
): Promise<(SubmissionResult | ApiError)[]> {
  const invoiceSubmission = submissions.find(({ input }) => input.instruction.kind !== 'transfer');
  const payables = invoiceSubmission && (await lockPayables(transaction, invoiceSubmission.session));
  const [records] = await lockBatchRecords(transaction, {
    businessIds: submissions.map(({ session }) => session.businessId),
    accountIds: submissions.map(({ input }) => input.instruction.sourceAccountId),
    payeeIds: submissions.flatMap(({ input: { instruction } }) =>
      instruction.kind === 'transfer' ? instruction.payeeId : [],
    ),
    orderIds: submissions.map(({ input }) => input.orderId),
  });
  assert(records, 'lockBatchRecords returned no row');
  const { payees, balances } = records;
  const existingOrders: ExistingOrder[] = records.existingOrders;
  const remainingFunds = new Map<string, Money>();
  const acceptedQuotes: PaymentQuote[] = [];
  const writes: PaymentWrite<NewPayment>[] = [];
  let rates: ExchangeRate[] = [];

  async function acceptSubmission(submission: Submission): Promise<SubmissionResult> {
    const { session, input } = submission;
    const { orderId, instruction } = input;
    const { sourceAccountId } = instruction;
    const lockedBalance = getAvailableBalance(balances, session.businessId, sourceAccountId);
    const available = remainingFunds.get(sourceAccountId) ?? lockedBalance;
    const isTransfer = instruction.kind === 'transfer';
    const subject = isTransfer
      ? { destination: getOwnPayee(payees, session.user.id, instruction.payeeId), invoices: [] }
      : await loadInvoiceSubject(transaction, session, instruction.items);
    const currency = isTransfer ? instruction.amount.currency : subject.invoices[0]?.outstanding.currency;
    if (rates.length === 0 && (currency !== BASE_CURRENCY || available.currency !== BASE_CURRENCY))
      rates = await listRates(transaction);

    const quote = quoteOrder(instruction, subject, {
      orderId,
      today: session.today,
      rates,
      sourceCurrency: available.currency,
      feeSchedule: config.feeSchedule,
    });
    assertSignedTerms('submit', quote, input);

    assertSufficientFunds(available, quote.totalDebit);
    const needsApproval = isApprovalRequired(session.user, quote.total, rates);
    if (needsApproval) await requestApproval(transaction, session, orderId, quote.total, subject.destination.name);

    const orderWrites = buildSubmissionWrites(submission, quote, needsApproval);
    if (orderWrites[0]?.createsHold) remainingFunds.set(sourceAccountId, subtractMoney(available, quote.totalDebit));
    writes.push(...orderWrites);
    // A duplicate later in this batch must see the first result too.
    existingOrders.unshift(...orderWrites.map(({ payment }) => payment));
    acceptedQuotes.push(quote);
    return toSubmissionResult(orderId, needsApproval);
  }

  const results: (SubmissionResult | ApiError)[] = [];
  for (const submission of submissions) {
    try {
      results.push(findFirstResult(submission, existingOrders) ?? (await acceptSubmission(submission)));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      results.push(error);
    }
  }
  await assertNoConcurrentAcceptance(
    transaction,
    submissions.filter((_, index) => results[index] instanceof ApiError),
  );
  await insertPayments(
    transaction,
    clock.getNow(),
    writes,
    submissions.map(({ input }) => input.attemptId),
  );
  if (payables)
    await reserveInvoices(
      payables,
      acceptedQuotes.flatMap(({ payments }) => payments),
    );
  return results;
}
