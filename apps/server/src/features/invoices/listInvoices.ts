import { createStringSchema, dateSchema, type InvoiceListInput, type InvoiceSummary, type Page } from '@bank/contract';
import type { InvoiceTab } from '@bank/domain';
import { sql, type Expression, type RawBuilder } from 'kysely';
import * as v from 'valibot';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT, sequenceSchema } from '../../database/pagination';
import { definePreparedQuery, type BindParameter } from '../../database/preparedQuery';
import type { Database } from '../../database/schema';
import type { BusinessScope } from '../../scope';
import { IS_UNPAID, selectSummaryRows, toInvoiceSummary, type SummaryRow } from './summaries';

interface PageShape extends Required<Pick<InvoiceListInput, 'sortBy' | 'sortDirection'>> {
  filter: InvoiceTab | 'search';
  hasCursor: boolean;
}

interface PageParameters {
  businessId: string;
  today: string;
  pattern: string;
  cursorValue: string | number | undefined;
  cursorNumber: string | undefined;
}

export const invoiceNumberSchema = createStringSchema(200);

const sortValueSchemas = {
  dueDate: dateSchema,
  issueDate: dateSchema,
  number: invoiceNumberSchema,
  gross: sequenceSchema,
};

/** The tab conditions are the index form of `deriveInvoiceTab`; a test keeps the two in agreement. */
export function buildTabCondition(tab: InvoiceTab, today: Expression<string>): RawBuilder<boolean> {
  switch (tab) {
    case 'open':
      return sql`${IS_UNPAID} and not has_open_query and due_date >= ${today}`;
    case 'overdue':
      return sql`${IS_UNPAID} and not has_open_query and due_date < ${today}`;
    case 'queried':
      return sql`has_open_query`;
    case 'paid':
      return sql`outstanding = 0 and not has_open_query`;
  }
}

function buildPageQuery(database: Database, shape: PageShape, bindParameter: BindParameter<PageParameters>) {
  const { sortBy, sortDirection } = shape;
  const operator = sql.raw(sortDirection === 'asc' ? '>' : '<');
  return selectSummaryRows(database)
    .where('businessId', '=', bindParameter('businessId'))
    .where(
      shape.filter === 'search'
        ? sql<boolean>`search_key like lower(${bindParameter('pattern')})`
        : buildTabCondition(shape.filter, bindParameter('today')),
    )
    .$if(shape.hasCursor, (query) =>
      query.where(
        sql<boolean>`(${sql.ref(sortBy)}, number) ${operator} (${bindParameter('cursorValue')}, ${bindParameter('cursorNumber')})`,
      ),
    )
    .orderBy(sortBy, sortDirection)
    .orderBy('number', sortDirection)
    .limit(sql.lit(PAGE_QUERY_LIMIT));
}

const preparedPageQueries = new Map<
  string,
  (database: Database, parameters: PageParameters) => Promise<SummaryRow[]>
>();

function selectPage(database: Database, shape: PageShape, parameters: PageParameters): Promise<SummaryRow[]> {
  // The best plan for a search depends on the pattern, so a search is not prepared.
  if (shape.filter === 'search') return buildPageQuery(database, shape, (name) => sql.val(parameters[name])).execute();
  const key = Object.values(shape).join();
  const runQuery =
    preparedPageQueries.get(key) ??
    definePreparedQuery((builder, bindParameter: BindParameter<PageParameters>) =>
      buildPageQuery(builder, shape, bindParameter),
    );
  preparedPageQueries.set(key, runQuery);
  return runQuery(database, parameters);
}

export async function listInvoices(
  database: Database,
  { businessId, today }: BusinessScope,
  input: InvoiceListInput,
): Promise<Page<InvoiceSummary>> {
  const filter = input.search === '' ? input.tab : 'search';
  const sortBy = input.sortBy ?? (filter === 'paid' || filter === 'search' ? 'issueDate' : 'dueDate');
  const sortDirection = input.sortDirection ?? (sortBy === 'issueDate' ? 'desc' : 'asc');
  const key = decodeCursor(input.cursor, v.tuple([sortValueSchemas[sortBy], invoiceNumberSchema]));
  const pattern = `%${input.search.replace(/[\s\-_/.]/g, '').replace(/[\\%]/g, '\\$&')}%`;
  const rows = await selectPage(
    database,
    { filter, sortBy, sortDirection, hasCursor: key !== undefined },
    { businessId, today, pattern, cursorValue: key?.[0], cursorNumber: key?.[1] },
  );
  return createPage(
    rows,
    (row) => [row[sortBy], row.number],
    (row) => toInvoiceSummary(row, today),
  );
}
