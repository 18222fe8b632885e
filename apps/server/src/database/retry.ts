import { isDeadlock, isUniqueViolation } from './errors';
import type { Database, Transaction } from './schema';

const MAX_ATTEMPTS = 3;

/** A conditional write found that a concurrent transaction had changed its row. */
export class WriteConflictError extends Error {}

/**
 * Runs `work` in a transaction, and again if it loses a race. ON CONFLICT arbitrates one index only, so two
 * concurrent upserts of a new row can still violate a second unique index.
 */
export async function runRetriedTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await database.transaction().execute(work);
    } catch (error) {
      if (
        attempt === MAX_ATTEMPTS ||
        !(isUniqueViolation(error) || isDeadlock(error) || error instanceof WriteConflictError)
      )
        throw error;
    }
  }
}
