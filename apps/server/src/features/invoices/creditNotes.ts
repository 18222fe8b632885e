import { isCancellingCreditNote } from '@bank/domain';
import { sql, type Selectable } from 'kysely';
import { defineBulkUpsert } from '../../database/bulkWrite';
import { matchAny } from '../../database/expressions';
import type { Schema } from '../../database/schema';
import { findInvoiceRows } from './invoiceRows';
import type { Payables } from './payables';
import { createInvoiceChange, saveInvoices } from './saveInvoices';

type CreditNoteRow = Selectable<Schema['creditNotes']>;
export type CreditNote = Omit<CreditNoteRow, 'businessId' | 'invoiceId' | 'receivedAt'>;

const upsertCreditNotes = defineBulkUpsert('creditNotes', ['businessId', 'number'], {
  businessId: 'uuid',
  number: 'text',
  issueDate: 'date',
  amount: 'bigint',
  currency: 'text',
  isNegativeInvoice: 'boolean',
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

/** Returns the unattached credit notes whose referenced invoice has arrived. */
function findAttachableCreditNotes({ transaction, scope }: Payables): Promise<CreditNoteRow[]> {
  return transaction
    .selectFrom('creditNotes as note')
    .selectAll()
    .where('businessId', '=', scope.businessId)
    .where('invoiceId', 'is', null)
    .where(
      sql<boolean>`(select true from invoices where business_id = note.business_id and number = note.referenced_number)`,
    )
    .execute();
}

/** Points each credit note at the invoice that it references, or at that invoice's correction. */
async function attachCreditNotes(
  { transaction, scope }: Payables,
  notes: readonly CreditNoteRow[],
): Promise<CreditNoteRow[]> {
  const referencedInvoices = await findInvoiceRows(
    transaction,
    scope.businessId,
    'number',
    notes.flatMap(({ referencedNumber }) => referencedNumber ?? []),
  );
  const corrections = await findInvoiceRows(
    transaction,
    scope.businessId,
    'id',
    referencedInvoices.flatMap(({ supersededBy }) => supersededBy ?? []),
  );
  return notes.map((note) => {
    const referenced = referencedInvoices.find(({ number }) => number === note.referencedNumber);
    const correction = corrections.find(({ id }) => id === referenced?.supersededBy);
    const target =
      referenced && correction && !isCancellingCreditNote(note.amount, referenced) ? correction : referenced;
    return { ...note, invoiceId: target?.currency === note.currency ? target.id : null };
  });
}

/**
 * Stores `creditNotes`, and attaches them, those of `correctedInvoiceIds`, and those that arrived before
 * their invoice. The result therefore does not depend on the order of arrival.
 */
export async function saveCreditNotes(
  payables: Payables,
  creditNotes: readonly CreditNote[],
  correctedInvoiceIds: readonly string[],
): Promise<void> {
  const { transaction } = payables;
  const { businessId, now } = payables.scope;
  const storedNotes = [
    ...(await findCreditNotes(
      payables,
      'number',
      creditNotes.map(({ number }) => number),
    )),
    ...(await findCreditNotes(payables, 'invoiceId', correctedInvoiceIds)),
    ...(await findAttachableCreditNotes(payables)),
  ];
  const receivedNotes = creditNotes.map((note) => ({ ...note, businessId, invoiceId: null, receivedAt: now }));
  const notesByNumber = new Map([...storedNotes, ...receivedNotes].map((note) => [note.number, note]));
  const attachedNotes = await attachCreditNotes(payables, [...notesByNumber.values()]);
  await upsertCreditNotes(transaction, attachedNotes);

  const invoiceIds = [...storedNotes, ...attachedNotes].flatMap(({ invoiceId }) => invoiceId ?? []);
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
