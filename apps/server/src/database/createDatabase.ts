import { once } from 'node:events';
import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { findStatementName } from './preparedQuery';
import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

function parseBigint(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError(`bigint ${text} is not a safe integer`);
  return value;
}

export function createPool(connectionString: string, poolSize: number, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // The pool listens only to idle clients; an error on a checked-out client would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => undefined);
  return pool;
}

/** `Cursor.close` waits for a reply from the server, so by itself it never settles on a lost connection. */
function openCursor(client: pg.PoolClient, cursor: Cursor) {
  const closeController = new AbortController();
  const disconnection = once(client, 'end', { signal: closeController.signal }).catch(() => undefined);
  client.query(cursor);
  return {
    read: (rowCount: number) => cursor.read(rowCount),
    close: () => Promise.race([cursor.close(), disconnection]).finally(() => closeController.abort()),
  };
}

/** Kysely has no option for named statements, so the name is attached here by SQL text. */
function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  client.setTypeParser(pg.types.builtins.INT8, parseBigint);
  client.setTypeParser(pg.types.builtins.DATE, String);
  function runQuery(statement: string | Cursor, values?: unknown[]) {
    return typeof statement === 'string'
      ? client.query({ name: findStatementName(statement), text: statement, values })
      : openCursor(client, statement);
  }
  return {
    query: runQuery as unknown as PostgresPoolClient['query'],
    release: (shouldDiscard?: boolean) => {
      client.release(shouldDiscard);
    },
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({
      pool: { connect: async () => adaptClient(await pool.connect()), end: () => pool.end() },
      cursor: Cursor,
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
