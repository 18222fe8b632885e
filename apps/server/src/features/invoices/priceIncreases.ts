import type { InvoiceLine } from '@bank/contract';
import { findPriceIncrease, type UnitPrice } from '@bank/domain';
import { sql } from 'kysely';
import { buildRecordset } from '../../database/bulkWrite';
import type { Database } from '../../database/schema';
import type { StoredInvoiceLine } from '../../database/tables/invoices';

interface InvoiceWithLines {
  id: string;
  number: string;
  issueDate: string;
  currency: string;
  lines: StoredInvoiceLine[];
}

/** Compares each line with the last earlier invoice that has its SKU in the same currency and unit. */
export async function findPriceIncreases(
  database: Database,
  businessId: string,
  invoices: readonly InvoiceWithLines[],
): Promise<Map<StoredInvoiceLine, InvoiceLine['priceIncrease']>> {
  const entries = invoices.flatMap((invoice) =>
    invoice.lines.filter(({ sku }) => sku !== null).map((line) => ({ invoice, line })),
  );
  const keys = entries.map(({ invoice: { number, issueDate, currency }, line: { sku, unit } }, index) => ({
    index,
    number,
    issueDate,
    currency,
    sku,
    unit,
  }));
  const input = buildRecordset(sql.val(JSON.stringify(keys)), {
    index: 'integer',
    number: 'text',
    issueDate: 'date',
    currency: 'text',
    sku: 'text',
    unit: 'text',
  });
  const { rows } = await sql<UnitPrice & { index: number; invoiceId: string; invoiceNumber: string }>`
    select input.index, previous.* from ${input} cross join lateral (
      select invoices.id as invoice_id, invoice_number, unit_price, base_quantity
      from invoice_prices price
      join invoices on invoices.business_id = price.business_id and invoices.number = invoice_number
      where price.business_id = ${businessId} and price.sku = input.sku
        and (price.issue_date, invoice_number) < (input."issueDate", input.number)
        and price.currency = input.currency and price.unit is not distinct from input.unit
        and not is_voided and superseded_by is null
      order by price.issue_date desc, invoice_number desc limit 1
    ) previous`.execute(database);

  const increases = new Map<StoredInvoiceLine, InvoiceLine['priceIncrease']>();
  for (const { index, invoiceId, invoiceNumber, ...previousPrice } of rows) {
    const line = entries[index]?.line;
    if (!line?.unitPrice) continue;
    const increase = findPriceIncrease({ unitPrice: line.unitPrice, baseQuantity: line.baseQuantity }, previousPrice);
    if (increase) increases.set(line, { invoiceId, invoiceNumber, ...increase });
  }
  return increases;
}
