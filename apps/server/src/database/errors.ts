import pg from 'pg';

export function isUniqueViolation(error: unknown, constraintName?: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === '23505' &&
    (!constraintName || error.constraint === constraintName)
  );
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}
