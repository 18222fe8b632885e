import { randomUUID } from 'node:crypto';
import type { RecordResult } from '@bank/contract';
import { addDays, excludeRestatedPayments, findSupplierAccount, sumPayments } from '@bank/domain';
import { createFieldError, toRejection, type RecordStatus } from '../../input/batchRecords';
import { recordAuditEvents } from '../audit/auditEvents';
import { applyCorrections } from '../invoices/corrections';
import { unwindUncoveredCredit } from '../invoices/creditApplications';
import { findCreditNotes, saveCreditNotes, type CreditNote } from '../invoices/creditNotes';
import { saveInvoicesWithContent, type InvoiceContent } from '../invoices/invoiceContents';
import { EMPTY_INVOICE_ROW, findInvoiceRows, type InvoiceRow } from '../invoices/invoiceRows';
import { saveOriginalDocuments, type OriginalDocument, type OriginalDocumentRow } from '../invoices/originalDocuments';
import type { Payables } from '../invoices/payables';
import { findReservations } from '../invoices/reservations';
import type { InvoiceChange } from '../invoices/saveInvoices';
import { DEFAULT_PAYMENT_TERM_DAYS, listSupplierAccounts, type SupplierAccount } from '../invoices/supplierAccounts';
import type { NormalizedRecord } from './normalizeRecord';

export interface ValidEntry {
  index: number;
  record: NormalizedRecord;
  originals: readonly OriginalDocument[];
}

type NormalizedInvoice = Extract<NormalizedRecord, { documentType: 'invoice' }>;

async function assertUpdateAllowed(
  payables: Payables,
  stored: InvoiceRow,
  { currency, supersededNumber, isCorrection }: NormalizedInvoice['values'],
): Promise<void> {
  if (stored.isCorrection && !isCorrection)
    throw createFieldError('number', stored.number, 'has been corrected, so only another correction can change it');
  if (supersededNumber !== null && stored.supersededNumber !== null && supersededNumber !== stored.supersededNumber) {
    throw createFieldError(
      'referencedNumber',
      supersededNumber,
      `cannot replace "${stored.supersededNumber}", which this correction supersedes`,
    );
  }
  if (currency === stored.currency) return;
  const hasPayments =
    sumPayments(stored) + stored.paidDiscount + stored.creditNoteTotal > 0 ||
    (await findReservations(payables, [stored.id], 'dispatched')).length > 0;
  if (hasPayments)
    throw createFieldError(
      'currency',
      currency,
      `cannot replace ${stored.currency} on an invoice that has payments or credit`,
    );
}

function buildInvoiceChange(
  businessId: string,
  { values, content, contentHash }: NormalizedInvoice,
  stored: InvoiceRow | undefined,
  supplierAccounts: readonly SupplierAccount[],
) {
  const termDays = findSupplierAccount(supplierAccounts, values.currency)?.paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS;
  const after: InvoiceRow = Object.assign(
    { ...(stored ?? EMPTY_INVOICE_ROW) },
    values,
    stored && excludeRestatedPayments(values, stored),
    {
      id: stored?.id ?? randomUUID(),
      businessId,
      contentHash,
      dueDate: values.dueDate ?? addDays(values.issueDate, termDays),
      supersededNumber: stored?.supersededNumber ?? values.supersededNumber,
    },
  );
  return { before: stored, after, content: { ...content, isDueDateAssumed: values.dueDate === null } };
}

function createSignChangeError(number: string): Error {
  return createFieldError(
    'number',
    number,
    'is an invoice whose payable amount has the opposite sign; send a credit note or a new number',
  );
}

function getStatus(previousHash: string | undefined, contentHash: string): RecordStatus {
  if (previousHash === undefined) return 'created';
  return previousHash === contentHash ? 'unchanged' : 'updated';
}

function indexByNumber<Row extends { number: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.number, row]));
}

/** Upserts by document type and number. Of several records with one key, the last wins. */
export async function storeRecords(payables: Payables, entries: readonly ValidEntry[]): Promise<RecordResult[]> {
  const { transaction } = payables;
  const { businessId, now } = payables.scope;
  const numbers = entries.map(({ record }) => record.values.number);
  const storedInvoices = indexByNumber(await findInvoiceRows(transaction, businessId, 'number', numbers));
  const storedCreditNotes = indexByNumber(await findCreditNotes(payables, 'number', numbers));
  const supplierAccounts = await listSupplierAccounts(transaction, businessId);
  const invoiceChanges = new Map<string, InvoiceChange & { content: InvoiceContent }>();
  const creditNotes = new Map<string, CreditNote>();

  async function stageRecord(record: NormalizedRecord): Promise<RecordStatus> {
    const { contentHash } = record;
    const { number } = record.values;
    if (record.documentType === 'credit_note') {
      const status = getStatus((creditNotes.get(number) ?? storedCreditNotes.get(number))?.contentHash, contentHash);
      if (record.values.isNegativeInvoice && (invoiceChanges.has(number) || storedInvoices.has(number)))
        throw createSignChangeError(number);
      if (status !== 'unchanged') creditNotes.set(number, { ...record.values, contentHash });
      return status;
    }
    const stored = storedInvoices.get(number);
    const status = getStatus((invoiceChanges.get(number)?.after ?? stored)?.contentHash, contentHash);
    if (status === 'unchanged') return status;
    if ((creditNotes.get(number) ?? storedCreditNotes.get(number))?.isNegativeInvoice)
      throw createSignChangeError(number);
    if (stored) await assertUpdateAllowed(payables, stored, record.values);
    invoiceChanges.set(number, buildInvoiceChange(businessId, record, stored, supplierAccounts));
    return status;
  }

  const results: RecordResult[] = [];
  const documents: OriginalDocumentRow[] = [];
  for (const { index, record, originals } of entries) {
    try {
      results.push({ index, status: await stageRecord(record) });
      const { documentType, contentHash } = record;
      documents.push(
        ...originals.map((original) => ({
          ...original,
          businessId,
          documentType,
          contentHash,
          number: record.values.number,
        })),
      );
    } catch (error) {
      results.push(toRejection(index, error));
    }
  }

  await saveOriginalDocuments(transaction, documents);
  if (invoiceChanges.size + creditNotes.size === 0) return results;
  const changes = [...invoiceChanges.values()];
  await saveInvoicesWithContent(payables, changes);
  const correctedInvoiceIds = await applyCorrections(
    payables,
    changes.map(({ after }) => after),
  );
  await saveCreditNotes(payables, [...creditNotes.values()], correctedInvoiceIds);
  await unwindUncoveredCredit(payables);
  const details = {
    invoices: changes.map(({ after }) => [after.number, after.payableAmount, after.currency]),
    creditNotes: [...creditNotes.values()].map(({ number, amount, currency }) => [number, amount, currency]),
  };
  await recordAuditEvents(transaction, [
    { businessId, subjectId: businessId, type: 'feed.imported', details, occurredAt: now },
  ]);
  return results;
}
