import { userInfo } from 'node:os';
import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';

/** Returns DATABASE_URL, or the development database of the PostgreSQL server on this computer. */
export function getDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const user = encodeURIComponent(environment.PGUSER ?? userInfo().username);
  return environment.DATABASE_URL ?? `postgres://${user}@127.0.0.1:5432/corporate_bank_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${encodeURIComponent(databaseName)}`;
  return url.href;
}

/** Connections to the returned address commit without waiting for the disk, which suits disposable data. */
export function disableSynchronousCommit(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `${url.searchParams.get('options') ?? ''} -c synchronous_commit=off`);
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export function createPostgresDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const templateClause = templateUrl
    ? `template ${quoteDatabaseName(templateUrl)}`
    : "template template0 encoding 'UTF8'";
  return runMaintenanceStatement(databaseUrl, `create database ${quoteDatabaseName(databaseUrl)} ${templateClause}`);
}

export function dropPostgresDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`);
}
