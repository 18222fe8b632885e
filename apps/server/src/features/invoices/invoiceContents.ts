import { sql, type Selectable } from 'kysely';
import { defineBulkInsert, defineBulkUpsert } from '../../database/bulkWrite';
import type { Database, Schema } from '../../database/schema';
import type { StoredInvoiceLine } from '../../database/tables/invoices';
import type { Payables } from './payables';
import { saveInvoices, type InvoiceChange } from './saveInvoices';

export type InvoiceContent = Omit<Selectable<Schema['invoiceDetails']>, 'businessId' | 'invoiceId'>;

const upsertDetails = defineBulkUpsert('invoiceDetails', ['businessId', 'invoiceId'], {
  businessId: 'uuid',
  invoiceId: 'uuid',
  isDueDateAssumed: 'boolean',
  paymentTermsText: 'text',
  statedAccounts: 'json',
  lines: 'json',
});

const insertPrices = defineBulkInsert('invoicePrices', {
  businessId: 'uuid',
  sku: 'text',
  issueDate: 'date',
  invoiceNumber: 'text',
  currency: 'text',
  unit: 'text',
  unitPrice: 'numeric',
  baseQuantity: 'numeric',
});

/** Saves invoices as the supplier issued them, with their lines. */
export async function saveInvoicesWithContent(
  payables: Payables,
  changes: readonly (InvoiceChange & { content: InvoiceContent })[],
): Promise<void> {
  const { transaction } = payables;
  const { businessId } = payables.scope;
  const replacedIds = changes.flatMap(({ before }) => before?.id ?? []);
  if (replacedIds.length > 0) {
    await sql`
      delete from invoice_prices where (business_id, sku, issue_date, invoice_number) in (
        select invoices.business_id, line->>'sku', issue_date, number
        from invoices
        join invoice_details details on details.business_id = invoices.business_id and invoice_id = id
        cross join json_array_elements(lines) line
        where invoices.business_id = ${businessId} and id = any(${replacedIds})
      )`.execute(transaction);
  }
  await saveInvoices(payables, changes);
  await upsertDetails(
    transaction,
    changes.map(({ after, content }) => ({ businessId, invoiceId: after.id, ...content })),
  );
  await insertPrices(
    transaction,
    changes.flatMap(({ after: { issueDate, number, currency }, content }) =>
      // The last line with a given SKU sets its price.
      [...new Map(content.lines.map((line) => [line.sku, line])).values()].flatMap(
        ({ sku, unit, unitPrice, baseQuantity }) =>
          sku === null || unitPrice === null
            ? []
            : { businessId, sku, issueDate, invoiceNumber: number, currency, unit, unitPrice, baseQuantity },
      ),
    ),
  );
}

export async function listInvoiceLines(
  database: Database,
  businessId: string,
  invoiceId: string,
): Promise<StoredInvoiceLine[]> {
  const details = await database
    .selectFrom('invoiceDetails')
    .select('lines')
    .where('businessId', '=', businessId)
    .where('invoiceId', '=', invoiceId)
    .executeTakeFirst();
  return details?.lines ?? [];
}
