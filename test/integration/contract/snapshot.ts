/** Lists the application's tables that have the column `columnName`, or with `hasColumn` false, those that lack it. */
export async function listTables(server, columnName, hasColumn = true) {
  const { rows } = await server.pool.query(
    `select relname from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
       and exists (select from pg_attribute where attrelid = pg_class.oid and attname = $1) = $2
     order by 1`,
    [columnName, hasColumn],
  );
  return rows.map(({ relname }) => relname);
}

/** Returns, as text, the rows of every table whose column `columnName` equals `id`. */
export async function readRows(server, columnName, id) {
  const selects = (await listTables(server, columnName)).map(
    (table) => `select '${table} ' || ${table}::text as content from ${table} where ${columnName} = $1`,
  );
  const { rows } = await server.pool.query(`${selects.join(' union all ')} order by 1`, [id]);
  return rows.map(({ content }) => content);
}
