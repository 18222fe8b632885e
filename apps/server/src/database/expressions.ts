import { sql, type Expression, type RawBuilder } from 'kysely';

/** The right side of `column = any(…)`. Unlike IN, it takes one parameter and accepts an empty array. */
export function matchAny<Value>(values: readonly Value[] | Expression<readonly Value[]>): RawBuilder<Value> {
  return sql`any(${values})`;
}
