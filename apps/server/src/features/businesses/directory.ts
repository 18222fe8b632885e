import type { UserReference } from '@bank/contract';
import type { Selectable } from 'kysely';
import { createNotFoundError } from '../../errors/apiError';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database, Schema } from '../../database/schema';
import { createScope, type BusinessScope } from '../../scope';

export type Business = Selectable<Schema['businesses']>;

const selectBusiness = definePreparedQuery((database, bindParameter: BindParameter<{ businessId: string }>) =>
  database.selectFrom('businesses').selectAll().where('id', '=', bindParameter('businessId')),
);

export async function getBusiness(database: Database, businessId: string): Promise<Business> {
  const [business] = await selectBusiness(database, { businessId });
  if (!business) throw createNotFoundError('businessId', businessId);
  return business;
}

export async function loadScope(database: Database, businessId: string, now: Date): Promise<BusinessScope> {
  return createScope(await getBusiness(database, businessId), now);
}

export function listBusinesses(database: Database): Promise<Business[]> {
  return database.selectFrom('businesses').selectAll().orderBy('name').execute();
}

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
