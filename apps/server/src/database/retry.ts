import { isConcurrencyFailure, isUniqueViolation } from './errors';
import type { Database, Transaction } from './schema';

const MAX_ATTEMPTS = 8;

/** A row changed between a read and the lock on it. */
export class WriteConflictError extends Error {}

/**
 * Repeats `work` when it loses a race. A unique violation is one, because ON CONFLICT arbitrates a single
 * index, and two concurrent upserts of a new row can still collide on another.
 */
export async function retryOnConflict<Result>(work: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await work();
    } catch (error) {
      const isConflict = isUniqueViolation(error) || isConcurrencyFailure(error) || error instanceof WriteConflictError;
      if (!isConflict || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

export function runRetriedTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return retryOnConflict(() => database.transaction().execute(work));
}
