import { allocateToInvoice, createMoney, getTransferType, sumMoney, type PaymentTerms } from '@bank/domain';
import { sql } from 'kysely';
import { ApiError, createNotFoundError } from '../../errors/apiError';
import { runRetriedTransaction } from '../../database/retry';
import type { Database, Transaction } from '../../database/schema';
import type { BusinessScope, Session } from '../../scope';
import { getAccount } from '../ledger/accounts';
import { buildPayment } from './buildPayment';
import { createPaymentEvent, type PaymentRow } from './paymentRows';
import { loadOrderSubject, type OrderInput } from './quoteOrder';
import { insertPayments, updatePayments, type NewPayment } from './writePayments';

/** A draft may be one that cannot be paid as it stands, so its figures cover the payable part and serve lists only. */
export async function buildDraft(
  database: Database,
  scope: BusinessScope,
  createdBy: string,
  { orderId, instruction }: OrderInput,
): Promise<NewPayment> {
  const { sourceAccountId, executionDate } = instruction;
  const account = await getAccount(database, scope.businessId, sourceAccountId);
  const { destination, invoices } = await loadOrderSubject(database, scope, createdBy, instruction, {
    includeDeleted: true,
  });
  let figures: Pick<PaymentTerms, 'type' | 'amount' | 'reference' | 'allocations'>;
  if (instruction.kind === 'transfer') {
    const { amount, reference } = instruction;
    figures = { type: getTransferType(destination, amount.currency), amount, reference, allocations: [] };
  } else {
    const currency = invoices[0]?.outstanding.currency ?? account.currency;
    const amountsById = new Map(instruction.items.map(({ invoiceId, amount }) => [invoiceId, amount]));
    const allocations = invoices.flatMap((invoice) => {
      const allocation = allocateToInvoice(invoice, amountsById.get(invoice.id) ?? null, executionDate);
      return allocation.ok && invoice.outstanding.currency === currency ? allocation.value : [];
    });
    figures = {
      type: 'invoice',
      amount: sumMoney(
        allocations.map(({ amount }) => amount),
        currency,
      ),
      reference: '',
      allocations,
    };
  }
  const zero = createMoney(0, account.currency);
  const terms = { ...figures, paymentId: orderId, sourceAccountId, destination, executionDate, fee: zero, debit: zero };
  return buildPayment(scope, terms, { orderId, createdBy, instruction });
}

/** Reads by id alone, because an id that another business uses is taken too. */
function lockOrderId(transaction: Transaction, orderId: string): Promise<PaymentRow | undefined> {
  return transaction.selectFrom('payments').selectAll().where('id', '=', orderId).forNoKeyUpdate().executeTakeFirst();
}

function assertOwnDraft({ businessId, user }: Session, row: PaymentRow): void {
  if (row.businessId !== businessId) throw createNotFoundError('orderId', row.id);
  if (row.status !== 'draft')
    throw new ApiError('PAYMENT_ID_CONFLICT', `orderId ${row.id} has status ${row.status}, expected draft`);
  if (row.createdBy !== user.id) throw new ApiError('NOT_DRAFT_CREATOR', `orderId ${row.id} is another user's draft`);
}

async function writeDraft(
  transaction: Transaction,
  session: Session,
  input: OrderInput,
  isNew: boolean,
): Promise<void> {
  const userId = session.user.id;
  const event = isNew ? createPaymentEvent(session, input.orderId, 'drafted', { userId }) : undefined;
  await insertPayments(transaction, session.now, [
    { payment: await buildDraft(transaction, session, userId, input), event },
  ]);
}

export function saveDraft(database: Database, session: Session, input: OrderInput): Promise<void> {
  return runRetriedTransaction(database, async (transaction) => {
    const existing = await lockOrderId(transaction, input.orderId);
    if (existing) assertOwnDraft(session, existing);
    await writeDraft(transaction, session, input, !existing);
  });
}

/** The row stays, hidden from lists, so that a delayed submission of the draft is still refused. */
export function discardDraft(database: Database, session: Session, orderId: string): Promise<void> {
  return runRetriedTransaction(database, async (transaction) => {
    const draft = await lockOrderId(transaction, orderId);
    if (!draft) throw createNotFoundError('orderId', orderId);
    assertOwnDraft(session, draft);
    const event = createPaymentEvent(session, orderId, 'cancelled', { userId: session.user.id });
    await updatePayments(transaction, session.now, [{ payment: { ...draft, status: 'cancelled' }, event }]);
  });
}

/** Returns whether the order was accepted. After "false", the attempt can never be accepted, even if it is still in transit. */
export function resolveSubmission(
  database: Database,
  session: Session,
  input: OrderInput & { attemptId: string },
): Promise<boolean> {
  return runRetriedTransaction(database, async (transaction) => {
    const existing = await lockOrderId(transaction, input.orderId);
    if (existing && existing.createdBy !== session.user.id) return false;
    if (existing && existing.status !== 'draft') return existing.contentHash !== null;
    try {
      await writeDraft(transaction, session, input, !existing);
    } catch (error) {
      // An instruction that names a missing record is refused by submitOrder as well.
      if (!(error instanceof ApiError)) throw error;
    }
    await transaction
      .updateTable('payments')
      .set({
        abandonedAttemptIds: sql`array_append(array_remove(abandoned_attempt_ids, ${input.attemptId}), ${input.attemptId})`,
      })
      .where('id', '=', input.orderId)
      .where('createdBy', '=', session.user.id)
      .execute();
    return false;
  });
}
