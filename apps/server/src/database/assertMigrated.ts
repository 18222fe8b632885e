import { createConnectionError } from './databaseUrl';
import { listPendingMigrations } from './migrate';
import type { Database } from './schema';

export async function assertMigrated(database: Database, databaseUrl: string): Promise<void> {
  const pendingNames = await listPendingMigrations(database).catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  if (pendingNames.length > 0)
    throw new Error(`database has pending migrations (${pendingNames.join(', ')}); run: npm run admin -- migrate`);
}
