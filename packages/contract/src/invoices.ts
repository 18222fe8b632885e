import { COLLECTION_METHODS, INVOICE_STATUSES, INVOICE_TABS, MAX_INVOICES_PER_RUN } from '@bank/domain';
import * as v from 'valibot';
import {
  createListSchema,
  createPageSchema,
  createTextSchema,
  cursorSchema,
  destinationSchema,
  idSchema,
  moneySchema,
} from './common';
import { defineProcedure, SESSION, TRUSTED_PHONE_WRITE } from './procedure';

/** A `PayableInvoice`: `calculateAmountDue` and `findInvoiceBlock` accept it. */
export const invoiceSummarySchema = v.object({
  id: v.string(),
  number: v.string(),
  issueDate: v.string(),
  dueDate: v.string(),
  status: v.picklist(INVOICE_STATUSES),
  gross: moneySchema,
  outstanding: moneySchema,
  discountTiers: v.array(v.object({ percent: v.string(), until: v.string(), base: moneySchema })),
  reservedByPaymentId: v.nullable(v.string()),
  collectionMethod: v.nullable(v.picklist(COLLECTION_METHODS)),
  /** A withdrawn invoice has nothing outstanding and is listed under Paid. */
  withdrawal: v.nullable(v.picklist(['voided', 'superseded'])),
});
export type InvoiceSummary = v.InferOutput<typeof invoiceSummarySchema>;

const invoiceLineSchema = v.object({
  sku: v.nullable(v.string()),
  description: v.string(),
  qty: v.string(),
  unit: v.nullable(v.string()),
  /** Exact decimal price of `baseQuantity` units. */
  unitPrice: v.nullable(v.string()),
  baseQuantity: v.string(),
  lineDiscount: moneySchema,
  total: moneySchema,
  /** Set when the price is above that of the last earlier invoice with this SKU. */
  priceIncrease: v.nullable(
    v.object({ invoiceId: v.string(), invoiceNumber: v.string(), previousUnitPrice: v.string(), percent: v.string() }),
  ),
});
export type InvoiceLine = v.InferOutput<typeof invoiceLineSchema>;

const invoiceReferenceSchema = v.object({ id: v.string(), number: v.string() });

export const invoiceDetailSchema = v.object({
  ...invoiceSummarySchema.entries,
  isDueDateAssumed: v.boolean(),
  net: moneySchema,
  vat: moneySchema,
  prepaid: moneySchema,
  rounding: moneySchema,
  payableAmount: moneySchema,
  paidAmount: moneySchema,
  paidParts: v.object({ cash: moneySchema, discount: moneySchema, credit: moneySchema, elsewhere: moneySchema }),
  paymentTermsText: v.nullable(v.string()),
  /** Where a payment of this invoice goes. */
  supplier: v.nullable(destinationSchema),
  /** An account that the invoice names although the operator has not recorded it. It is never paid. */
  unknownAccount: v.nullable(v.string()),

  supersededBy: v.nullable(invoiceReferenceSchema),
  supersedes: v.nullable(invoiceReferenceSchema),
  lines: v.array(invoiceLineSchema),
  payments: v.array(
    v.object({
      paymentId: v.string(),
      /** A "reserved" payment has not been sent and can be cancelled. */
      status: v.picklist(['reserved', 'dispatched', 'settled', 'reversed']),
      amount: moneySchema,
      discount: moneySchema,
      date: v.string(),
    }),
  ),
  /** Credit notes issued against this invoice and credit applied to it, oldest first. */
  credits: v.array(
    v.object({
      kind: v.picklist(['credit_note', 'applied_credit']),
      number: v.string(),
      amount: moneySchema,
      at: v.string(),
    }),
  ),
});
export type InvoiceDetail = v.InferOutput<typeof invoiceDetailSchema>;

const invoiceTotalsSchema = v.object({ invoiceCount: v.number(), outstanding: v.array(moneySchema) });

const invoiceOverviewSchema = v.object({
  hasInvoices: v.boolean(),
  open: invoiceTotalsSchema,
  overdue: invoiceTotalsSchema,
  queried: invoiceTotalsSchema,
  /** Discounts on payable invoices that decrease within 7 days, per date and currency, earliest first. */
  discountsAtRisk: v.array(v.object({ until: v.string(), amount: moneySchema, invoiceCount: v.number() })),
  unusedCredit: v.array(moneySchema),
  /** The account with a null `currency` receives every currency that has no account of its own. */
  supplierAccounts: v.array(v.object({ currency: v.nullable(v.string()), destination: destinationSchema })),
});
export type InvoiceOverview = v.InferOutput<typeof invoiceOverviewSchema>;

const invoiceListInputSchema = v.object({
  tab: v.optional(v.picklist(INVOICE_TABS), 'open'),
  /** Part of an invoice number. It covers all tabs. */
  search: v.optional(createTextSchema(0, 100), ''),
  /** The default is dueDate ascending, or issueDate descending for Paid and for a search. */
  sortBy: v.optional(v.picklist(['dueDate', 'issueDate', 'number', 'gross'])),
  sortDirection: v.optional(v.picklist(['asc', 'desc'])),
  cursor: cursorSchema,
});
export type InvoiceListInput = v.InferOutput<typeof invoiceListInputSchema>;

export const invoicesContract = {
  getOverview: defineProcedure(
    'GET',
    '/api/invoice-overview',
    SESSION,
    'Get unpaid totals, discounts at risk and unused credit',
  ).output(invoiceOverviewSchema),
  listInvoices: defineProcedure('GET', '/api/invoices', SESSION, 'List the invoices of a tab, or search all tabs')
    .input(invoiceListInputSchema)
    .output(createPageSchema(invoiceSummarySchema)),
  getInvoice: defineProcedure('GET', '/api/invoices/{invoiceId}', SESSION, 'Get an invoice with its lines and payments')
    .input(v.object({ invoiceId: idSchema }))
    .output(invoiceDetailSchema),
  applyCredit: defineProcedure(
    'POST',
    '/api/invoices/{invoiceId}/apply-credit',
    { ...TRUSTED_PHONE_WRITE, role: 'payer' },
    'Apply unused credit, oldest first, up to the amount due',
  )
    .input(v.object({ invoiceId: idSchema }))
    .output(v.object({ applied: moneySchema })),
  findInvoices: defineProcedure(
    'POST',
    '/api/invoice-lookups',
    SESSION,
    'Get the current figures of selected invoices; unknown ids are omitted',
  )
    .input(v.object({ invoiceIds: createListSchema(idSchema, 0, MAX_INVOICES_PER_RUN) }))
    .output(v.array(invoiceSummarySchema)),
};
