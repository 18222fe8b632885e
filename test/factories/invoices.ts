import { addDays } from '@bank/domain';
import { findInvoiceRows } from '@bank/server/features/invoices/invoiceRows';
import { assertBatchAccepted } from '../../dev/apiClient';

let invoiceCount = 0;

/** By default an invoice of 1,000.00 EUR without VAT, issued 5 days ago and due in 25. */
export function buildInvoiceRecord(today, overrides = {}) {
  const gross = overrides.gross ?? '1000.00';
  invoiceCount += 1;
  return {
    number: `INV-${String(invoiceCount).padStart(5, '0')}`,
    issueDate: addDays(today, -5),
    dueDate: addDays(today, 25),
    currency: 'EUR',
    net: gross,
    vat: '0',
    gross,
    lines: [{ description: 'Portland cement 25 kg', qty: '1', unitPrice: overrides.net ?? gross }],
    ...overrides,
  };
}

/** The overrides for a discount whose last day is `dayCount` days from today. */
export function buildDiscountTerms(firm, percent = '2', dayCount = 1) {
  return { earlyPayDiscountPct: percent, earlyPayUntil: addDays(firm.getScope().today, dayCount) };
}

/** Sends one record per entry of `overridesList` through the supplier API, and returns each record with its `id`. */
export async function issueInvoices(server, firm, overridesList) {
  const records = overridesList.map((overrides) => buildInvoiceRecord(firm.getScope().today, overrides));
  assertBatchAccepted(await firm.supplierApi.importInvoices({ records }));
  const rows = await findInvoiceRows(
    server.database,
    firm.business.id,
    'number',
    records.map(({ number }) => number),
  );
  const idsByNumber = new Map(rows.map(({ id, number }) => [number, id]));
  return records.map((record) => ({ ...record, id: idsByNumber.get(record.number) }));
}

export async function issueInvoice(server, firm, overrides = {}) {
  const [invoice] = await issueInvoices(server, firm, [overrides]);
  return invoice;
}

export async function issueAnnualRebate(firm, date) {
  const rebate = { eventId: 'V-1', description: 'Annual rebate', amount: '75.00', currency: 'EUR', date };
  assertBatchAccepted(await firm.supplierApi.applyEvents({ records: [{ type: 'volume_discount', ...rebate }] }));
}
