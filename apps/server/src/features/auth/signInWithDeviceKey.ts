import type { SignedIn } from '@bank/contract';
import { buildSignInSigningPayload } from '@bank/domain';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import type { CoreDependencies } from '../../dependencies';
import { completeSignIn } from './completeSignIn';
import { findLinkedDevice } from './devices';
import type { AuthInput } from './inputs';
import { checkCredential } from './lockout';
import { consumeRateLimit } from './rateLimits';
import { createToken, hashSecret } from './secrets';
import { addSeconds } from './time';
import { getUserRecord } from './userRecords';
import { verifyDeviceSignature } from './verifySignature';

const NONCE_LIFETIME_SECONDS = 120;

async function getLinkedDevice(database: Database, deviceId: string) {
  const device = await findLinkedDevice(database, deviceId);
  if (!device) throw new ApiError('DEVICE_NOT_LINKED', `deviceId ${deviceId} is not linked`);
  return device;
}

export async function createNonce({ database, clock }: CoreDependencies, deviceId: string): Promise<string> {
  const now = clock.getNow();
  await getLinkedDevice(database, deviceId);
  await consumeRateLimit(database, 'noncesPerDevice', deviceId, now);
  const nonce = createToken();
  await database
    .insertInto('signInNonces')
    .values({ nonceHash: hashSecret(nonce), deviceId, expiresAt: addSeconds(now, NONCE_LIFETIME_SECONDS) })
    .execute();
  return nonce;
}

async function consumeNonce(database: Database, deviceId: string, nonce: string, now: Date): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('signInNonces')
    .where('nonceHash', '=', hashSecret(nonce))
    .where('deviceId', '=', deviceId)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw new ApiError('INVALID_SIGNATURE', 'nonce is unknown, expired or used');
}

export async function signInWithDeviceKey(
  dependencies: CoreDependencies,
  { deviceId, nonce, signature, isRooted }: AuthInput<'signInWithDeviceKey'>,
  address: string,
): Promise<SignedIn> {
  const { database, clock } = dependencies;
  const device = await getLinkedDevice(database, deviceId);
  await consumeNonce(database, deviceId, nonce, clock.getNow());
  const user = await getUserRecord(database, device.businessId, device.userId);
  await checkCredential(dependencies, { username: user.username, user, credential: 'device_key', address }, () =>
    verifyDeviceSignature(device.publicKey, buildSignInSigningPayload(deviceId, nonce), signature),
  );
  return completeSignIn(database, user, { deviceId, isRooted, method: 'device_key', address }, clock.getNow());
}
