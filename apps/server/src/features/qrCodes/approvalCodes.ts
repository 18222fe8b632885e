import type { QrCode, QrCodeStatus, ScanResult } from '@bank/contract';
import { canDecidePayment } from '@bank/domain';
import { ApiError, createNotFoundError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { assertRole } from '../auth/permissions';
import { consumeRateLimit } from '../auth/rateLimits';
import { findOrderState } from '../payments/orders';
import { insertQrCode } from './insertQrCode';
import type { QrCodeTransition } from './transitionQrCode';

function createNotPendingError(orderId: string): ApiError {
  return new ApiError('PAYMENT_NOT_PENDING', `orderId ${orderId} is neither a draft nor pending approval`);
}

export async function createApprovalCode(
  database: Database,
  { businessId, user, now }: Session,
  orderId: string,
): Promise<QrCode> {
  const order = await findOrderState(database, businessId, orderId);
  if (!order) throw createNotFoundError('orderId', orderId);
  if (order.status === 'decided') throw createNotPendingError(orderId);
  await consumeRateLimit(database, 'approvalCodesPerUser', user.id, now);
  return insertQrCode(database, { kind: 'approve', businessId, orderId }, now);
}

/** A code only opens the order on the phone, so it ends as "scanned". The decision is the status of the order. */
export async function getApprovalCodeStatus(
  database: Database,
  { businessId, now }: Session,
  qrCodeId: string,
): Promise<QrCodeStatus> {
  const { status, expiresAt } = await database
    .selectFrom('qrCodes')
    .select(['status', 'expiresAt'])
    .where('businessId', '=', businessId)
    .where('id', '=', qrCodeId)
    .where('kind', '=', 'approve')
    .executeTakeFirstOrThrow(() => createNotFoundError('qrCodeId', qrCodeId));
  return status === 'pending' && expiresAt <= now ? 'expired' : status;
}

export async function decideApprovalScan(
  database: Database,
  session: Session,
  orderId: string,
): Promise<QrCodeTransition<ScanResult>> {
  const order = await findOrderState(database, session.businessId, orderId);
  if (!order || order.status === 'decided') throw createNotPendingError(orderId);
  const isDraft = order.status === 'draft';
  if (isDraft && order.createdBy !== session.user.id)
    throw new ApiError('NOT_DRAFT_CREATOR', `orderId ${orderId} is the draft of another user`);
  assertRole(session, isDraft ? 'payer' : 'approver');
  if (!isDraft && !canDecidePayment(session.user, order.createdBy))
    throw new ApiError('OWN_PAYMENT', `orderId ${orderId} cannot be decided by its creator`);
  return { changes: { status: 'scanned' }, result: { action: isDraft ? 'sign_draft' : 'decide_order', orderId } };
}
