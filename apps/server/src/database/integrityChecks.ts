import type { RawBuilder } from 'kysely';
import type { Database } from './schema';

/** A query that returns one row per violation. */
export type IntegrityCheck = RawBuilder<{ problem: string }>;

/** Each check is one statement and sees one snapshot, so they can run while the server is writing. */
export async function runIntegrityChecks(database: Database, checks: readonly IntegrityCheck[]): Promise<string[]> {
  const results = [];
  for (const check of checks) results.push(await check.execute(database));
  return results.flatMap(({ rows }) => rows.map(({ problem }) => problem));
}
