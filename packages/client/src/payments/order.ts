import { instructionSchema, type Account, type PaymentDetail, type PaymentReview } from '@bank/contract';
import {
  getLaterDate,
  hasSufficientFunds,
  type AmountErrorCode,
  type PaymentInstruction,
  type PaymentQuote,
  type QuoteErrorCode,
  type QuoteResult,
} from '@bank/domain';
import * as v from 'valibot';

/** `orderId` is the idempotency key. A form generates it once, and its draft keeps it. */
export interface Order {
  orderId: string;
  instruction: PaymentInstruction;
}

export const orderSchema = v.object({ orderId: v.string(), instruction: instructionSchema });

/** The initial content of a form. `orderId` is null when the form starts a new order. */
export interface OrderTemplate {
  paymentId: string;
  orderId: string | null;
  instruction: PaymentInstruction;
}

/** What a form shows before the server has seen it. */
export interface OrderPreview {
  /** Null while the input is incomplete. An order with an `errorCode` can still be saved as a draft. */
  order: Order | null;
  quote: PaymentQuote | null;
  errorCode: QuoteErrorCode | AmountErrorCode | 'INSUFFICIENT_FUNDS' | null;
}

export const EMPTY_PREVIEW: OrderPreview = { order: null, quote: null, errorCode: null };

export function createPreview(order: Order, result: QuoteResult, sourceAccount: Account): OrderPreview {
  if (!result.ok) return { order, quote: null, errorCode: result.errorCode };
  const isCovered = hasSufficientFunds(sourceAccount.available, result.value.totalDebit);
  return { order, quote: result.value, errorCode: isCovered ? null : 'INSUFFICIENT_FUNDS' };
}

/** Reopens a draft under its own id, or copies a payment that did not go through. A past date becomes `today`. */
export function toOrderTemplate(payment: PaymentDetail, today: string): OrderTemplate | null {
  const { id, orderId, status, instruction } = payment;
  if (!instruction) return null;
  return {
    paymentId: id,
    orderId: status === 'draft' ? orderId : null,
    instruction: { ...instruction, executionDate: getLaterDate(instruction.executionDate, today) },
  };
}

/** Returns the reason why the server would refuse the reviewed order, or null. */
export function findReviewBlock(review: PaymentReview): 'INSUFFICIENT_FUNDS' | 'NO_APPROVER' | null {
  if (review.isApprovalRequired && review.approverNames.length === 0) return 'NO_APPROVER';
  return review.hasSufficientFunds ? null : 'INSUFFICIENT_FUNDS';
}
