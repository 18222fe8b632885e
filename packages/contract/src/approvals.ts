import { PAYMENT_TYPES } from '@bank/domain';
import * as v from 'valibot';
import { accountSchema } from './accounts';
import {
  createPageSchema,
  createTextSchema,
  cursorSchema,
  destinationSchema,
  emptySchema,
  idSchema,
  moneySchema,
  userReferenceSchema,
} from './common';
import { payeeVerificationSchema } from './payees';
import { signatureEntries } from './payments';
import { quoteSchema } from './paymentSchemas';
import { defineProcedure, PHONE_WRITE, SESSION, TRUSTED_PHONE_WRITE } from './procedure';

export const MAX_REJECTION_REASON_LENGTH = 500;

const approvalSummarySchema = v.object({
  orderId: v.string(),
  type: v.picklist(PAYMENT_TYPES),
  createdBy: userReferenceSchema,
  createdAt: v.string(),
  destination: destinationSchema,
  /** The total if approved today. It exceeds `submittedTotal` when a discount has lapsed. */
  total: moneySchema,
  submittedTotal: moneySchema,
  executionDate: v.string(),
  paymentCount: v.number(),
  invoiceCount: v.number(),
  /** Discount that is lost unless the order is approved by `until`. */
  discountAtRisk: v.nullable(v.object({ until: v.string(), amount: moneySchema })),
  canDecide: v.boolean(),
});
export type ApprovalSummary = v.InferOutput<typeof approvalSummarySchema>;

const approvalDetailSchema = v.object({
  ...approvalSummarySchema.entries,
  /** The figures that the approver signs. */
  quote: quoteSchema,
  sourceAccount: accountSchema,
  hasSufficientFunds: v.boolean(),
  /** The business has never paid this account: the payee is new, or was paid at another account. */
  payeeAccountFlag: v.nullable(v.picklist(['new', 'changed'])),
  payeeVerification: v.nullable(payeeVerificationSchema),
});
export type ApprovalDetail = v.InferOutput<typeof approvalDetailSchema>;

export const approvalsContract = {
  listApprovals: defineProcedure('GET', '/api/approvals', SESSION, 'List pending orders, oldest first')
    .input(v.object({ cursor: cursorSchema }))
    .output(createPageSchema(approvalSummarySchema)),
  countApprovals: defineProcedure(
    'GET',
    '/api/approval-counts',
    SESSION,
    'Count pending orders, and those that the user can decide',
  ).output(v.object({ pendingCount: v.number(), decidableCount: v.number(), totals: v.array(moneySchema) })),
  getApproval: defineProcedure(
    'GET',
    '/api/approvals/{orderId}',
    SESSION,
    'Get a pending order; PAYMENT_NOT_PENDING once it is decided',
  )
    .input(v.object({ orderId: idSchema }))
    .output(approvalDetailSchema),
  approveOrder: defineProcedure(
    'POST',
    '/api/approvals/{orderId}/approve',
    { ...TRUSTED_PHONE_WRITE, role: 'approver' },
    'Approve with a signature',
  )
    .input(v.object({ orderId: idSchema, ...signatureEntries }))
    .output(emptySchema),
  rejectOrder: defineProcedure(
    'POST',
    '/api/approvals/{orderId}/reject',
    { ...PHONE_WRITE, role: 'approver' },
    'Reject with an optional reason',
  )
    .input(v.object({ orderId: idSchema, reason: v.optional(createTextSchema(0, MAX_REJECTION_REASON_LENGTH), '') }))
    .output(emptySchema),
};
