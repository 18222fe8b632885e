import { LOCKOUT_SECONDS, MAX_FAILED_SIGN_INS } from '@bank/domain';
import { sql } from 'kysely';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { CoreDependencies } from '../../dependencies';
import { limitFailures } from './rateLimits';
import { hashSecret } from './secrets';
import { NIL_UUID, recordSecurityEvent } from './securityEvents';
import { addSeconds, countSecondsUntil } from './time';
import type { UserRecord } from './userRecords';

/** Failures for unknown usernames are audited under this subject, so that they run the same statements. */
const UNKNOWN_USER = { id: NIL_UUID, businessId: NIL_UUID };

const errorsByCredential = {
  password: ['INVALID_CREDENTIALS', 'username or password is wrong'],
  setup_code: ['INVALID_CREDENTIALS', 'username or setupCode is wrong or expired'],
  sms_code: ['INVALID_SMS_CODE', 'smsCode is wrong'],
  device_key: ['INVALID_SIGNATURE', 'signature does not match the device key'],
} as const;

interface SignInAttempt {
  username: string;
  user: UserRecord | undefined;
  credential: keyof typeof errorsByCredential;
  address: string;
}

/** Counts an attempt as failed in advance and returns the count. The first attempt after a lockout counts as 1. */
async function reserveAttempt(database: Database, usernameHash: Buffer, now: Date): Promise<number> {
  const counter = await database
    .insertInto('signInAttempts')
    .values({ usernameHash, attemptCount: 1, lastAttemptAt: now })
    .onConflict((conflict) =>
      conflict
        .column('usernameHash')
        .doUpdateSet({
          attemptCount: sql`sign_in_attempts.attempt_count % ${MAX_FAILED_SIGN_INS} + 1`,
          lastAttemptAt: now,
        })
        .where((builder) =>
          builder.or([
            builder('signInAttempts.attemptCount', '<', MAX_FAILED_SIGN_INS),
            builder('signInAttempts.lastAttemptAt', '<=', addSeconds(now, -LOCKOUT_SECONDS)),
          ]),
        ),
    )
    .returning('attemptCount')
    .executeTakeFirst();
  if (counter) return counter.attemptCount;

  const lockout = await database
    .selectFrom('signInAttempts')
    .select('lastAttemptAt')
    .where('usernameHash', '=', usernameHash)
    .executeTakeFirst();
  const unlockTime = lockout ? addSeconds(lockout.lastAttemptAt, LOCKOUT_SECONDS) : now;
  throw new ApiError('SIGN_IN_LOCKED', `sign-in is locked after ${MAX_FAILED_SIGN_INS} failed attempts`, {
    retryAfterSeconds: Math.min(LOCKOUT_SECONDS, countSecondsUntil(unlockTime, now)),
  });
}

async function releaseAttempt(database: Database, usernameHash: Buffer): Promise<void> {
  await database
    .updateTable('signInAttempts')
    .set((builder) => ({ attemptCount: builder('attemptCount', '-', 1) }))
    .where('usernameHash', '=', usernameHash)
    .where('attemptCount', '>', 0)
    .execute();
}

/**
 * Runs `verifyCredential` under the lockout and returns the authenticated user.
 * A correct credential leaves earlier failures counted: only `resetLockout` clears them.
 */
export function checkCredential(
  { database, clock }: CoreDependencies,
  { username, user, credential, address }: SignInAttempt,
  verifyCredential: () => boolean | Promise<boolean>,
): Promise<UserRecord> {
  const now = clock.getNow();
  const usernameHash = hashSecret(username);
  return limitFailures(database, 'failedSignInsPerAddress', address, now, async () => {
    const attemptCount = await reserveAttempt(database, usernameHash, now);
    if ((await verifyCredential()) && user) {
      await releaseAttempt(database, usernameHash);
      return user;
    }
    const { id, businessId } = user ?? UNKNOWN_USER;
    await recordSecurityEvent(database, { businessId, now }, id, 'user.sign_in_failed', { credential, address });
    if (attemptCount === MAX_FAILED_SIGN_INS)
      await recordSecurityEvent(database, { businessId, now }, id, 'user.locked');
    const [errorCode, message] = errorsByCredential[credential];
    throw new ApiError(errorCode, message);
  });
}

export async function resetLockout(database: Database, username: string): Promise<void> {
  await database.deleteFrom('signInAttempts').where('usernameHash', '=', hashSecret(username)).execute();
}
