/** Returns `databaseUrl` without its password and parameters. */
export function describeDatabaseUrl(databaseUrl: string): string {
  return databaseUrl.replace(/(?<=:\/\/[^:/]*):.*@/, '@').replace(/\?.*/, '');
}

export function createConnectionError(databaseUrl: string, cause: unknown): Error {
  return new Error(`cannot use PostgreSQL at ${describeDatabaseUrl(databaseUrl)} (set by DATABASE_URL)`, { cause });
}
