import type { DeviceCredential, SignedIn } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import type { Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import type { Dependencies } from '../../dependencies';
import { notifyUsers } from '../notifications/notifyUsers';
import { replacePassword } from './changePassword';
import { completeSignIn } from './completeSignIn';
import type { AuthInput } from './inputs';
import { createToken, hashSecret } from './secrets';
import { createActor, recordSecurityEvent } from './securityEvents';
import { consumeSmsChallenge, verifySmsCode, type ChallengeRecord } from './smsChallenges';
import type { UserRecord } from './userRecords';
import { parseDeviceKey } from './verifySignature';

export type DeviceLinked = SignedIn & { device: DeviceCredential };

async function registerDevice(
  transaction: Transaction,
  user: UserRecord,
  { publicKey, deviceName, isRooted }: AuthInput<'linkDevice'>,
  address: string,
  now: Date,
): Promise<DeviceLinked> {
  if (!parseDeviceKey(publicKey)) throw new ApiError('BAD_REQUEST', 'publicKey is not a P-256 key in base64 SPKI DER');
  const deviceSecret = createToken();
  const { id: deviceId } = await transaction
    .insertInto('devices')
    .values({
      businessId: user.businessId,
      userId: user.id,
      name: deviceName,
      publicKey,
      secretHash: hashSecret(deviceSecret),
      linkedAt: now,
      lastSignInAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordSecurityEvent(transaction, createActor(user, now), user.id, 'device.linked', { deviceId, deviceName });
  await notifyUsers(transaction, user.businessId, [user.id], { kind: 'device_linked', deviceName });
  const signedIn = await completeSignIn(transaction, user, { deviceId, isRooted, method: 'sms_code', address }, now);
  return { ...signedIn, device: { deviceId, deviceSecret } };
}

/** Consumes a verified `challenge` and links the phone. A `passwordHash` first replaces the password and every device. */
export async function completeChallenge(
  { database, clock, changes }: Dependencies,
  challenge: ChallengeRecord,
  { passwordHash, ...device }: AuthInput<'linkDevice'> & { passwordHash: string | null },
  address: string,
): Promise<DeviceLinked> {
  const now = clock.getNow();
  const result = await runInTransaction(database, async (transaction) => {
    const user = await consumeSmsChallenge(transaction, challenge);
    if (passwordHash !== null) await replacePassword(transaction, user, { passwordHash, retainedDeviceId: null }, now);
    return registerDevice(transaction, user, device, address, now);
  });
  changes.publishChange(challenge.businessId);
  return result;
}

export async function linkDevice(
  dependencies: Dependencies,
  input: AuthInput<'linkDevice'>,
  address: string,
): Promise<DeviceLinked> {
  const challenge = await verifySmsCode(dependencies, input, 'link_device', address);
  return completeChallenge(dependencies, challenge, { ...input, passwordHash: null }, address);
}
