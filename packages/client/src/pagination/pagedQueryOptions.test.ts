import { PAGE_SIZE } from '@bank/contract';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { getPagedQueryOptions, recordVisibleRow, refetchStaleVisiblePages } from './pagedQueryOptions';
import { selectPageItems } from './pageItems';

/** Loads all 1,000 rows of a list that is ordered by `sortKey`. */
async function loadList() {
  const rows = Array.from({ length: 1000 }, (_, index) => ({ id: `row-${index}`, sortKey: index }));
  const call = vi.fn(async ({ cursor = '-Infinity' }) => {
    const items = rows.filter(({ sortKey }) => sortKey > Number(cursor)).slice(0, PAGE_SIZE);
    return { items, nextCursor: items.length === 0 || items.at(-1) === rows.at(-1) ? null : `${items.at(-1).sortKey}` };
  });
  const queryClient = new QueryClient();
  const observer = new InfiniteQueryObserver(queryClient, getPagedQueryOptions({ key: () => ['rows'], call }, {}));
  observer.subscribe(() => undefined);
  while ((await observer.fetchNextPage()).hasNextPage);
  call.mockClear();

  const { queryHash } = observer.getCurrentQuery();
  return {
    rows,
    call,
    fetchNextPage: observer.fetchNextPage,
    publishChange: () => queryClient.invalidateQueries(),
    getItems: () => selectPageItems(observer.getCurrentResult().data),
    scrollToRow(rowIndex) {
      recordVisibleRow(queryHash, rowIndex);
      return refetchStaleVisiblePages(queryClient, queryHash);
    },
  };
}

test('a change refetches three of 20 pages, and keeps the other rows', async () => {
  const { rows, call, publishChange, getItems, scrollToRow } = await loadList();
  await scrollToRow(600);
  rows[601] = { ...rows[601], status: 'paid' };

  await publishChange();

  expect(call).toHaveBeenCalledTimes(3);
  expect(getItems()).toEqual(rows);
});

test('a skipped page is refetched once, when it approaches the viewport', async () => {
  const { rows, call, publishChange, getItems, scrollToRow } = await loadList();
  await scrollToRow(600);
  rows.unshift({ id: 'new', sortKey: -1 });
  await publishChange();
  call.mockClear();

  await scrollToRow(1);
  await scrollToRow(0);

  expect(call).toHaveBeenCalledTimes(2);
  expect(getItems().slice(0, 100)).toEqual(rows.slice(0, 100));
});

test('a jump past pages of duplicates refetches the page that holds the visible row', async () => {
  const { rows, publishChange, getItems, scrollToRow } = await loadList();
  await scrollToRow(0);
  rows.splice(0, 100);
  rows[600] = { ...rows[600], status: 'paid' };
  await publishChange();

  await scrollToRow(600);

  expect(getItems()[600]).toEqual(rows[600]);
});

test.each([
  ['1 removed row', (rows) => rows.splice(10, 1)],
  ['400 removed rows', (rows) => rows.splice(10, 400)],
  ['1 added row', (rows) => rows.unshift({ id: 'new', sortKey: -1 })],
  ['1 moved row', (rows) => rows.unshift({ ...rows.pop(), sortKey: -1 })],
])('after %s, scrolling shows every current row once', async (_description, changeRows) => {
  const { rows, fetchNextPage, publishChange, getItems, scrollToRow } = await loadList();
  await scrollToRow(0);
  changeRows(rows);
  await publishChange();
  expect(new Set(getItems().map(({ id }) => id)).size).toBe(getItems().length);

  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += PAGE_SIZE) await scrollToRow(rowIndex);
  await fetchNextPage();

  expect(getItems()).toEqual(rows);
});
