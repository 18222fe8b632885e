import { useMemo, useRef, useState, type KeyboardEvent, type RefObject } from 'react';
import { flushSync } from 'react-dom';

const PAGE_ROW_COUNT = 10;

export interface RowSelection<Row> {
  isSelected: (row: Row) => boolean;
  isSelectable: (row: Row) => boolean;
  /** Accessible name of the row's checkbox. */
  getLabel: (row: Row) => string;
  setSelected: (rows: Row[], isSelected: boolean) => void;
}

export interface RowInteractionOptions<Row> {
  rows: readonly Row[];
  getRowId: (row: Row) => string;
  selection?: RowSelection<Row>;
  onOpenRow?: (row: Row) => void;
}

function findTargetIndex(key: string, index: number, rowCount: number): number | undefined {
  const offsets: Partial<Record<string, number>> = {
    ArrowDown: 1,
    ArrowUp: -1,
    PageDown: PAGE_ROW_COUNT,
    PageUp: -PAGE_ROW_COUNT,
    End: rowCount,
    Home: -rowCount,
  };
  const offset = offsets[key];
  return offset === undefined ? undefined : Math.min(Math.max(index + offset, 0), rowCount - 1);
}

/** Roving focus and range selection. Rows are tracked by id, because a refresh can reorder them. */
export function useRowInteraction<Row>(
  { rows, getRowId, selection, onOpenRow }: RowInteractionOptions<Row>,
  containerRef: RefObject<HTMLElement | null>,
) {
  const [activeRowId, setActiveRowId] = useState<string | null>(null);
  const anchorRowIdRef = useRef<string | null>(null);
  const activeIndex = useMemo(
    () =>
      Math.max(
        0,
        rows.findIndex((row) => getRowId(row) === activeRowId),
      ),
    [rows, getRowId, activeRowId],
  );

  function findAnchorIndex(): number {
    return rows.findIndex((row) => getRowId(row) === anchorRowIdRef.current);
  }

  function setRangeSelected(startIndex: number, endIndex: number, isSelected: boolean): void {
    const range = rows.slice(Math.min(startIndex, endIndex), Math.max(startIndex, endIndex) + 1);
    if (startIndex > endIndex) range.reverse();
    selection?.setSelected(range.filter(selection.isSelectable), isSelected);
  }

  function toggleRow(row: Row, index: number, isRange: boolean): void {
    if (!selection?.isSelectable(row)) return;
    const anchorIndex = isRange ? findAnchorIndex() : -1;
    setRangeSelected(anchorIndex < 0 ? index : anchorIndex, index, !selection.isSelected(row));
    anchorRowIdRef.current = getRowId(row);
  }

  /** Moving away from the anchor row selects; moving back toward it deselects. */
  function extendSelection(row: Row, index: number, targetIndex: number): void {
    if (findAnchorIndex() < 0) anchorRowIdRef.current = getRowId(row);
    const anchorIndex = findAnchorIndex();
    const direction = Math.sign(targetIndex - index);
    const isShrinking = direction !== 0 && (anchorIndex - targetIndex) * direction >= 0;
    if (isShrinking) setRangeSelected(index, targetIndex - direction, false);
    else setRangeSelected(anchorIndex, targetIndex, true);
  }

  function focusRow(index: number): void {
    const row = rows[index];
    if (row === undefined) return;
    // The target row may be outside the rendered range until it is the active one.
    flushSync(() => setActiveRowId(getRowId(row)));
    const element = containerRef.current?.querySelector<HTMLElement>('tr[tabindex="0"]');
    element?.focus({ preventScroll: true });
    element?.scrollIntoView({ block: 'nearest' });
  }

  function handleRowKeyDown(event: KeyboardEvent, row: Row, index: number): void {
    const isTextInput = event.target instanceof HTMLInputElement && event.target.type !== 'checkbox';
    if (isTextInput || event.target instanceof HTMLAnchorElement || event.altKey) return;
    const targetIndex = findTargetIndex(event.key, index, rows.length);
    if (targetIndex !== undefined) {
      if (event.shiftKey) extendSelection(row, index, targetIndex);
      else anchorRowIdRef.current = null;
      focusRow(targetIndex);
    } else if (event.key === ' ' && selection) toggleRow(row, index, false);
    else if (event.key === 'Enter') onOpenRow?.(row);
    else if (event.key === 'a' && (event.ctrlKey || event.metaKey) && selection) setRangeSelected(0, rows.length, true);
    else return;
    event.preventDefault();
  }

  return { activeIndex, setActiveRowId, toggleRow, handleRowKeyDown };
}
