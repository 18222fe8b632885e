import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { createDatabase, createPool } from './createDatabase';
import { businessesSql } from './migrations/001_businesses';
import { ledgerSql } from './migrations/002_ledger';
import { paymentsSql } from './migrations/003_payments';
import { invoicesSql } from './migrations/004_invoices';
import { authSql } from './migrations/005_auth';
import type { Database } from './schema';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

const migrations = {
  '001_businesses': createMigration(businessesSql),
  '002_ledger': createMigration(ledgerSql),
  '003_payments': createMigration(paymentsSql),
  '004_invoices': createMigration(invoicesSql),
  '005_auth': createMigration(authSql),
};

function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
}

export async function listPendingMigrations(database: Database): Promise<string[]> {
  const states = await createMigrator(database).getMigrations();
  return states.filter(({ executedAt }) => !executedAt).map(({ name }) => name);
}

/** Applies the pending migrations and returns their names. Concurrent calls are safe. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const pool = createPool(databaseUrl, 2, () => undefined);
  try {
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error, results = [] } = await createMigrator(createDatabase(pool)).migrateToLatest();
    if (error)
      throw new Error(
        `migration ${results.find(({ status }) => status === 'Error')?.migrationName ?? 'setup'} failed`,
        { cause: error },
      );
    return results.map(({ migrationName }) => migrationName);
  } finally {
    await pool.end();
  }
}
