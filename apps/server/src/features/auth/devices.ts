import { idSchema } from '@bank/contract';
import { createNotFoundError } from '../../errors/apiError';
import type { Database, Transaction } from '../../database/schema';
import { runInTransaction } from '../../database/transaction';
import { parseInput } from '../../input/parseInput';
import { recordSecurityEvent, type Actor } from './securityEvents';

/** Sign-in starts from `deviceId` alone, before the business is known. */
export function findLinkedDevice(database: Database, deviceId: string) {
  return database
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', deviceId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
}

export async function recordDeviceSignIn(
  database: Database,
  businessId: string,
  deviceId: string,
  now: Date,
): Promise<void> {
  await database
    .updateTable('devices')
    .set({ lastSignInAt: now })
    .where('businessId', '=', businessId)
    .where('id', '=', deviceId)
    .execute();
}

/** Lists the linked devices of a user, newest first. */
export function listDevices(database: Database, businessId: string, userId: string) {
  return database
    .selectFrom('devices')
    .select((builder) => [
      'id',
      'name',
      'linkedAt',
      builder
        .fn<Date>('greatest', [
          'lastSignInAt',
          builder
            .selectFrom('sessions')
            .select(({ fn }) => fn.max('lastActiveAt').as('lastActiveAt'))
            .where('sessions.userId', '=', userId)
            .whereRef('sessions.deviceId', '=', 'devices.id')
            .where('browser', 'is', null),
        ])
        .as('lastSeen'),
    ])
    .where('businessId', '=', businessId)
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .orderBy('linkedAt', 'desc')
    .execute();
}

// Every request checks the device of its session, so this also ends the desktop sessions that a device confirmed.
async function revokeMatchingDevices(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  operator: '=' | 'is distinct from',
  deviceId: string | null,
): Promise<number> {
  const devices = await transaction
    .updateTable('devices')
    .set({ revokedAt: actor.now })
    .where('businessId', '=', actor.businessId)
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .where('id', operator, deviceId)
    .returning(['id as deviceId', 'name as deviceName'])
    .execute();
  for (const device of devices) await recordSecurityEvent(transaction, actor, userId, 'device.revoked', device);
  return devices.length;
}

/** Unlinks a device and ends its sessions. */
export async function revokeDevice(database: Database, actor: Actor, userId: string, deviceId: string): Promise<void> {
  parseInput(idSchema, deviceId, { inputName: 'deviceId' });
  const revokedCount = await runInTransaction(database, (transaction) =>
    revokeMatchingDevices(transaction, actor, userId, '=', deviceId),
  );
  if (revokedCount === 0) throw createNotFoundError('deviceId', deviceId);
}

/** Unlinks every device of the user except `retainedDeviceId`. */
export async function revokeOtherDevices(
  transaction: Transaction,
  actor: Actor,
  userId: string,
  retainedDeviceId: string | null,
): Promise<void> {
  await revokeMatchingDevices(transaction, actor, userId, 'is distinct from', retainedDeviceId);
}
