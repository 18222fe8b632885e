import { ApiError } from '../../errors/apiError';
import type { Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { CoreDependencies } from '../../dependencies';
import type { Session } from '../../scope';
import { revokeOtherDevices } from './devices';
import type { AuthInput } from './inputs';
import { checkCredential } from './lockout';
import { hashPassword, verifyPassword } from './passwords';
import { createActor, recordSecurityEvent } from './securityEvents';
import { revokeOtherSessions } from './sessions';
import { getUserRecord, lockUser, type UserRecord } from './userRecords';

/** Stores the password of a locked `user`, voids any setup code and unlinks every device but `retainedDeviceId`. */
export async function replacePassword(
  transaction: Transaction,
  user: UserRecord,
  { passwordHash, retainedDeviceId }: { passwordHash: string; retainedDeviceId: string | null },
  now: Date,
): Promise<void> {
  const actor = createActor(user, now);
  await transaction.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  await transaction.deleteFrom('passwordSetupCodes').where('userId', '=', user.id).execute();
  await recordSecurityEvent(transaction, actor, user.id, 'user.password_changed', { retainedDeviceId });
  await revokeOtherDevices(transaction, actor, user.id, retainedDeviceId);
}

export async function changePassword(
  dependencies: CoreDependencies,
  session: Session,
  { currentPassword, newPassword }: AuthInput<'changePassword'>,
  address: string,
): Promise<void> {
  const { database } = dependencies;
  const user = await getUserRecord(database, session.businessId, session.user.id);
  await checkCredential(dependencies, { username: user.username, user, credential: 'password', address }, () =>
    verifyPassword(user.passwordHash, currentPassword),
  );
  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(database, async (transaction) => {
    const lockedUser = await lockUser(transaction, user.businessId, user.id);
    if (lockedUser.passwordHash !== user.passwordHash)
      throw new ApiError('INVALID_CREDENTIALS', 'currentPassword was changed by a concurrent request');
    await replacePassword(
      transaction,
      user,
      { passwordHash, retainedDeviceId: session.device?.id ?? null },
      session.now,
    );
    await revokeOtherSessions(transaction, session);
  });
}
