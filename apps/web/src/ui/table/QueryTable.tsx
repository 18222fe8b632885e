import type { ReactNode } from 'react';
import { QueryState, type QueryStatus } from '../QueryState';
import { DataTable, type DataTableProps, type Pagination } from './DataTable';

interface QueryTableProps<Row, SortKey extends string> extends Omit<
  DataTableProps<Row, SortKey>,
  'rows' | 'pagination'
> {
  query: QueryStatus<readonly Row[]> & Pagination;
  emptyState: ReactNode;
}

/** A DataTable over a paged query, with its loading, offline, error and empty states. */
export function QueryTable<Row, SortKey extends string = never>({
  query,
  emptyState,
  ...tableProps
}: QueryTableProps<Row, SortKey>) {
  return (
    <QueryState query={query}>
      {(rows) => (rows.length === 0 ? emptyState : <DataTable {...tableProps} rows={rows} pagination={query} />)}
    </QueryState>
  );
}
