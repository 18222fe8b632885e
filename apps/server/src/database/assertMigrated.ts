import { listPendingMigrations } from './migrate';
import type { Database } from './schema';
import { describeDatabaseUrl } from '../errors/describeError';

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  return new Error(`cannot use PostgreSQL at ${describeDatabaseUrl(databaseUrl)} (set by DATABASE_URL)`, { cause });
}

export async function assertMigrated(database: Database, databaseUrl: string): Promise<void> {
  const pendingNames = await listPendingMigrations(database).catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  if (pendingNames.length > 0)
    throw new Error(`database has pending migrations (${pendingNames.join(', ')}); run: npm run admin -- migrate`);
}
