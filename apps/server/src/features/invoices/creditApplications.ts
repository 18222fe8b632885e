import { calculateAmountDue, findInvoiceBlock, getMinimumMoney, type Money } from '@bank/domain';
import { ApiError, createNotFoundError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';
import { getCreditBalance, listCreditBalances } from './creditBalances';
import { getInvoiceRow } from './invoiceRows';
import { lockPayables, type Payables } from './payables';
import { createInvoiceChange, saveInvoices } from './saveInvoices';
import { findInvoiceSummaries } from './summaries';

async function changeAppliedCredit(
  payables: Payables,
  invoiceId: string,
  minorUnits: number,
  userId: string | null,
): Promise<void> {
  const { businessId, now } = payables.scope;
  const invoice = await getInvoiceRow(payables.transaction, businessId, invoiceId);
  await saveInvoices(payables, [createInvoiceChange(invoice, { appliedCredit: invoice.appliedCredit + minorUnits })]);
  await recordAuditEvents(payables.transaction, [
    {
      businessId,
      subjectId: invoiceId,
      type: minorUnits > 0 ? 'invoice.credit_applied' : 'invoice.credit_unwound',
      userId,
      details: { minorUnits },
      occurredAt: now,
    },
  ]);
}

/** Applies unused credit up to the amount due today, and returns the amount applied. */
export function applyCredit(database: Database, session: Session, invoiceId: string): Promise<Money> {
  const { businessId, today, now } = session;
  return database.transaction().execute(async (transaction) => {
    const payables = await lockPayables(transaction, session);
    const [invoice] = await findInvoiceSummaries(transaction, session, [invoiceId]);
    if (!invoice) throw createNotFoundError('invoiceId', invoiceId);
    const block = findInvoiceBlock(invoice);
    if (block) throw new ApiError(block, `invoiceId ${invoiceId} cannot receive credit: ${block}`);
    const { amountDue } = calculateAmountDue(invoice, today);
    const applied = getMinimumMoney(amountDue, await getCreditBalance(transaction, businessId, amountDue.currency));
    if (applied.minorUnits <= 0)
      throw new ApiError('NO_CREDIT_AVAILABLE', `there is no unused credit in currency ${applied.currency}`);
    await transaction
      .insertInto('creditApplications')
      .values({ businessId, invoiceId, amount: applied.minorUnits, currency: applied.currency, appliedAt: now })
      .execute();
    await changeAppliedCredit(payables, invoiceId, applied.minorUnits, session.user.id);
    return applied;
  });
}

/** Takes back applied credit, newest first, whose source has shrunk: a reduced credit note or a returned overpayment. */
export async function unwindUncoveredCredit(payables: Payables): Promise<void> {
  const { transaction, scope } = payables;
  for (;;) {
    const deficit = (await listCreditBalances(transaction, scope.businessId)).find(({ minorUnits }) => minorUnits < 0);
    if (!deficit) return;
    const application = await transaction
      .selectFrom('creditApplications')
      .select(['id', 'invoiceId', 'amount'])
      .where('businessId', '=', scope.businessId)
      .where('currency', '=', deficit.currency)
      .where('amount', '>', 0)
      .orderBy('id', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    // Taking back an overpayment frees no credit, so it goes in the same step.
    const { excess } = await getInvoiceRow(transaction, scope.businessId, application.invoiceId);
    const minorUnits = Math.min(application.amount, excess - deficit.minorUnits);
    await transaction
      .updateTable('creditApplications')
      .set({ amount: application.amount - minorUnits })
      .where('id', '=', application.id)
      .execute();
    await changeAppliedCredit(payables, application.invoiceId, -minorUnits, null);
  }
}
