import type { FeedEvent } from '@bank/contract';
import { sumPayments } from '@bank/domain';
import { createFieldError, type RecordStatus } from '../../input/batchRecords';
import { parsePositiveMinorUnits } from '../../input/recordAmounts';
import { hashContent } from '../../input/contentHash';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { recordAuditEvents } from '../audit/auditEvents';
import { recordDiscounts } from '../discounts/recordDiscounts';
import { unwindUncoveredCredit } from '../invoices/creditApplications';
import { findInvoiceRows, getInvoiceRow, type InvoiceRow } from '../invoices/invoiceRows';
import type { Payables } from '../invoices/payables';
import { createInvoiceChange, saveInvoices } from '../invoices/saveInvoices';
import { runWithPayables } from '../payments/transactions';

type AmountEvent = Exclude<FeedEvent, { type: 'void' }>;

async function getInvoiceByNumber({ transaction, scope }: Payables, invoiceNumber: string): Promise<InvoiceRow> {
  const [invoice] = await findInvoiceRows(transaction, scope.businessId, 'number', [invoiceNumber]);
  if (!invoice) throw createFieldError('invoiceNumber', invoiceNumber, 'does not exist');
  return invoice;
}

async function voidInvoice(payables: Payables, invoiceNumber: string): Promise<RecordStatus> {
  const invoice = await getInvoiceByNumber(payables, invoiceNumber);
  if (invoice.isVoided) return 'unchanged';
  await saveInvoices(payables, [createInvoiceChange(invoice, { isVoided: true })]);
  await unwindUncoveredCredit(payables);
  return 'updated';
}

/** Returns false when the same event was applied before. */
async function registerEvent(
  { transaction, scope: { businessId } }: Payables,
  eventId: string,
  contentHash: string,
): Promise<boolean> {
  const stored = await transaction
    .selectFrom('feedEvents')
    .select('contentHash')
    .where('businessId', '=', businessId)
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  if (stored && stored.contentHash !== contentHash)
    throw createFieldError('eventId', eventId, 'was already used for other content');
  if (!stored) await transaction.insertInto('feedEvents').values({ businessId, eventId, contentHash }).execute();
  return !stored;
}

async function applyAmountEvent(payables: Payables, event: AmountEvent): Promise<RecordStatus> {
  const { transaction, scope } = payables;
  const { currency, date } = event;
  const amount = parsePositiveMinorUnits('amount', event.amount, currency);
  if (!(await registerEvent(payables, event.eventId, hashContent({ ...event, amount })))) return 'unchanged';
  if (event.type === 'volume_discount') {
    await recordDiscounts(transaction, scope.businessId, [
      { type: 'volume', invoiceId: null, amount, currency, earnedAt: date, description: event.description },
    ]);
    return 'created';
  }
  const namedInvoice = await getInvoiceByNumber(payables, event.invoiceNumber);
  const invoice = namedInvoice.supersededBy
    ? await getInvoiceRow(transaction, scope.businessId, namedInvoice.supersededBy)
    : namedInvoice;
  if (invoice.currency !== currency)
    throw createFieldError('currency', currency, `is not the invoice currency ${invoice.currency}`);
  // Another payment may have been made after `date`, and a discount needs all of them in time.
  const settlementDate = sumPayments(invoice) > 0 ? scope.today : date;
  await saveInvoices(
    payables,
    [createInvoiceChange(invoice, { paidElsewhere: invoice.paidElsewhere + amount })],
    settlementDate,
  );
  return 'created';
}

export function applyEvent(database: Database, scope: BusinessScope, event: FeedEvent): Promise<RecordStatus> {
  const { businessId, now } = scope;
  return runWithPayables(database, scope, async (payables) => {
    const status =
      event.type === 'void'
        ? await voidInvoice(payables, event.invoiceNumber)
        : await applyAmountEvent(payables, event);
    if (status !== 'unchanged') {
      await recordAuditEvents(payables.transaction, [
        { businessId, subjectId: businessId, type: `feed.${event.type}`, details: event, occurredAt: now },
      ]);
    }
    return status;
  });
}
