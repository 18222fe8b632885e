import type { UserReference } from '@bank/contract';
import type { Database } from '../../database/schema';

export function listActiveUsers(database: Database, businessId: string) {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'roles'])
    .where('businessId', '=', businessId)
    .where('isActive', '=', true)
    .orderBy('displayName')
    .execute();
}

/** Returns a function that resolves the id of any present or former user of the business. */
export async function loadUserResolver(
  database: Database,
  businessId: string,
): Promise<(userId: string) => UserReference> {
  const users = await database
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('businessId', '=', businessId)
    .execute();
  const names = new Map(users.map(({ id, displayName }) => [id, displayName]));
  return (id) => ({ id, displayName: names.get(id) ?? '' });
}

export async function findActiveUserPhone(
  database: Database,
  businessId: string,
  userId: string,
): Promise<string | undefined> {
  const user = await database
    .selectFrom('users')
    .select('phone')
    .where('businessId', '=', businessId)
    .where('id', '=', userId)
    .where('isActive', '=', true)
    .executeTakeFirst();
  return user?.phone;
}
