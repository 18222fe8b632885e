import type { Database, Transaction } from './schema';

function isTransaction(database: Database): database is Transaction {
  return database.isTransaction;
}

/** Joins `database` if it is a transaction, and otherwise opens one. */
export function runInTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return isTransaction(database) ? runStatements(database) : database.transaction().execute(runStatements);
}
