import type { Tokens } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import type { Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { CoreDependencies } from '../../dependencies';
import type { AuthInput } from './inputs';
import { computeHmac, createToken, hashSecret } from './secrets';
import { revokeSession, storePhoneTokens } from './sessions';
import { ACCESS_TOKEN_LIFETIME_SECONDS, findSessionError, selectSessionStates } from './sessionState';

/**
 * A retry must return the same successor although only hashes are stored. The successor therefore derives from a
 * random `seed`, which only the server has, and `refreshToken`, which only the phone has.
 */
function deriveSuccessor(refreshToken: string, seed: string): Tokens {
  return {
    accessToken: computeHmac(refreshToken, `access ${seed}`).toString('base64url'),
    refreshToken: computeHmac(refreshToken, `refresh ${seed}`).toString('base64url'),
    expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
}

/** Returns null after revoking the session for reuse: an exception would roll the revocation back. */
async function rotateTokens(
  transaction: Transaction,
  { refreshToken, refreshRequestId }: AuthInput<'refreshTokens'>,
  now: Date,
): Promise<Tokens | null> {
  const tokenHash = hashSecret(refreshToken);
  const session = await selectSessionStates(transaction)
    .innerJoin('sessionTokens', 'sessionTokens.sessionId', 'sessions.id')
    .select(['refreshRequestId', 'successorSeed'])
    .where('refreshTokenHash', '=', tokenHash)
    .forUpdate('sessionTokens')
    .executeTakeFirstOrThrow(() => new ApiError('UNAUTHORIZED', 'refreshToken is unknown'));
  const sessionError = findSessionError(session, now);
  if (sessionError) throw sessionError;

  if (session.successorSeed !== null) {
    if (session.refreshRequestId === refreshRequestId) return deriveSuccessor(refreshToken, session.successorSeed);
    await revokeSession(transaction, { businessId: session.businessId, now }, session, 'refresh_token_reuse');
    return null;
  }
  const successorSeed = createToken();
  const tokens = deriveSuccessor(refreshToken, successorSeed);
  await transaction
    .updateTable('sessionTokens')
    .set({ refreshRequestId, successorSeed })
    .where('refreshTokenHash', '=', tokenHash)
    .execute();
  await storePhoneTokens(transaction, session, tokens, now);
  return tokens;
}

/** A refresh is not activity: it leaves the idle timeout running. */
export async function refreshTokens(
  { database, clock }: CoreDependencies,
  input: AuthInput<'refreshTokens'>,
): Promise<Tokens> {
  const tokens = await runInTransaction(database, (transaction) => rotateTokens(transaction, input, clock.getNow()));
  if (!tokens) throw new ApiError('SESSION_REVOKED', 'refreshToken was already used with another refreshRequestId');
  return tokens;
}
