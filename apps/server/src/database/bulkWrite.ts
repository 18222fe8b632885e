import { sql, type Expression, type RawBuilder, type Selectable } from 'kysely';
import { definePreparedQuery, type BindParameter } from './preparedQuery';
import type { Database, Schema } from './schema';

type Row<Table extends keyof Schema> = Selectable<Schema[Table]>;
type SqlType = 'uuid' | 'text' | 'bigint' | 'integer' | 'numeric' | 'boolean' | 'date' | 'timestamptz' | 'json';

/** A table expression named "input" over `serializedRows`, a JSON array. One statement then serves any row count. */
export function buildRecordset(
  serializedRows: Expression<string>,
  columnTypes: Record<string, SqlType>,
): RawBuilder<unknown> {
  const definitions = Object.entries(columnTypes).map(([column, type]) => `"${column}" ${type}`);
  return sql`json_to_recordset(${serializedRows}) as input(${sql.raw(definitions.join(', '))})`;
}

export function buildBulkInsert<Table extends keyof Schema, Column extends keyof Row<Table> & string>(
  table: Table,
  columnTypes: Record<Column, SqlType>,
  serializedRows: Expression<string>,
): RawBuilder<unknown> {
  const columns = Object.keys(columnTypes).map((column) => sql.ref(column));
  return sql`insert into ${sql.table(table)} (${sql.join(columns)}) select * from ${buildRecordset(serializedRows, columnTypes)}`;
}

/** The SET list of an upsert that overwrites `columns`. */
export function buildOverwriteList(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`));
}

export function defineBulkInsert<Table extends keyof Schema, Column extends keyof Row<Table> & string>(
  table: Table,
  columnTypes: Record<Column, SqlType>,
  conflictClause: RawBuilder<unknown> = sql``,
): (database: Database, rows: readonly Pick<Row<Table>, Column>[]) => Promise<void> {
  const insertRows = definePreparedQuery(
    (_database, bindParameter: BindParameter<{ rows: string }>) =>
      sql`${buildBulkInsert(table, columnTypes, bindParameter('rows'))} ${conflictClause}`,
  );
  return async (database, rows) => {
    if (rows.length > 0) await insertRows(database, { rows: JSON.stringify(rows) });
  };
}

export function defineBulkUpsert<Table extends keyof Schema, Column extends keyof Row<Table> & string>(
  table: Table,
  keyColumns: readonly NoInfer<Column>[],
  columnTypes: Record<Column, SqlType>,
) {
  const valueColumns = Object.keys(columnTypes).filter(
    (column) => !keyColumns.some((keyColumn) => keyColumn === column),
  );
  const key = sql.join(keyColumns.map((column) => sql.ref(column)));
  return defineBulkInsert(
    table,
    columnTypes,
    sql`on conflict (${key}) do update set ${buildOverwriteList(valueColumns)}`,
  );
}
