import type { DeviceCredential, SignedIn } from '@bank/contract';
import { ApiError } from '../../errors/apiError';
import type { Transaction } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { notifyUsers } from '../notifications/notifyUsers';
import { completeSignIn } from './completeSignIn';
import type { AuthInput } from './inputs';
import { createToken, hashSecret } from './secrets';
import { createActor, recordSecurityEvent } from './securityEvents';
import { consumeSmsChallenge, verifySmsCode } from './smsChallenges';
import type { UserRecord } from './userRecords';
import { parseDeviceKey } from './verifySignature';

export type DeviceLinked = SignedIn & { device: DeviceCredential };

/** Links a phone for a `user` whose SMS code is consumed in `transaction`, and signs in on it. */
export async function registerDevice(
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

export async function linkDevice(
  dependencies: Dependencies,
  input: AuthInput<'linkDevice'>,
  address: string,
): Promise<DeviceLinked> {
  const { database, clock, changes } = dependencies;
  const challenge = await verifySmsCode(dependencies, input, 'link_device', address);
  const result = await database.transaction().execute(async (transaction) => {
    const user = await consumeSmsChallenge(transaction, challenge);
    return registerDevice(transaction, user, input, address, clock.getNow());
  });
  changes.publishChange(challenge.businessId);
  return result;
}
