import { sql, type Expression, type RawBuilder } from 'kysely';

/** The right side of `column = any(…)`. Unlike IN, it takes one parameter and accepts an empty array. */
export function matchAny<Value>(values: readonly Value[]): RawBuilder<Value> {
  return sql`any(${values})`;
}

/** `matchAny` for a prepared query. The subquery hides the array's length, for which PostgreSQL would replan every call. */
export function matchAnyParameter<Value>(
  values: Expression<readonly Value[]>,
  type: 'uuid' | 'bytea' = 'uuid',
): RawBuilder<Value> {
  const arrayType = sql.raw(`${type}[]`);
  return sql`any((select ${values}::${arrayType})::${arrayType})`;
}

/** Returns `columns` of the rows of `query` as one JSON value, so that one statement can run several queries. */
export function aggregateRows<Row, Column extends keyof Row & string>(
  query: Expression<Row>,
  columns: readonly Column[],
): RawBuilder<Pick<Row, Column>[]> {
  const members = columns.map((column) => sql`${sql.lit(column)}, ${sql.ref(column)}`);
  return sql`(select coalesce(json_agg(json_build_object(${sql.join(members)})), '[]') from ${query} as aggregated)`;
}
