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
