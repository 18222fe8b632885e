import { parseQrPayload } from '@bank/domain';
import type { Selectable, Updateable } from 'kysely';
import { ApiError } from '../../errors/apiError';
import type { Schema, Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { CoreDependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { limitFailures } from '../auth/rateLimits';
import { hashSecret } from '../auth/secrets';
import { recordSecurityEvent } from '../auth/securityEvents';

export type QrCodeRecord = Selectable<Schema['qrCodes']>;

export interface QrCodeTransition<Result> {
  changes: Updateable<Schema['qrCodes']> & Pick<QrCodeRecord, 'status'>;
  result: Result;
}

export function createExpiredCodeError(): ApiError {
  return new ApiError('QR_CODE_EXPIRED', 'code is expired or used');
}

async function lockQrCode(
  transaction: Transaction,
  session: Session,
  { kind, code }: { kind: QrCodeRecord['kind'] | null; code: string },
  expectedStatus: QrCodeRecord['status'],
): Promise<QrCodeRecord> {
  const record = await transaction
    .selectFrom('qrCodes')
    .selectAll()
    .where('codeHash', '=', hashSecret(code))
    .forUpdate()
    .executeTakeFirst();
  if (!record || (kind && kind !== record.kind)) throw new ApiError('QR_CODE_UNKNOWN', 'code does not exist');
  if (record.status !== expectedStatus || record.expiresAt <= session.now) throw createExpiredCodeError();
  if (record.businessId !== null && record.businessId !== session.businessId)
    throw new ApiError('QR_CODE_FOREIGN', 'code belongs to another business');
  return record;
}

/**
 * Moves the code in `codeText` on from `expectedStatus`, under a row lock and the limit on failed scans.
 * If `decideTransition` throws, the code remains usable.
 */
export async function transitionQrCode<Result>(
  dependencies: CoreDependencies,
  session: Session,
  codeText: string,
  expectedStatus: QrCodeRecord['status'],
  decideTransition: (
    record: QrCodeRecord,
    transaction: Transaction,
  ) => QrCodeTransition<Result> | Promise<QrCodeTransition<Result>>,
): Promise<Result> {
  const { database } = dependencies;
  const userId = session.user.id;
  const payload = parseQrPayload(codeText);
  if (!payload.ok) throw new ApiError(payload.errorCode, 'code is not a sign-in or approval code');

  const { qrCodeId, result } = await limitFailures(database, 'failedScansPerUser', userId, session.now, () =>
    runInTransaction(database, async (transaction) => {
      const record = await lockQrCode(transaction, session, payload.value, expectedStatus);
      const { changes, result } = await decideTransition(record, transaction);
      await transaction.updateTable('qrCodes').set(changes).where('id', '=', record.id).execute();
      const { id: qrCodeId, kind, orderId, browser } = record;
      await recordSecurityEvent(transaction, session, userId, `qr_code.${changes.status}`, {
        qrCodeId,
        kind,
        orderId,
        browser,
      });
      return { qrCodeId, result };
    }).catch(async (error: unknown) => {
      if (error instanceof ApiError)
        await recordSecurityEvent(database, session, userId, 'qr_code.refused', { reason: error.code });
      throw error;
    }),
  );
  dependencies.changes.publishChange(qrCodeId);
  return result;
}
