import type { SubmissionResult } from '@bank/contract';
import type { Expression } from 'kysely';
import { aggregateRows, matchAnyParameter } from '../../database/expressions';
import type { Database } from '../../database/schema';
import { ApiError } from '../../errors/apiError';
import type { Session } from '../../scope';
import type { SignedInput } from './guards';
import type { OrderInput } from './quoteOrder';
import type { NewPayment } from './writePayments';

export type SubmissionInput = OrderInput & SignedInput & { attemptId: string };

/** A submission whose signature has been verified. */
export interface Submission {
  session: Session;
  input: SubmissionInput;
  contentHash: string;
}

export type ExistingOrder = Pick<NewPayment, 'id' | 'status' | 'createdBy' | 'contentHash' | 'isApprovalRequired'> & {
  abandonedAttemptIds?: string[];
};

const ORDER_COLUMNS = [
  'id',
  'status',
  'createdBy',
  'contentHash',
  'isApprovalRequired',
  'abandonedAttemptIds',
] as const;

/** Reads by id alone, because an id that another business uses is taken too. */
export function buildExistingOrderRead(database: Database, orderIds: Expression<string[]>) {
  return aggregateRows(
    database.selectFrom('payments').select(ORDER_COLUMNS).where('id', '=', matchAnyParameter(orderIds)),
    ORDER_COLUMNS,
  );
}

export function toSubmissionResult(orderId: string, needsApproval: boolean): SubmissionResult {
  return { orderId, status: needsApproval ? 'pending_approval' : 'submitted' };
}

/** Returns the first result of a repeated submission, or null when the order id is free or names the user's own draft. */
export function findFirstResult(
  { session, input, contentHash }: Submission,
  existingOrders: readonly ExistingOrder[],
): SubmissionResult | null {
  const existing = existingOrders.find(({ id }) => id === input.orderId);
  if (!existing) return null;
  if (existing.contentHash === contentHash) return toSubmissionResult(input.orderId, existing.isApprovalRequired);
  if (existing.status !== 'draft' || existing.createdBy !== session.user.id) {
    throw new ApiError('PAYMENT_ID_CONFLICT', `orderId ${input.orderId} is already used for other content`);
  }
  if (existing.abandonedAttemptIds?.includes(input.attemptId)) {
    throw new ApiError('SUBMISSION_ABANDONED', `attemptId ${input.attemptId} was resolved as not accepted`);
  }
  return null;
}
