import { assertMigrated } from '../database/assertMigrated';
import { createChangePublisher } from '../database/changeNotifier';
import { createDatabase, createPool } from '../database/createDatabase';
import type { CoreDependencies } from '../dependencies';
import { describeError } from '../errors/describeError';
import { systemClock } from '../ports/clock';

const POOL_SIZE = 4;

function printWarning(error: unknown): void {
  console.error(`warning: ${describeError(error)}`);
}

export async function runWithDependencies(
  databaseUrl: string,
  runAction: (dependencies: CoreDependencies) => Promise<void>,
): Promise<void> {
  const pool = createPool(databaseUrl, POOL_SIZE, printWarning);
  const database = createDatabase(pool);
  const changes = createChangePublisher(database, printWarning);
  try {
    await assertMigrated(database, databaseUrl);
    await runAction({ database, changes, clock: systemClock });
  } finally {
    await changes.flushChanges();
    await pool.end();
  }
}
