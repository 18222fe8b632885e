import { useTranslation } from '@bank/client/i18n';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import { Checkbox } from './Checkbox';
import { sumColumnWidths, type Column, type Sort } from './columns';
import styles from './DataTable.module.css';
import type { RowSelection } from './useRowInteraction';

const SORT_STATES = {
  asc: { ariaSort: 'ascending', Icon: ArrowUp },
  desc: { ariaSort: 'descending', Icon: ArrowDown },
  none: { ariaSort: undefined, Icon: ChevronsUpDown },
} as const;

export interface TableHeaderProps<Row, SortKey extends string> {
  rows: readonly Row[];
  columns: readonly Column<Row, SortKey>[];
  selection?: RowSelection<Row>;
  sort?: Sort<SortKey>;
  onSortChange?: (sort: Sort<SortKey>) => void;
}

function SelectAllCheckbox<Row>({ rows, selection }: { rows: readonly Row[]; selection: RowSelection<Row> }) {
  const { t } = useTranslation();
  const { isSelected, isSelectable, setSelected } = selection;
  const hasSelection = rows.some(isSelected);
  return (
    <Checkbox
      label={t('desktop.table.selectAll')}
      state={hasSelection && rows.some((row) => isSelectable(row) && !isSelected(row)) ? 'mixed' : hasSelection}
      isDisabled={!rows.some(isSelectable)}
      onToggle={() => setSelected(rows.filter(hasSelection ? isSelected : isSelectable), !hasSelection)}
    />
  );
}

export function TableHeader<Row, SortKey extends string>({
  rows,
  columns,
  selection,
  sort,
  onSortChange,
}: TableHeaderProps<Row, SortKey>) {
  const { t } = useTranslation();
  const totalWidth = sumColumnWidths(columns);
  return (
    <thead>
      <tr aria-rowindex={1}>
        {selection && (
          <th scope="col" className={styles.checkboxCell}>
            <span className="visuallyHidden">{t('desktop.table.selection')}</span>
            <SelectAllCheckbox rows={rows} selection={selection} />
          </th>
        )}
        {columns.map(({ header, width, align, sortKey }) => {
          const direction = sort && sort.sortBy === sortKey ? sort.sortDirection : 'none';
          const { ariaSort, Icon } = SORT_STATES[direction];
          return (
            <th
              key={header}
              scope="col"
              aria-sort={ariaSort}
              data-align={align}
              style={{ width: `${(100 * width) / totalWidth}%` }}
            >
              {sortKey ? (
                <button
                  type="button"
                  className={styles.sortButton}
                  onClick={() =>
                    onSortChange?.({ sortBy: sortKey, sortDirection: direction === 'asc' ? 'desc' : 'asc' })
                  }
                >
                  {header}
                  <Icon size={14} />
                </button>
              ) : (
                header
              )}
            </th>
          );
        })}
      </tr>
    </thead>
  );
}
