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
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors/apiError';
import { buildJobs, type QueuedJob } from '../../jobs/jobs';
import type { Session } from '../../scope';
import { listRates } from '../exchangeRates/rates';
import type { Payables } from '../invoices/payables';
import { reserveInvoices } from '../invoices/reservations';
import { buildBalanceRead, getAvailableBalance } from '../ledger/balances';
import { buildDeliveries, sendNotificationJob } from '../notifications/notifyUsers';
import { buildPayeeRead, getOwnPayee } from '../payees/payees';
import { buildSubmissionWrites } from './buildSubmissionWrites';
import { assertSignedTerms, assertSufficientFunds } from './guards';
import {
  buildExistingOrderRead,
  findFirstResult,
  toSubmissionResult,
  type ExistingOrder,
  type Submission,
} from './idempotency';
import { listApprovers, loadInvoiceSubject, quoteOrder } from './quoteOrder';
import { insertPayments, type NewPayment, type PaymentWrite } from './writePayments';

type BatchKeys = Record<'accountIds' | 'payeeIds' | 'orderIds', string[]>;

const selectBatchRecords = definePreparedQuery((database, bindParameter: BindParameter<BatchKeys>) =>
  database.selectNoFrom([
    buildPayeeRead(database, bindParameter('payeeIds')).as('payees'),
    buildBalanceRead(database, bindParameter('accountIds')).as('balances'),
    buildExistingOrderRead(database, bindParameter('orderIds')).as('existingOrders'),
  ]),
);

async function buildApprovalJobs(
  database: Database,
  { businessId, user }: Session,
  order: { orderId: string; amount: Money; recipientName: string },
): Promise<QueuedJob[]> {
  const approverIds = (await listApprovers(database, businessId, user.id)).map(({ id }) => id);
  if (approverIds.length === 0)
    throw new ApiError(
      'NO_APPROVER',
      `orderId ${order.orderId} needs approval, and the business has no other approver`,
    );
  const notification = { kind: 'approval_needed' as const, creatorName: user.displayName, ...order };
  return buildJobs(sendNotificationJob, buildDeliveries(businessId, approverIds, notification));
}

/**
 * Accepts or refuses each submission on its own, from one snapshot, and writes the accepted ones in one
 * statement, which raises a conflict if the snapshot no longer holds. A batch is any number of transfers, of
 * any businesses, or a single invoice order with its `payables`.
 */
export async function acceptSubmissions(
  dependencies: Pick<Dependencies, 'config' | 'clock' | 'database'>,
  submissions: readonly Submission[],
  payables?: Payables,
): Promise<(SubmissionResult | ApiError)[]> {
  const { config, clock } = dependencies;
  const database = payables?.transaction ?? dependencies.database;
  const [records] = await selectBatchRecords(database, {
    accountIds: submissions.map(({ input }) => input.instruction.sourceAccountId),
    payeeIds: submissions.flatMap(({ input: { instruction } }) =>
      instruction.kind === 'transfer' ? instruction.payeeId : [],
    ),
    orderIds: submissions.map(({ input }) => input.orderId),
  });
  assert(records, 'selectBatchRecords returned no row');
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
    const storedBalance = getAvailableBalance(balances, session.businessId, sourceAccountId);
    const available = remainingFunds.get(sourceAccountId) ?? storedBalance;
    const isTransfer = instruction.kind === 'transfer';
    const subject = isTransfer
      ? { destination: getOwnPayee(payees, session.user.id, instruction.payeeId), invoices: [] }
      : await loadInvoiceSubject(database, session, instruction.items);
    const currency = isTransfer ? instruction.amount.currency : subject.invoices[0]?.outstanding.currency;
    if (rates.length === 0 && (currency !== BASE_CURRENCY || available.currency !== BASE_CURRENCY))
      rates = await listRates(database);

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
    const order = { orderId, amount: quote.total, recipientName: subject.destination.name };
    const approvalJobs = needsApproval ? await buildApprovalJobs(database, session, order) : null;

    const orderWrites = buildSubmissionWrites(submission, quote, approvalJobs);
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
  // A common order keeps two batches with the same duplicates from deadlocking.
  writes.sort(({ payment: left }, { payment: right }) => left.orderId.localeCompare(right.orderId));
  await insertPayments(
    database,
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
