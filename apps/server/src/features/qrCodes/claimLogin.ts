import { timingSafeEqual } from 'node:crypto';
import type { Profile, QrCodeStatus } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import type { Dependencies } from '../../dependencies';
import { getSessionProfile } from '../auth/profile';
import { hashSecret } from '../auth/secrets';
import { issueDesktopToken } from '../auth/sessions';

interface LoginClaim {
  qrCodeId: string;
  browserSecret: string | undefined;
  knownStatus?: QrCodeStatus;
}

interface ClaimResult {
  status: QrCodeStatus;
  sessionToken?: string;
  profile?: Profile;
}

// A repeated claim receives another token for the same session, so a lost response does not lose the sign-in.
async function evaluateClaim(
  { database, clock }: Dependencies,
  { qrCodeId, browserSecret = '' }: LoginClaim,
): Promise<ClaimResult> {
  const now = clock.getNow();
  const record = await database
    .selectFrom('qrCodes')
    .select(['status', 'browserSecretHash', 'businessId', 'desktopSessionId'])
    .where('id', '=', qrCodeId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!record?.browserSecretHash) return { status: 'expired' };
  if (!timingSafeEqual(record.browserSecretHash, hashSecret(browserSecret)))
    throw new ApiError('QR_CODE_FOREIGN', `qrCodeId ${qrCodeId} was requested by another browser`);
  const { status, businessId, desktopSessionId: sessionId } = record;
  if (businessId === null || sessionId === null) return { status };
  const [sessionToken, profile] = await Promise.all([
    issueDesktopToken(database, { businessId, sessionId }, now),
    getSessionProfile(database, businessId, sessionId, now),
  ]);
  return { status, sessionToken, profile };
}

/** While the status is `claim.knownStatus`, waits for a change from any server process or for `signal`. */
export async function claimLogin(
  dependencies: Dependencies,
  claim: LoginClaim,
  signal: AbortSignal,
): Promise<ClaimResult> {
  // The cursor is read first, so a change between the query and the wait is not missed.
  const cursor = dependencies.changes.getCursor(claim.qrCodeId);
  const result = await evaluateClaim(dependencies, claim);
  const isFinal = result.status !== 'pending' && result.status !== 'scanned';
  if (isFinal || result.status !== claim.knownStatus) return result;
  await dependencies.changes.waitForChange(claim.qrCodeId, cursor, signal);
  return evaluateClaim(dependencies, claim);
}
