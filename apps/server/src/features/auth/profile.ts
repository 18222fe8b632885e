import type { Profile } from '@bank/contract';
import type { Database } from '../../database/schema';
import type { Session } from '../../scope';
import { getBusiness } from '../businesses/businesses';
import { getUserRecord, maskPhone, toApprovalLimit, type UserRecord } from './userRecords';

export async function buildProfile(database: Database, user: UserRecord, now: Date): Promise<Profile> {
  const { id, name, timeZone } = await getBusiness(database, user.businessId);
  return {
    user: {
      id: user.id,
      username: user.username,
      displayName: user.displayName,
      maskedPhone: maskPhone(user.phone),
      roles: user.roles,
      approvalLimit: toApprovalLimit(user.approvalLimit),
    },
    business: { id, name, timeZone },
    serverTime: now.toISOString(),
  };
}

export async function getProfile(database: Database, { businessId, user, now }: Session): Promise<Profile> {
  return buildProfile(database, await getUserRecord(database, businessId, user.id), now);
}

export async function getSessionProfile(
  database: Database,
  businessId: string,
  sessionId: string,
  now: Date,
): Promise<Profile> {
  const { userId } = await database
    .selectFrom('sessions')
    .select('userId')
    .where('businessId', '=', businessId)
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow();
  return buildProfile(database, await getUserRecord(database, businessId, userId), now);
}
