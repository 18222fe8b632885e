import { sql, type Selectable } from 'kysely';
import { defineBulkUpsert } from '../../database/bulkWrite';
import { matchAny } from '../../database/expressions';
import type { Schema } from '../../database/schema';
import { findInvoiceRows } from './invoiceRows';
import type { Payables } from './payables';
import { createInvoiceChange, saveInvoices } from './saveInvoices';

export type CreditNote = Omit<Selectable<Schema['creditNotes']>, 'businessId' | 'invoiceId' | 'receivedAt'>;

const upsertCreditNotes = defineBulkUpsert('creditNotes', ['businessId', 'number'], {
  businessId: 'uuid',
  number: 'text',
  issueDate: 'date',
  amount: 'bigint',
  currency: 'text',
  referencedNumber: 'text',
  invoiceId: 'uuid',
  contentHash: 'text',
  receivedAt: 'timestamptz',
});

export async function findCreditNotes(
  { transaction, scope }: Payables,
  column: 'number' | 'invoiceId',
  values: readonly string[],
) {
  if (values.length === 0) return [];
  return transaction
    .selectFrom('creditNotes')
    .selectAll()
    .where('businessId', '=', scope.businessId)
    .where(column, '=', matchAny(values))
    .execute();
}

/**
 * Stores `creditNotes`, then attaches every unattached credit note to the invoice that it references, or to
 * that invoice's correction. A credit note may therefore arrive before its invoice.
 */
export async function saveCreditNotes(payables: Payables, creditNotes: readonly CreditNote[]): Promise<void> {
  const { transaction, scope } = payables;
  const { businessId } = scope;
  const previousVersions = await findCreditNotes(
    payables,
    'number',
    creditNotes.map(({ number }) => number),
  );
  await upsertCreditNotes(
    transaction,
    creditNotes.map((creditNote) => ({ ...creditNote, businessId, invoiceId: null, receivedAt: scope.now })),
  );
  const attached = await sql<{ invoiceId: string | null }>`
    update credit_notes note set invoice_id = (
      select target.id from invoices referenced
      join invoices target on target.business_id = referenced.business_id and target.id = coalesce(referenced.superseded_by, referenced.id)
      where referenced.business_id = note.business_id and referenced.number = note.referenced_number and target.currency = note.currency
    )
    where business_id = ${businessId} and invoice_id is null
      and (select true from invoices where business_id = note.business_id and number = note.referenced_number)
    returning invoice_id`.execute(transaction);

  const invoiceIds = [...previousVersions, ...attached.rows].flatMap(({ invoiceId }) => invoiceId ?? []);
  const totals = new Map<string | null, number>();
  for (const { invoiceId, amount } of await findCreditNotes(payables, 'invoiceId', invoiceIds)) {
    totals.set(invoiceId, (totals.get(invoiceId) ?? 0) + amount);
  }
  const invoices = await findInvoiceRows(transaction, businessId, 'id', invoiceIds);
  await saveInvoices(
    payables,
    invoices.map((invoice) => createInvoiceChange(invoice, { creditNoteTotal: totals.get(invoice.id) ?? 0 })),
  );
}
