import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import { useCallback, useLayoutEffect, useState, type RefObject } from 'react';

/** In rem. Equals the cell height and the checkbox column width in DataTable.module.css. */
export const ROW_HEIGHT = 2.5;

function getRootFontSize(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize);
}

/** Returns the content width of the element in rem. */
export function useElementWidth(elementRef: RefObject<HTMLElement | null>): number {
  const [width, setWidth] = useState(Infinity);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const measureWidth = () => setWidth(element.clientWidth / getRootFontSize());
    const observer = new ResizeObserver(measureWidth);
    observer.observe(element);
    measureWidth();
    return () => observer.disconnect();
  }, [elementRef]);
  return width;
}

/** Returns the rows to render, each with the height in pixels of the unrendered rows before it. */
export function useVirtualRows(containerRef: RefObject<HTMLElement | null>, rowCount: number, activeIndex: number) {
  const [rowHeight] = useState(() => ROW_HEIGHT * getRootFontSize());
  // eslint-disable-next-line react-hooks/incompatible-library -- The build does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: rowCount,
    getScrollElement: () => containerRef.current,
    estimateSize: () => rowHeight,
    overscan: 12,
    // The active row stays mounted when it scrolls out of view, so that it keeps the focus.
    rangeExtractor: useCallback(
      (range: Range) =>
        [...new Set([...defaultRangeExtractor(range), activeIndex])].sort((left, right) => left - right),
      [activeIndex],
    ),
  });
  const items = virtualizer.getVirtualItems();
  return {
    virtualRows: items.map(({ index, start }, position) => ({ index, gap: start - (items[position - 1]?.end ?? 0) })),
    firstVisibleIndex: virtualizer.range?.startIndex ?? 0,
    trailingGap: virtualizer.getTotalSize() - (items.at(-1)?.end ?? 0),
  };
}
