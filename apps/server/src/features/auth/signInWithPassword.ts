import { timingSafeEqual } from 'node:crypto';
import type { DeviceCredential, SignedIn, SmsChallenge } from '@bank/contract';
import type { Database } from '../../database/schema';
import type { Dependencies } from '../../dependencies';
import { setInitialLanguage } from '../preferences/preferences';
import { completeSignIn } from './completeSignIn';
import { findLinkedDevice } from './devices';
import type { AuthInput } from './inputs';
import { checkCredential } from './lockout';
import { verifyPassword } from './passwords';
import { hashSecret } from './secrets';
import { startSmsChallenge } from './smsChallenges';
import { findActiveUser } from './userRecords';

async function isDeviceLinked(database: Database, userId: string, credential: DeviceCredential): Promise<boolean> {
  const device = await findLinkedDevice(database, credential.deviceId);
  return device?.userId === userId && timingSafeEqual(device.secretHash, hashSecret(credential.deviceSecret));
}

/** The second factor is the secret of a linked phone, or else an SMS code. */
export async function signInWithPassword(
  dependencies: Dependencies,
  { username, password, device, isRooted, language }: AuthInput<'signIn'>,
  address: string,
): Promise<SignedIn | SmsChallenge> {
  const { database, clock } = dependencies;
  const candidate = await findActiveUser(database, username);
  const user = await checkCredential(dependencies, { username, user: candidate, credential: 'password', address }, () =>
    verifyPassword(candidate?.passwordHash, password),
  );
  if (language) await setInitialLanguage(database, user.businessId, user.id, language);
  if (!device || !(await isDeviceLinked(database, user.id, device)))
    return startSmsChallenge(dependencies, user, 'link_device');
  return completeSignIn(
    database,
    user,
    { deviceId: device.deviceId, isRooted, method: 'password', address },
    clock.getNow(),
  );
}
