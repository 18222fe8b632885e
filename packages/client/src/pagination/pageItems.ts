import type { Page } from '@bank/contract';

export type ListItem = { id: string } | { orderId: string };

export interface LoadedPage<Item> extends Page<Item> {
  /** Set on a page that a refetch skipped: the last time at which it was current. */
  staleSince?: number;
}

const pageIndexesByPages = new WeakMap<object, number[]>();

function getItemId(item: ListItem): string {
  return 'id' in item ? item.id : item.orderId;
}

/** Returns the items of each page. An item that moved between pages appears once, in a current page if possible. */
function deduplicateItems<Item extends ListItem>(pages: LoadedPage<Item>[]): Item[][] {
  const pagesByItemId = new Map<string, LoadedPage<Item>>();
  for (const page of pages) {
    for (const itemId of page.items.map(getItemId)) {
      if (page.staleSince === undefined || !pagesByItemId.has(itemId)) pagesByItemId.set(itemId, page);
    }
  }
  return pages.map((page) => page.items.filter((item) => pagesByItemId.get(getItemId(item)) === page));
}

export function selectPageItems<Item extends ListItem>({ pages }: { pages: LoadedPage<Item>[] }): Item[] {
  return deduplicateItems(pages).flat();
}

/** `rowIndex` refers to the result of `selectPageItems`, and is clamped to its last row. */
export function findPageIndex(pages: LoadedPage<ListItem>[], rowIndex: number): number {
  const pageIndexes =
    pageIndexesByPages.get(pages) ?? deduplicateItems(pages).flatMap((items, pageIndex) => items.map(() => pageIndex));
  pageIndexesByPages.set(pages, pageIndexes);
  return pageIndexes[rowIndex] ?? pageIndexes.at(-1) ?? 0;
}
