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
  search: string;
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

/** The WHERE, ORDER BY and LIMIT clauses of a page. */
function buildPageClauses(
  shape: PageShape,
  condition: RawBuilder<boolean>,
  bindParameter: BindParameter<PageParameters>,
) {
  const sortKey = sql.ref(shape.sortBy);
  const direction = sql.raw(shape.sortDirection);
  const isAfterCursor = sql`(${sortKey}, number) ${sql.raw(shape.sortDirection === 'asc' ? '>' : '<')} (${bindParameter('cursorValue')}, ${bindParameter('cursorNumber')})`;
  return sql`
    where business_id = ${bindParameter('businessId')} and ${condition} and ${shape.hasCursor ? isAfterCursor : sql`true`}
    order by ${sortKey} ${direction}, number ${direction} limit ${sql.lit(PAGE_QUERY_LIMIT)}`;
}

/** The best plan depends on the term, so a search is not prepared. Its subquery can run on an index alone. */
function searchInvoices(database: Database, shape: PageShape, parameters: PageParameters): Promise<SummaryRow[]> {
  const bindParameter: BindParameter<PageParameters> = (name) => sql.val(parameters[name]);
  const term = parameters.search.replace(/[\s\-_/.]/g, '');
  // LIKE without a whole trigram would read the entire trigram index.
  const matchesTerm = /[\p{L}\p{N}]{3}/u.test(term)
    ? sql<boolean>`search_key like lower(${`%${term.replace(/[\\%]/g, '\\$&')}%`})`
    : sql<boolean>`strpos(search_key, lower(${term})) > 0`;
  const isOnPage = sql<boolean>`number = any(array(select number from invoices ${buildPageClauses(shape, matchesTerm, bindParameter)}))`;
  return selectSummaryRows(database)
    .modifyEnd(buildPageClauses(shape, isOnPage, bindParameter))
    .execute();
}

const preparedPageQueries = new Map<
  string,
  (database: Database, parameters: PageParameters) => Promise<SummaryRow[]>
>();

function selectPage(database: Database, shape: PageShape, parameters: PageParameters): Promise<SummaryRow[]> {
  const { filter } = shape;
  if (filter === 'search') return searchInvoices(database, shape, parameters);
  const key = Object.values(shape).join();
  const runQuery =
    preparedPageQueries.get(key) ??
    definePreparedQuery((builder, bindParameter: BindParameter<PageParameters>) =>
      selectSummaryRows(builder).modifyEnd(
        buildPageClauses(shape, buildTabCondition(filter, bindParameter('today')), bindParameter),
      ),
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
  const rows = await selectPage(
    database,
    { filter, sortBy, sortDirection, hasCursor: key !== undefined },
    { businessId, today, search: input.search, cursorValue: key?.[0], cursorNumber: key?.[1] },
  );
  return createPage(
    rows,
    (row) => [row[sortBy], row.number],
    (row) => toInvoiceSummary(row, today),
  );
}
