import type { SubmissionResult } from '@bank/contract';
import {
  BASE_CURRENCY,
  isApprovalRequired,
  MAX_INVOICES_PER_PAYMENT,
  subtractMoney,
  type ExchangeRate,
  type Money,
  type PaymentInstruction,
  type PaymentQuote,
} from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import { matchAny } from '../../database/expressions';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Transaction } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { listRates } from '../exchangeRates/rates';
import { lockPayables, type Payables } from '../invoices/payables';
import { reserveInvoices } from '../invoices/reservations';
import { lockAccounts } from '../ledger/accounts';
import { notifyUsers } from '../notifications/notifyUsers';
import { loadPayees } from '../payees/payees';
import { buildPayment, buildSubmittedWrite } from './buildPayment';
import { assertSignedTerms, assertSufficientFunds, getSignatureEvidence, type SignedInput } from './guards';
import { createPaymentEvent } from './paymentRows';
import { listApprovers, loadInvoiceSubject, quoteOrder, type OrderInput } from './quoteOrder';
import { insertPayments, type NewPayment, type PaymentWrite } from './writePayments';

export type SubmissionInput = OrderInput & SignedInput & { attemptId: string };

/** A submission whose signature has been verified. */
export interface Submission {
  session: Session;
  input: SubmissionInput;
  contentHash: string;
}

type ExistingOrder = Pick<NewPayment, 'id' | 'status' | 'createdBy' | 'contentHash' | 'isApprovalRequired'> & {
  abandonedAttemptIds?: string[];
};

const selectExistingOrders = definePreparedQuery((database, bindParameter: BindParameter<{ orderIds: string[] }>) =>
  database
    .selectFrom('payments')
    .select(['id', 'status', 'createdBy', 'contentHash', 'isApprovalRequired', 'abandonedAttemptIds'])
    .where('id', '=', matchAny(bindParameter('orderIds'))),
);

function toResult(orderId: string, needsApproval: boolean): SubmissionResult {
  return { orderId, status: needsApproval ? 'pending_approval' : 'submitted' };
}

/** Returns the first result of a repeated submission, or null when the order id is free or names the user's own draft. */
function findFirstResult(
  { session, input, contentHash }: Submission,
  existingOrders: readonly ExistingOrder[],
): SubmissionResult | null {
  const existing = existingOrders.find(({ id }) => id === input.orderId);
  if (!existing) return null;
  if (existing.contentHash === contentHash) return toResult(input.orderId, existing.isApprovalRequired);
  if (existing.status !== 'draft' || existing.createdBy !== session.user.id) {
    throw new ApiError('PAYMENT_ID_CONFLICT', `orderId ${input.orderId} is already used for other content`);
  }
  if (existing.abandonedAttemptIds?.includes(input.attemptId)) {
    throw new ApiError('SUBMISSION_ABANDONED', `attemptId ${input.attemptId} was resolved as not accepted`);
  }
  return null;
}

/** Returns the part of `instruction` that the payment at `index` carries out. */
function sliceInstruction(instruction: PaymentInstruction, index: number): PaymentInstruction {
  if (instruction.kind === 'transfer') return instruction;
  const items = instruction.items.slice(index * MAX_INVOICES_PER_PAYMENT, (index + 1) * MAX_INVOICES_PER_PAYMENT);
  return { ...instruction, kind: 'invoices', items };
}

function buildWrites(
  { session, input, contentHash }: Submission,
  quote: PaymentQuote,
  needsApproval: boolean,
): PaymentWrite<NewPayment>[] {
  const userId = session.user.id;
  return quote.payments.map((terms, index) => {
    const payment = buildPayment(session, terms, {
      orderId: input.orderId,
      createdBy: userId,
      instruction: sliceInstruction(input.instruction, index),
    });
    payment.status = 'pending_approval';
    payment.contentHash = contentHash;
    payment.isApprovalRequired = needsApproval;
    payment.fxRate = quote.conversion?.rate ?? null;
    const write = needsApproval ? { payment } : buildSubmittedWrite(session, payment);
    const details = index === 0 ? getSignatureEvidence(session, input) : { orderId: input.orderId };
    write.event = createPaymentEvent(session, payment.id, needsApproval ? 'sent_for_approval' : 'submitted', {
      userId,
      details,
    });
    return write;
  });
}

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
  const payables: Payables | undefined =
    invoiceSubmission && (await lockPayables(transaction, invoiceSubmission.session));
  const getPayee = await loadPayees(
    transaction,
    submissions.flatMap(({ input: { instruction } }) => (instruction.kind === 'transfer' ? instruction.payeeId : [])),
  );
  const getAccount = await lockAccounts(
    transaction,
    submissions.map(({ session, input }) => ({
      businessId: session.businessId,
      accountId: input.instruction.sourceAccountId,
    })),
  );
  // Read under the account lock: a concurrent duplicate must see the first result, not a balance reduced by it.
  const existingOrders: ExistingOrder[] = await selectExistingOrders(transaction, {
    orderIds: submissions.map(({ input }) => input.orderId),
  });
  const remainingFunds = new Map<string, Money>();
  const acceptedQuotes: PaymentQuote[] = [];
  const writes: PaymentWrite<NewPayment>[] = [];
  let rates: ExchangeRate[] = [];

  async function acceptSubmission(submission: Submission): Promise<SubmissionResult> {
    const { session, input } = submission;
    const { orderId, instruction } = input;
    const account = getAccount({ businessId: session.businessId, accountId: instruction.sourceAccountId });
    const isTransfer = instruction.kind === 'transfer';
    const subject = isTransfer
      ? { destination: getPayee(session.user.id, instruction.payeeId), invoices: [] }
      : await loadInvoiceSubject(transaction, session, instruction.items);
    const currency = isTransfer ? instruction.amount.currency : subject.invoices[0]?.outstanding.currency;
    if (rates.length === 0 && (currency !== BASE_CURRENCY || account.currency !== BASE_CURRENCY))
      rates = await listRates(transaction);

    const quote = quoteOrder(instruction, subject, {
      orderId,
      today: session.today,
      rates,
      sourceCurrency: account.currency,
      feeSchedule: config.feeSchedule,
    });
    assertSignedTerms('submit', quote, input);
    const available = remainingFunds.get(account.id) ?? account.available;
    assertSufficientFunds(available, quote.totalDebit);
    const needsApproval = isApprovalRequired(session.user, quote.total, rates);
    if (needsApproval) await requestApproval(transaction, session, orderId, quote.total, subject.destination.name);

    const orderWrites = buildWrites(submission, quote, needsApproval);
    if (orderWrites[0]?.createsHold) remainingFunds.set(account.id, subtractMoney(available, quote.totalDebit));
    writes.push(...orderWrites);
    // A duplicate later in this batch must see the first result too.
    existingOrders.unshift(...orderWrites.map(({ payment }) => payment));
    acceptedQuotes.push(quote);
    return toResult(orderId, needsApproval);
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
