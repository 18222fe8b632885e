import { RUN_REASONS } from '@bank/domain';
import * as v from 'valibot';
import { accountSchema } from './accounts';
import {
  createPageSchema,
  createStringSchema,
  cursorSchema,
  dateSchema,
  emptySchema,
  idSchema,
  moneyInputSchema,
  moneySchema,
  signatureSchema,
} from './common';
import { invoiceSummarySchema } from './invoices';
import { payeeVerificationSchema } from './payees';
import { instructionSchema, paymentDetailSchema, paymentSummarySchema, quoteSchema } from './paymentSchemas';
import { defineProcedure, PHONE_WRITE, SESSION, SESSION_WRITE, TRUSTED_PHONE_WRITE } from './procedure';

/** `signedPayload` is the result of `buildPaymentSigningPayload` for the figures that the user saw. */
export const signatureEntries = { signedPayload: createStringSchema(256 * 1024), signature: signatureSchema };

/** The client generates `orderId`. It is the idempotency key, and the id of the order's first payment. */
const orderEntries = { orderId: idSchema, instruction: instructionSchema };

const reviewSchema = v.object({
  quote: quoteSchema,
  sourceAccount: accountSchema,
  /** Discount that paying today would earn and the chosen date does not. */
  lostDiscount: moneySchema,
  hasSufficientFunds: v.boolean(),
  isApprovalRequired: v.boolean(),
  /** Users who could approve. When approval is required and this is empty, only a draft can be saved. */
  approverNames: v.array(v.string()),
  /** Set for an EU payment. */
  payeeVerification: v.nullable(payeeVerificationSchema),
});
export type PaymentReview = v.InferOutput<typeof reviewSchema>;

const submissionResultSchema = v.object({ orderId: v.string(), status: v.picklist(['pending_approval', 'submitted']) });
export type SubmissionResult = v.InferOutput<typeof submissionResultSchema>;

const runSuggestionSchema = v.object({
  available: moneySchema,
  /** Debit of pending and scheduled payments from the account. */
  committed: moneySchema,
  budget: moneySchema,
  unusedCredit: moneySchema,
  items: v.array(v.object({ invoice: invoiceSummarySchema, reason: v.picklist(RUN_REASONS) })),
});
export type RunSuggestion = v.InferOutput<typeof runSuggestionSchema>;

export const PAYMENT_FILTERS = ['all', 'drafts', 'in_progress', 'executed', 'not_paid'] as const;
export type PaymentFilter = (typeof PAYMENT_FILTERS)[number];

export const paymentsContract = {
  listPayments: defineProcedure('GET', '/api/payments', SESSION, 'List payments and drafts, newest first')
    .input(v.object({ filter: v.optional(v.picklist(PAYMENT_FILTERS), 'all'), cursor: cursorSchema }))
    .output(createPageSchema(paymentSummarySchema)),
  getPayment: defineProcedure(
    'GET',
    '/api/payments/{paymentId}',
    SESSION,
    'Get a payment with its invoices and history',
  )
    .input(v.object({ paymentId: idSchema }))
    .output(paymentDetailSchema),
  cancelPayment: defineProcedure(
    'POST',
    '/api/payments/{paymentId}/cancel',
    PHONE_WRITE,
    'Cancel a payment, or every payment of its order, before it is sent',
  )
    .input(v.object({ paymentId: idSchema, scope: v.optional(v.picklist(['payment', 'order']), 'payment') }))
    .output(emptySchema),
  suggestRun: defineProcedure(
    'POST',
    '/api/run-suggestions',
    { ...SESSION, role: 'payer' },
    'Suggest which invoices to pay today',
  )
    .input(v.object({ sourceAccountId: idSchema, cashToKeep: moneyInputSchema, nextRunDate: dateSchema }))
    .output(runSuggestionSchema),
  listOrderPayments: defineProcedure('GET', '/api/orders/{orderId}', SESSION, 'List the payments of an order')
    .input(v.object({ orderId: idSchema }))
    .output(v.array(paymentSummarySchema)),
  reviewOrder: defineProcedure(
    'POST',
    '/api/orders/{orderId}/review',
    { ...SESSION, role: 'payer' },
    'Compute the figures to sign and verify the payee',
  )
    .input(v.object(orderEntries))
    .output(reviewSchema),
  saveDraft: defineProcedure(
    'PUT',
    '/api/orders/{orderId}/draft',
    { ...SESSION_WRITE, role: 'payer' },
    'Create or replace a draft',
  )
    .input(v.object(orderEntries))
    .output(emptySchema),
  discardDraft: defineProcedure(
    'DELETE',
    '/api/orders/{orderId}/draft',
    { ...SESSION_WRITE, role: 'payer' },
    "Discard the user's own draft",
  )
    .input(v.object({ orderId: idSchema }))
    .output(emptySchema),
  submitOrder: defineProcedure(
    'POST',
    '/api/orders/{orderId}/submit',
    { ...TRUSTED_PHONE_WRITE, role: 'payer' },
    'Submit a signed order, all or nothing; a repeat returns the first result',
  )
    .input(v.object({ ...orderEntries, attemptId: idSchema, ...signatureEntries }))
    .output(submissionResultSchema),
  resolveSubmission: defineProcedure(
    'POST',
    '/api/orders/{orderId}/resolve',
    PHONE_WRITE,
    'After a lost response: report that the order was accepted, or keep it as a draft and refuse attemptId from now on',
  )
    .input(v.object({ ...orderEntries, attemptId: idSchema }))
    .output(v.object({ isAccepted: v.boolean() })),
};
