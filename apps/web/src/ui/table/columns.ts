import type { ReactNode } from 'react';

export interface Column<Row, SortKey extends string = never> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Minimum width in rem. Spare width is distributed in proportion to it. */
  width: number;
  align?: 'end';
  sortKey?: SortKey;
  /** When the table is too narrow, columns are hidden in ascending `hideOrder`. Without it, a column always shows. */
  hideOrder?: number;
}

export interface Sort<SortKey extends string> {
  sortBy: SortKey;
  sortDirection: 'asc' | 'desc';
}

export function sumColumnWidths(columns: readonly { width: number }[]): number {
  return columns.reduce((sum, { width }) => sum + width, 0);
}

/** Returns the columns that fit `availableWidth` rem, in their original order. */
export function selectVisibleColumns<Item extends { width: number; hideOrder?: number }>(
  columns: readonly Item[],
  availableWidth: number,
): readonly Item[] {
  const optionalColumns = columns
    .filter(({ hideOrder }) => hideOrder !== undefined)
    .sort((left, right) => (left.hideOrder ?? 0) - (right.hideOrder ?? 0));
  let visibleColumns = columns;
  for (const optionalColumn of optionalColumns) {
    if (sumColumnWidths(visibleColumns) <= availableWidth) break;
    visibleColumns = visibleColumns.filter((column) => column !== optionalColumn);
  }
  return visibleColumns;
}
