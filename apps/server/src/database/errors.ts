import pg from 'pg';

export function isUniqueViolation(error: unknown, constraintName?: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    (!constraintName || error.constraint === constraintName)
  );
}

/** A serialization failure, as `assert_no_conflict` raises it, or a deadlock. */
export function isConcurrencyFailure(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code === '40001' || error.code === '40P01');
}
