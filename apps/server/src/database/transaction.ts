import type { Database, Transaction } from './schema';

/** Joins `database` if it is a transaction, and otherwise opens one. */
export function runInTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction
    ? runStatements(database as Transaction)
    : database.transaction().execute(runStatements);
}
