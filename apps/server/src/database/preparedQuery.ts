import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './schema';

const statementNames = new Map<string, string>();

class Placeholder {
  constructor(readonly name: PropertyKey) {}
}

export type BindParameter<Parameters> = <Name extends keyof Parameters>(name: Name) => RawBuilder<Parameters[Name]>;

export function findStatementName(text: string): string | undefined {
  return statementNames.get(text);
}

/**
 * Defines a query that is compiled once per process and prepared once per connection, for hot paths.
 * Annotate the second argument of `buildQuery` as `BindParameter<{ … }>` to declare the parameters.
 */
export function definePreparedQuery<Parameters, Row>(
  buildQuery: (database: Database, bindParameter: BindParameter<Parameters>) => Compilable<Row> | RawBuilder<Row>,
): (database: Database, parameters: Parameters) => Promise<Row[]> {
  let template: CompiledQuery<Row> | undefined;
  return async (database, parameters) => {
    if (!template) {
      template = buildQuery(database, (name) => sql`${new Placeholder(name)}`).compile(database);
      if (!statementNames.has(template.sql)) statementNames.set(template.sql, `statement_${statementNames.size}`);
    }
    const values = template.parameters.map((value) =>
      value instanceof Placeholder ? parameters[value.name as keyof Parameters] : value,
    );
    const result = await database.executeQuery<Row>({ ...template, parameters: values });
    return result.rows;
  };
}
