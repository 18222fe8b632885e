import { timingSafeEqual } from 'node:crypto';
import type { SmsChallenge } from '@bank/contract';
import { SMS_CODE_LENGTH, SMS_CODE_LIFETIME_SECONDS, SMS_RETRY_SECONDS } from '@bank/domain';
import type { Selectable } from 'kysely';
import { ApiError } from '../../errors/apiError';
import type { Database, Schema, Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { buildCodeText } from '../notifications/smsTexts';
import { getPreferences } from '../preferences/preferences';
import { checkCredential } from './lockout';
import { consumeRateLimit, releaseRateLimit } from './rateLimits';
import { computeHmac, createRandomCode, createToken, hashSecret, normalizeNumericCode } from './secrets';
import { createActor, recordSecurityEvent } from './securityEvents';
import { addSeconds, countSecondsUntil, hasElapsed } from './time';
import { getUserRecord, lockUser, maskPhone, type UserRecord } from './userRecords';

/** After this time, a new code requires the first factor again. */
const RESEND_PERIOD_SECONDS = 15 * 60;

export type ChallengeRecord = Selectable<Schema['smsChallenges']>;
type Purpose = ChallengeRecord['purpose'];

function createExpiredError(): ApiError {
  return new ApiError('SMS_CODE_EXPIRED', 'challengeId or its SMS code is expired, replaced or used');
}

/** A challenge is valid only while the user's password, phone and status are those that it started with. */
function computeCredentialFingerprint({ passwordHash, phone, isActive }: UserRecord): Buffer {
  return hashSecret(JSON.stringify([passwordHash, phone, isActive]));
}

function getChallenge(database: Database, challengeId: string): Promise<ChallengeRecord> {
  return database
    .selectFrom('smsChallenges')
    .selectAll()
    .where('challengeHash', '=', hashSecret(challengeId))
    .executeTakeFirstOrThrow(() => createExpiredError());
}

async function lockChallengeUser(transaction: Transaction, challenge: ChallengeRecord): Promise<UserRecord> {
  const user = await lockUser(transaction, challenge.businessId, challenge.userId);
  if (!computeCredentialFingerprint(user).equals(challenge.credentialFingerprint)) throw createExpiredError();
  return user;
}

/** Stores a new code in `challenge`, which replaces any other challenge of the user. */
async function issueCode(
  transaction: Transaction,
  user: UserRecord,
  { challengeId, purpose, createdAt }: { challengeId: string; purpose: Purpose; createdAt: Date },
  now: Date,
) {
  await consumeRateLimit(transaction, 'unconfirmedSmsCodesPerUser', user.id, now);
  const code = createRandomCode(SMS_CODE_LENGTH);
  const fields = {
    challengeHash: hashSecret(challengeId),
    // A plain hash of six digits is trivial to reverse; this key is not in the database.
    codeHash: computeHmac(challengeId, code),
    credentialFingerprint: computeCredentialFingerprint(user),
    purpose,
    createdAt,
    sentAt: now,
  };
  await transaction
    .insertInto('smsChallenges')
    .values({ ...fields, userId: user.id, businessId: user.businessId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
    .execute();
  await recordSecurityEvent(transaction, createActor(user, now), user.id, 'user.sms_code_issued', { purpose });
  return { user, challengeId, purpose, code };
}

async function sendCode(
  { database, smsSender, logger }: Dependencies,
  { user, challengeId, purpose, code }: Awaited<ReturnType<typeof issueCode>>,
): Promise<SmsChallenge> {
  const { language } = await getPreferences(database, user.businessId, user.id);
  let isSmsSent = true;
  try {
    await smsSender.send(user.phone, buildCodeText(purpose, code, language));
  } catch (error) {
    isSmsSent = false;
    logger.warn({ err: error, userId: user.id }, 'sending the SMS code failed');
  }
  const maskedPhone = maskPhone(user.phone);
  return { status: 'sms_code_required', challengeId, maskedPhone, isSmsSent, resendAfterSeconds: SMS_RETRY_SECONDS };
}

/** Sends a code to a `user` who has presented the first factor. */
export async function startSmsChallenge(
  dependencies: Dependencies,
  user: UserRecord,
  purpose: Purpose,
): Promise<SmsChallenge> {
  const now = dependencies.clock.getNow();
  const issuedCode = await runInTransaction(dependencies.database, (transaction) =>
    issueCode(transaction, user, { challengeId: createToken(), purpose, createdAt: now }, now),
  );
  return sendCode(dependencies, issuedCode);
}

export async function resendSmsCode(dependencies: Dependencies, challengeId: string): Promise<SmsChallenge> {
  const now = dependencies.clock.getNow();
  const issuedCode = await runInTransaction(dependencies.database, async (transaction) => {
    const user = await lockChallengeUser(transaction, await getChallenge(transaction, challengeId));
    // The second read sees a concurrent resend that held the lock first.
    const { purpose, createdAt, sentAt } = await getChallenge(transaction, challengeId);
    if (hasElapsed(RESEND_PERIOD_SECONDS, createdAt, now)) throw createExpiredError();
    if (!hasElapsed(SMS_RETRY_SECONDS, sentAt, now)) {
      throw new ApiError('TOO_MANY_REQUESTS', `an SMS code can be resent after ${SMS_RETRY_SECONDS} seconds`, {
        retryAfterSeconds: countSecondsUntil(addSeconds(sentAt, SMS_RETRY_SECONDS), now),
      });
    }
    return issueCode(transaction, user, { challengeId, purpose, createdAt }, now);
  });
  return sendCode(dependencies, issuedCode);
}

/** Checks `smsCode` under the lockout. The caller then passes the result to `consumeSmsChallenge`. */
export async function verifySmsCode(
  dependencies: Dependencies,
  { challengeId, smsCode }: { challengeId: string; smsCode: string },
  purpose: Purpose,
  address: string,
): Promise<ChallengeRecord> {
  const { database, clock } = dependencies;
  const challenge = await getChallenge(database, challengeId);
  if (challenge.purpose !== purpose || hasElapsed(SMS_CODE_LIFETIME_SECONDS, challenge.sentAt, clock.getNow()))
    throw createExpiredError();
  const user = await getUserRecord(database, challenge.businessId, challenge.userId);
  await checkCredential(dependencies, { username: user.username, user, credential: 'sms_code', address }, () =>
    timingSafeEqual(challenge.codeHash, computeHmac(challengeId, normalizeNumericCode(smsCode))),
  );
  return challenge;
}

/** Deletes a verified `challenge`, which succeeds once, and returns its locked user. */
export async function consumeSmsChallenge(transaction: Transaction, challenge: ChallengeRecord): Promise<UserRecord> {
  const user = await lockChallengeUser(transaction, challenge);
  await releaseRateLimit(transaction, 'unconfirmedSmsCodesPerUser', user.id, challenge.sentAt);
  const { numDeletedRows } = await transaction
    .deleteFrom('smsChallenges')
    .where('userId', '=', user.id)
    .where('codeHash', '=', challenge.codeHash)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw createExpiredError();
  return user;
}

export async function deleteSmsChallenge(transaction: Transaction, { id, businessId }: UserRecord): Promise<void> {
  await transaction.deleteFrom('smsChallenges').where('businessId', '=', businessId).where('userId', '=', id).execute();
}
