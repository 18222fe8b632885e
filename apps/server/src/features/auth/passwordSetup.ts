import type { SmsChallenge } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import type { BusinessScope } from '../../scope';
import { setInitialLanguage } from '../preferences/preferences';
import type { AuthInput } from './inputs';
import { completeChallenge, type DeviceLinked } from './linkDevice';
import { checkCredential, resetLockout } from './lockout';
import { hashPassword, verifyPassword } from './passwords';
import { createRandomCode, normalizeNumericCode } from './secrets';
import { recordSecurityEvent } from './securityEvents';
import { deleteSmsChallenge, startSmsChallenge, verifySmsCode } from './smsChallenges';
import { addSeconds, SECONDS_PER_DAY } from './time';
import { findActiveUser, lockUser } from './userRecords';

const SETUP_CODE_LENGTH = 12;
const SETUP_CODE_LIFETIME_SECONDS = 3 * SECONDS_PER_DAY;

/** Replaces any earlier code and ends a lockout. The present password and devices remain valid until the code is used. */
export async function issuePasswordSetupCode(
  database: Database,
  scope: BusinessScope,
  userId: string,
): Promise<{ setupCode: string; expiresAt: Date }> {
  const code = createRandomCode(SETUP_CODE_LENGTH);
  const codeHash = await hashPassword(code);
  const expiresAt = addSeconds(scope.now, SETUP_CODE_LIFETIME_SECONDS);
  await runInTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, scope.businessId, userId);
    if (!user.isActive) throw new ApiError('CONFLICT', `username ${user.username} is deactivated`);
    await transaction
      .insertInto('passwordSetupCodes')
      .values({ userId, businessId: scope.businessId, codeHash, expiresAt })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ codeHash, expiresAt }))
      .execute();
    await deleteSmsChallenge(transaction, user);
    await resetLockout(transaction, user.username);
    await recordSecurityEvent(transaction, scope, userId, 'user.setup_code_issued', { expiresAt });
  });
  return { setupCode: code.replace(/\d{4}(?=\d)/g, '$&-'), expiresAt };
}

async function findSetupCodeHash(database: Database, username: string, now: Date): Promise<string | undefined> {
  const setupCode = await database
    .selectFrom('passwordSetupCodes')
    .innerJoin('users', 'users.id', 'passwordSetupCodes.userId')
    .select('codeHash')
    .where('username', '=', username)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return setupCode?.codeHash;
}

export async function startPasswordSetup(
  dependencies: Dependencies,
  { username, setupCode, language }: AuthInput<'startPasswordSetup'>,
  address: string,
): Promise<SmsChallenge> {
  const { database, clock } = dependencies;
  const candidate = await findActiveUser(database, username);
  const codeHash = await findSetupCodeHash(database, username, clock.getNow());
  const user = await checkCredential(
    dependencies,
    { username, user: candidate, credential: 'setup_code', address },
    () => verifyPassword(codeHash, normalizeNumericCode(setupCode)),
  );
  if (language) await setInitialLanguage(database, user.businessId, user.id, language);
  return startSmsChallenge(dependencies, user, 'set_password');
}

/** Sets the password, revokes every device and session, and links the calling phone. */
export async function completePasswordSetup(
  dependencies: Dependencies,
  input: AuthInput<'completePasswordSetup'>,
  address: string,
): Promise<DeviceLinked> {
  const challenge = await verifySmsCode(dependencies, input, 'set_password', address);
  const passwordHash = await hashPassword(input.newPassword);
  return completeChallenge(dependencies, challenge, { ...input, passwordHash }, address);
}
