import type { FetchStatus } from '@tanstack/react-query';
import { Fragment, useEffect, useMemo, useRef, type MouseEvent } from 'react';
import { Spinner } from '../Button';
import { Checkbox } from './Checkbox';
import { selectVisibleColumns, sumColumnWidths, type Column, type Sort } from './columns';
import styles from './DataTable.module.css';
import { TableHeader, type TableHeaderProps } from './TableHeader';
import { useRowInteraction, type RowInteractionOptions } from './useRowInteraction';
import { ROW_HEIGHT, useElementWidth, useVirtualRows } from './useVirtualRows';

const PREFETCH_ROW_COUNT = 10;

export interface Pagination {
  hasNextPage: boolean;
  fetchStatus: FetchStatus;
  isError: boolean;
  fetchNextPage: () => unknown;
  onVisibleRowChange: (rowIndex: number) => void;
}

export interface DataTableProps<Row, SortKey extends string>
  extends TableHeaderProps<Row, SortKey>, RowInteractionOptions<Row> {
  label: string;
  /** The row that the side panel shows. */
  openRowId?: string;
  canOpenRow?: (row: Row) => boolean;
  /** By default, the table fills the remaining height of the page. */
  height?: 'content';
  pagination?: Pagination;
}

function SpacerRow({ height }: { height: number }) {
  return (
    height > 0 && (
      <tr aria-hidden>
        <td style={{ height, padding: 0 }} />
      </tr>
    )
  );
}

/** With stable `columns`, a change of selection or scroll position renders no cell again. */
function RowCells<Row>({ row, columns }: { row: Row; columns: readonly Column<Row, string>[] }) {
  return useMemo(
    () =>
      columns.map(({ header, align, renderCell }) => (
        <td key={header} data-align={align}>
          {renderCell(row)}
        </td>
      )),
    [row, columns],
  );
}

function setTooltipIfTruncated({ target }: MouseEvent): void {
  const cell = target instanceof Element ? target.closest('td') : null;
  if (cell) cell.title = cell.scrollWidth > cell.clientWidth ? cell.innerText : '';
}

export function DataTable<Row, SortKey extends string = never>(props: DataTableProps<Row, SortKey>) {
  const { label, rows, getRowId, selection, onOpenRow, openRowId, height, pagination } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const { activeIndex, setActiveRowId, toggleRow, handleRowKeyDown } = useRowInteraction(props, containerRef);
  const { virtualRows, firstVisibleIndex, trailingGap } = useVirtualRows(containerRef, rows.length, activeIndex);
  const checkboxWidth = selection ? ROW_HEIGHT : 0;
  const availableWidth = useElementWidth(containerRef) - checkboxWidth;
  const columns = useMemo(() => selectVisibleColumns(props.columns, availableWidth), [props.columns, availableWidth]);

  const isNearEnd = (virtualRows.at(-1)?.index ?? 0) >= rows.length - PREFETCH_ROW_COUNT;
  const canFetch = pagination?.hasNextPage && pagination.fetchStatus === 'idle' && !pagination.isError;
  const fetchNextPage = isNearEnd && canFetch ? pagination.fetchNextPage : null;
  useEffect(() => void fetchNextPage?.(), [fetchNextPage, rows.length]);
  const onVisibleRowChange = pagination?.onVisibleRowChange;
  useEffect(() => onVisibleRowChange?.(firstVisibleIndex), [onVisibleRowChange, firstVisibleIndex]);
  // The side panel narrows the page, which can wrap the toolbar and push the open row out of view.
  useEffect(() => {
    containerRef.current?.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest' });
  }, [openRowId]);

  function changeSort(sort: Sort<SortKey>): void {
    containerRef.current?.scrollTo({ top: 0 });
    setActiveRowId(null);
    props.onSortChange?.(sort);
  }

  function renderRow(row: Row, index: number) {
    const isSelected = selection?.isSelected(row);
    return (
      <tr
        className={styles.row}
        tabIndex={index === activeIndex ? 0 : -1}
        aria-rowindex={index + 2}
        aria-selected={isSelected}
        aria-current={getRowId(row) === openRowId || undefined}
        data-clickable={onOpenRow && (props.canOpenRow?.(row) ?? true)}
        onFocus={() => setActiveRowId(getRowId(row))}
        onKeyDown={(event) => handleRowKeyDown(event, row, index)}
        onClick={() => onOpenRow?.(row)}
      >
        {selection && (
          <td className={styles.checkboxCell}>
            <Checkbox
              label={selection.getLabel(row)}
              state={isSelected ?? false}
              isDisabled={!selection.isSelectable(row)}
              tabIndex={-1}
              onToggle={(isRange) => toggleRow(row, index, isRange)}
            />
          </td>
        )}
        <RowCells row={row} columns={columns} />
      </tr>
    );
  }

  return (
    <div ref={containerRef} className={styles.container} data-height={height}>
      <table
        role="grid"
        className={styles.table}
        style={{ minWidth: `${sumColumnWidths(columns) + checkboxWidth}rem` }}
        aria-label={label}
        aria-rowcount={pagination?.hasNextPage ? -1 : rows.length + 1}
        aria-multiselectable={selection && true}
      >
        <TableHeader {...props} columns={columns} onSortChange={changeSort} />
        <tbody onMouseOver={setTooltipIfTruncated}>
          {virtualRows.map(({ index, gap }) => {
            const row = rows[index];
            return (
              row !== undefined && (
                <Fragment key={getRowId(row)}>
                  <SpacerRow height={gap} />
                  {renderRow(row, index)}
                </Fragment>
              )
            );
          })}
          <SpacerRow height={trailingGap} />
        </tbody>
      </table>
      {pagination?.hasNextPage && pagination.fetchStatus === 'fetching' && (
        <div className={styles.footer}>
          <Spinner size={20} />
        </div>
      )}
    </div>
  );
}
