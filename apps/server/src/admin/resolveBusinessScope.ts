import type { CoreDependencies } from '../dependencies';
import { listBusinesses } from '../features/businesses/businesses';
import { createScope, type BusinessScope } from '../scope';

export async function resolveBusinessScope(
  { database, clock }: CoreDependencies,
  idOrName: string,
): Promise<BusinessScope> {
  const searchText = idOrName.trim().normalize().toLowerCase();
  const businesses = await listBusinesses(database);
  const matches = businesses.filter(
    ({ id, name }) => id === searchText || name.normalize().toLowerCase() === searchText,
  );
  if (matches.length > 1) throw new Error(`--business "${idOrName}" matches ${matches.length} businesses; pass the id`);
  if (!matches[0]) throw new Error(`--business "${idOrName}" matches no id or name; see list-businesses`);
  return createScope(matches[0], clock.getNow());
}
