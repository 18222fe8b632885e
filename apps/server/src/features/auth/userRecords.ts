import { BASE_CURRENCY, createMoney, type Money } from '@bank/domain';
import type { Selectable } from 'kysely';
import { createNotFoundError } from '../../errors/apiError';
import type { Database, Schema, Transaction } from '../../database/schema';

export type UserRecord = Selectable<Schema['users']>;

export function toApprovalLimit(minorUnits: number): Money {
  return createMoney(minorUnits, BASE_CURRENCY);
}

export function maskPhone(phone: string): string {
  return `•••• ${phone.slice(-3)}`;
}

/** Usernames are unique across businesses. */
export function findUserRecord(database: Database, username: string): Promise<UserRecord | undefined> {
  return database.selectFrom('users').selectAll().where('username', '=', username).executeTakeFirst();
}

export async function findActiveUser(database: Database, username: string): Promise<UserRecord | undefined> {
  const user = await findUserRecord(database, username);
  return user?.isActive ? user : undefined;
}

function selectUser(database: Database, businessId: string, userId: string) {
  return database.selectFrom('users').selectAll().where('businessId', '=', businessId).where('id', '=', userId);
}

export function getUserRecord(database: Database, businessId: string, userId: string): Promise<UserRecord> {
  return selectUser(database, businessId, userId).executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}

/** Serializes device linking with password changes and deactivation, so that no new device escapes a revocation. */
export function lockUser(transaction: Transaction, businessId: string, userId: string): Promise<UserRecord> {
  return selectUser(transaction, businessId, userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}
