import {
  MAX_INVOICES_PER_RUN,
  PAYMENT_FAILURE_CODES,
  PAYMENT_STATUSES,
  PAYMENT_TYPES,
  type PaymentQuote,
} from '@bank/domain';
import * as v from 'valibot';
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  destinationSchema,
  idSchema,
  moneyInputSchema,
  moneySchema,
  userReferenceSchema,
} from './common';

export const instructionSchema = v.variant('kind', [
  v.object({
    kind: v.picklist(['invoices', 'run']),
    sourceAccountId: idSchema,
    executionDate: dateSchema,
    items: createListSchema(
      v.object({ invoiceId: idSchema, amount: v.nullish(moneyInputSchema, null) }),
      1,
      MAX_INVOICES_PER_RUN,
    ),
  }),
  v.object({
    kind: v.literal('transfer'),
    sourceAccountId: idSchema,
    executionDate: dateSchema,
    payeeId: idSchema,
    amount: moneyInputSchema,
    reference: createTextSchema(0, 500),
  }),
]);

const allocationSchema = v.object({
  invoiceId: v.string(),
  invoiceNumber: v.string(),
  amount: moneySchema,
  discount: moneySchema,
});

export const quoteSchema = v.object({
  payments: v.array(
    v.object({
      paymentId: v.string(),
      type: v.picklist(PAYMENT_TYPES),
      sourceAccountId: v.string(),
      destination: destinationSchema,
      amount: moneySchema,
      fee: moneySchema,
      debit: moneySchema,
      executionDate: v.string(),
      reference: v.string(),
      allocations: v.array(allocationSchema),
    }),
  ),
  total: moneySchema,
  discount: moneySchema,
  fee: moneySchema,
  totalDebit: moneySchema,
  conversion: v.nullable(v.object({ rate: v.string(), rateDate: v.string(), isStale: v.boolean() })),
}) satisfies v.GenericSchema<PaymentQuote>;

export const paymentSummarySchema = v.object({
  id: v.string(),
  orderId: v.string(),
  type: v.picklist(PAYMENT_TYPES),
  status: v.picklist(PAYMENT_STATUSES),
  /** A "submitted" payment reads "Scheduled" when this is true, and otherwise "Processing". */
  isScheduled: v.boolean(),
  /** True while the payment is pending or submitted and has not been sent. */
  isCancellable: v.boolean(),
  createdBy: userReferenceSchema,
  createdAt: v.string(),
  sourceAccountId: v.string(),
  destination: destinationSchema,
  amount: moneySchema,
  executionDate: v.string(),
  reference: v.string(),
  invoiceCount: v.number(),
  /** Early-payment discount on the invoices. */
  discount: moneySchema,
  failure: v.nullable(
    v.object({
      code: v.picklist(PAYMENT_FAILURE_CODES),
      /** The bank's own wording. */
      detail: v.nullable(v.string()),
      /** The payment was executed, and the receiving bank sent the money back. */
      isReturned: v.boolean(),
    }),
  ),
});
export type PaymentSummary = v.InferOutput<typeof paymentSummarySchema>;

export const PAYMENT_EVENT_TYPES = [
  'drafted',
  'recalculated',
  'sent_for_approval',
  'submitted',
  'approved',
  'rejected',
  'cancelled',
  'cancelled_by_invoice_change',
  'dispatched',
  'executed',
  'failed',
  'returned',
] as const;
export type PaymentEventType = (typeof PAYMENT_EVENT_TYPES)[number];

export const paymentDetailSchema = v.object({
  ...paymentSummarySchema.entries,
  fee: moneySchema,
  /** Converted amount plus fee. Null for a draft. */
  debit: v.nullable(moneySchema),
  isDebitEstimated: v.boolean(),
  /** Units of the payment currency per unit of the source currency. */
  fxRate: v.nullable(v.string()),
  approvedBy: v.nullable(userReferenceSchema),
  processorRef: v.nullable(v.string()),
  allocations: v.array(allocationSchema),
  /** Set for a draft, to reopen it, and for a payment that did not go through, to start it again. */
  instruction: v.nullable(instructionSchema),
  history: v.array(
    v.object({
      type: v.picklist(PAYMENT_EVENT_TYPES),
      at: v.string(),
      actorName: v.nullable(v.string()),
      note: v.nullable(v.string()),
    }),
  ),
});
export type PaymentDetail = v.InferOutput<typeof paymentDetailSchema>;
