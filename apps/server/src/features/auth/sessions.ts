import type { Tokens } from '@bank/contract';
import type { Insertable } from 'kysely';
import { createNotFoundError } from '../../errors/apiError';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database, Schema, Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { Session } from '../../scope';
import { createToken, hashSecret } from './secrets';
import { recordSecurityEvent, type Actor } from './securityEvents';

interface SessionKey {
  businessId: string;
  sessionId: string;
}

/** Returns the id of the new session. `auditDetails` say how the user authenticated. */
export async function createSession(
  transaction: Transaction,
  actor: Actor,
  fields: Pick<Insertable<Schema['sessions']>, 'userId' | 'deviceId' | 'browser' | 'isRooted'>,
  auditDetails: { method: 'password' | 'sms_code' | 'device_key' | 'qr_code'; address?: string },
): Promise<string> {
  const { id: sessionId } = await transaction
    .insertInto('sessions')
    .values({ ...fields, businessId: actor.businessId, createdAt: actor.now, lastActiveAt: actor.now })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { userId, ...sessionDetails } = fields;
  await recordSecurityEvent(transaction, actor, userId, 'session.created', {
    sessionId,
    ...sessionDetails,
    ...auditDetails,
  });
  return sessionId;
}

export async function storePhoneTokens(
  transaction: Transaction,
  { businessId, sessionId }: SessionKey,
  { accessToken, refreshToken }: Tokens,
  now: Date,
): Promise<void> {
  const hashes = { accessTokenHash: hashSecret(accessToken), refreshTokenHash: hashSecret(refreshToken) };
  await transaction
    .insertInto('sessionTokens')
    .values({ ...hashes, businessId, sessionId, issuedAt: now })
    .execute();
}

/** Returns a value for the cookie of a desktop session. */
export async function issueDesktopToken(
  database: Database,
  { businessId, sessionId }: SessionKey,
  now: Date,
): Promise<string> {
  const token = createToken();
  await database
    .insertInto('sessionTokens')
    .values({ accessTokenHash: hashSecret(token), businessId, sessionId, issuedAt: now })
    .execute();
  return token;
}

const updateLastActiveAt = definePreparedQuery((database, bindParameter: BindParameter<SessionKey & { time: Date }>) =>
  database
    .updateTable('sessions')
    .set({ lastActiveAt: bindParameter('time') })
    .where('id', '=', bindParameter('sessionId'))
    .where('businessId', '=', bindParameter('businessId'))
    .where('lastActiveAt', '<', bindParameter('time')),
);

/** Restarts the idle timeout from `time`, unless later activity is already recorded. */
export async function recordActivity(
  database: Database,
  { businessId, sessionId }: SessionKey,
  time: Date,
): Promise<void> {
  await updateLastActiveAt(database, { businessId, sessionId, time });
}

function buildSessionRevocation(database: Database, { businessId, now }: Actor, userId: string) {
  return database
    .updateTable('sessions')
    .set((builder) => ({ revokedAt: builder.fn.coalesce('revokedAt', builder.val(now)) }))
    .where('businessId', '=', businessId)
    .where('userId', '=', userId);
}

export function revokeSession(
  database: Database,
  actor: Actor,
  { userId, sessionId }: { userId: string; sessionId: string },
  reason: 'sign_out' | 'user_request' | 'refresh_token_reuse',
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    const { numUpdatedRows } = await buildSessionRevocation(transaction, actor, userId)
      .where('id', '=', sessionId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw createNotFoundError('sessionId', sessionId);
    await recordSecurityEvent(transaction, actor, userId, 'session.revoked', { sessionId, reason });
  });
}

export async function revokeOtherSessions(transaction: Transaction, session: Session): Promise<void> {
  await buildSessionRevocation(transaction, session, session.user.id).where('id', '<>', session.sessionId).execute();
}
