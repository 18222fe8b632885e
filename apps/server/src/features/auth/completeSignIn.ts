import type { SignedIn } from '@bank/contract';
import type { Database } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import { recordDeviceSignIn } from './devices';
import { resetLockout } from './lockout';
import { buildProfile } from './profile';
import { createToken } from './secrets';
import { createActor } from './securityEvents';
import { createSession, storePhoneTokens } from './sessions';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from './sessionState';
import type { UserRecord } from './userRecords';

interface PhoneSignIn {
  deviceId: string;
  isRooted: boolean;
  method: 'password' | 'sms_code' | 'device_key';
  address: string;
}

/** Opens a phone session for a `user` who has presented both authentication factors. */
export function completeSignIn(
  database: Database,
  user: UserRecord,
  { deviceId, isRooted, ...auditDetails }: PhoneSignIn,
  now: Date,
): Promise<SignedIn> {
  const tokens = {
    accessToken: createToken(),
    refreshToken: createToken(),
    expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  return runInTransaction(database, async (transaction) => {
    const fields = { userId: user.id, deviceId, isRooted };
    const sessionId = await createSession(transaction, createActor(user, now), fields, auditDetails);
    await storePhoneTokens(transaction, { businessId: user.businessId, sessionId }, tokens, now);
    await recordDeviceSignIn(transaction, user.businessId, deviceId, now);
    await resetLockout(transaction, user.username);
    return { status: 'signed_in', tokens, profile: await buildProfile(transaction, user, now) };
  });
}
