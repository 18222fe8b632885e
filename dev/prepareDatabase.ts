import { createConnectionError, describeDatabaseUrl } from '@bank/server/database/databaseUrl';
import { migrateDatabase } from '@bank/server/database/migrate';
import pg from 'pg';
import { createPostgresDatabase } from './localDatabase';

const UNDEFINED_DATABASE = '3D000';

// The state is the name of an empty schema. It also marks the database as one that may be erased.
const SEEDING = 'dev_seeding';
const SEEDED = 'dev_seeded';

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client;
}

async function connectOrCreate(databaseUrl: string): Promise<pg.Client> {
  try {
    return await connectClient(databaseUrl);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE)) throw error;
    await createPostgresDatabase(databaseUrl);
    return connectClient(databaseUrl);
  }
}

async function readSeedState(client: pg.Client): Promise<string | undefined> {
  const query = 'select nspname as name from pg_namespace where nspname = any($1)';
  const { rows } = await client.query<{ name: string }>(query, [[SEEDING, SEEDED]]);
  return rows[0]?.name;
}

async function hasData(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  if (!rows.some(({ name }) => name === 'businesses')) return rows.length > 0;
  return (await client.query('select from businesses limit 1')).rowCount !== 0;
}

/** Creates, migrates and seeds the database as needed. A seed that was interrupted is erased and repeated. */
export async function prepareDatabase(
  databaseUrl: string,
  { shouldReset, runSeed }: { shouldReset: boolean; runSeed: () => Promise<void> },
): Promise<void> {
  const client = await connectOrCreate(databaseUrl).catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    const state = await readSeedState(client);
    // The fake bank would mark real payments as executed, and --reset would erase them.
    if (state === undefined && (await hasData(client))) {
      throw new Error(
        `${describeDatabaseUrl(databaseUrl)} holds data that npm run dev did not create; set DATABASE_URL to an empty or new database`,
      );
    }
    if (state === SEEDED && !shouldReset) {
      await migrateDatabase(databaseUrl);
      return;
    }
    const eraseStatements = state
      ? `drop schema if exists ${state}, graphile_worker, public cascade; create schema public;`
      : '';
    await client.query(`${eraseStatements} create schema ${SEEDING}`);
    await migrateDatabase(databaseUrl);
    await runSeed();
    await client.query(`alter schema ${SEEDING} rename to ${SEEDED}`);
  } finally {
    await client.end();
  }
}
