import { COLLECTION_METHODS, QUERY_STATUSES } from '@bank/domain';
import * as v from 'valibot';
import {
  createListSchema,
  createPageSchema,
  createTextSchema,
  cursorSchema,
  dateSchema,
  idSchema,
  moneySchema,
} from './common';
import { batchResultSchema, createBatchSchema, currencyTextSchema, decimalSchema } from './integrationSchemas';
import { invoiceQuerySchema, replyEntries } from './invoiceQueries';
import { defineProcedure, type AccessPolicy } from './procedure';

export const MAX_INVOICE_LINES = 10_000;
export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;
export const MAX_DOCUMENTS_PER_REQUEST = 200;

const SUPPLIER: AccessPolicy = { access: 'supplier' };
const SUPPLIER_WRITE: AccessPolicy = { access: 'supplier', publishesChange: true };

const numberSchema = createTextSchema(1, 200);

const lineRecordSchema = v.object({
  sku: v.nullish(createTextSchema(0, 200), null),
  description: createTextSchema(0, 20_000),
  qty: decimalSchema,
  unit: v.nullish(createTextSchema(0, 50), null),
  unitPrice: v.nullish(decimalSchema, null),
  baseQuantity: v.nullish(decimalSchema, '1'),
  /** An amount that `total` already deducts. */
  lineDiscount: v.nullish(decimalSchema, '0'),
  /** The default is qty × unitPrice ÷ baseQuantity − lineDiscount. */
  total: v.nullish(decimalSchema, null),
});

export const invoiceRecordSchema = v.object({
  /** When given, it must be the business of the API key. */
  businessId: v.nullish(idSchema, null),
  documentType: v.nullish(v.picklist(['invoice', 'credit_note', 'correction']), 'invoice'),
  number: numberSchema,
  /** The invoice that a credit note reduces or a correction supersedes. */
  referencedNumber: v.nullish(numberSchema, null),
  issueDate: dateSchema,
  dueDate: v.nullish(dateSchema, null),
  currency: currencyTextSchema,
  net: decimalSchema,
  vat: decimalSchema,
  gross: decimalSchema,
  prepaid: v.nullish(decimalSchema, '0'),
  rounding: v.nullish(decimalSchema, '0'),
  /** The default is gross − prepaid + rounding. */
  payableAmount: v.nullish(decimalSchema, null),
  earlyPayDiscountPct: v.nullish(decimalSchema, null),
  earlyPayUntil: v.nullish(dateSchema, null),
  discountTiers: v.nullish(
    createListSchema(
      v.object({ percent: decimalSchema, until: dateSchema, baseAmount: v.nullish(decimalSchema, null) }),
      0,
      50,
    ),
    [],
  ),
  paymentTermsText: v.nullish(createTextSchema(0, 20_000), null),
  collectionMethod: v.nullish(v.picklist(COLLECTION_METHODS), null),
  /** Accounts that the invoice names. They are compared with the recorded ones and never paid. */
  statedAccounts: v.nullish(createListSchema(createTextSchema(1, 100), 0, 50), []),
  lines: v.nullish(createListSchema(lineRecordSchema, 0, MAX_INVOICE_LINES), []),
});
export type InvoiceRecordInput = v.InferInput<typeof invoiceRecordSchema>;
export type InvoiceRecord = v.InferOutput<typeof invoiceRecordSchema>;

/** `eventId` is the supplier's own identifier and makes the event idempotent. */
const amountEventEntries = {
  eventId: numberSchema,
  amount: decimalSchema,
  currency: currencyTextSchema,
  date: dateSchema,
};

export const feedEventSchema = v.variant('type', [
  v.object({ type: v.literal('void'), invoiceNumber: numberSchema }),
  v.object({ type: v.literal('external_payment'), invoiceNumber: numberSchema, ...amountEventEntries }),
  v.object({ type: v.literal('volume_discount'), description: createTextSchema(1, 200), ...amountEventEntries }),
]);
export type FeedEvent = v.InferOutput<typeof feedEventSchema>;

const remittanceSchema = v.object({
  paymentId: v.string(),
  status: v.picklist(['executed', 'returned']),
  executionDate: v.string(),
  reference: v.string(),
  amount: moneySchema,
  allocations: v.array(v.object({ invoiceNumber: v.string(), amount: moneySchema, discount: moneySchema })),
});
export type Remittance = v.InferOutput<typeof remittanceSchema>;

export const supplierContract = {
  importInvoices: defineProcedure(
    'POST',
    '/supplier/invoices',
    SUPPLIER_WRITE,
    'Create or update invoices, corrections and credit notes',
  )
    .input(createBatchSchema(invoiceRecordSchema))
    .output(batchResultSchema),
  importDocuments: defineProcedure(
    'POST',
    '/supplier/documents',
    SUPPLIER_WRITE,
    'Import UBL, CII and Factur-X documents from multipart fields named "files"',
  )
    .input(v.object({ files: v.union([v.file(), createListSchema(v.file(), 0, MAX_DOCUMENTS_PER_REQUEST)]) }))
    .output(batchResultSchema),
  applyEvents: defineProcedure(
    'POST',
    '/supplier/events',
    SUPPLIER_WRITE,
    'Void invoices, report payments made elsewhere and post volume discounts',
  )
    .input(createBatchSchema(feedEventSchema))
    .output(batchResultSchema),
  listQueries: defineProcedure('GET', '/supplier/queries', SUPPLIER, 'List queries, newest first')
    .input(v.object({ status: v.optional(v.picklist(QUERY_STATUSES)), cursor: cursorSchema }))
    .output(createPageSchema(invoiceQuerySchema)),
  answerQuery: defineProcedure('POST', '/supplier/queries/{queryId}/replies', SUPPLIER_WRITE, 'Answer a query')
    .input(v.object({ ...replyEntries, author: createTextSchema(1, 100) }))
    .output(invoiceQuerySchema),
  closeQuery: defineProcedure('POST', '/supplier/queries/{queryId}/close', SUPPLIER_WRITE, 'Close a query')
    .input(v.object({ queryId: idSchema }))
    .output(invoiceQuerySchema),
  listRemittances: defineProcedure(
    'GET',
    '/supplier/remittances',
    SUPPLIER,
    'List executed and returned invoice payments, newest first',
  )
    .input(v.object({ reference: v.optional(createTextSchema(1, 200)), cursor: cursorSchema }))
    .output(createPageSchema(remittanceSchema)),
};
