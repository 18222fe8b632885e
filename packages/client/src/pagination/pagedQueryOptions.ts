import type { Page } from '@bank/contract';
import {
  hashKey,
  infiniteQueryOptions,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { findPageIndex, type ListItem, type LoadedPage } from './pageItems';

interface PageParam {
  pageIndex: number;
  cursor?: string;
}

interface PagedProcedure<Input, Item> {
  key: (options: { type: 'infinite'; input: Input }) => QueryKey;
  call: (input: Input & { cursor?: string }, options: { signal: AbortSignal }) => Promise<Page<Item>>;
}

/** A list without an entry is at its first row. */
const visibleRowIndexesByHash = new Map<string, number>();

function isNearViewport(queryHash: string, pages: LoadedPage<ListItem>[], pageIndex: number): boolean {
  return Math.abs(pageIndex - findPageIndex(pages, visibleRowIndexesByHash.get(queryHash) ?? 0)) <= 1;
}

export function recordVisibleRow(queryHash: string, rowIndex: number): void {
  if (rowIndex === 0) visibleRowIndexesByHash.delete(queryHash);
  else visibleRowIndexesByHash.set(queryHash, rowIndex);
}

export async function refetchStaleVisiblePages(queryClient: QueryClient, queryHash: string): Promise<void> {
  const query = queryClient.getQueryCache().get<InfiniteData<LoadedPage<ListItem>>>(queryHash);
  const hasStalePage = query?.state.data?.pages.some(
    ({ staleSince }, pageIndex, pages) => staleSince !== undefined && isNearViewport(queryHash, pages, pageIndex),
  );
  if (query && hasStalePage) {
    await queryClient.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
  }
}

/**
 * Returns the options of an infinite query over keyset pages. A refetch requests only the visible page and its two
 * neighbours. The other pages keep their rows, and so the scroll position, until they approach the viewport.
 */
export function getPagedQueryOptions<Input extends object, Item extends ListItem>(
  procedure: PagedProcedure<NoInfer<Input>, Item>,
  input: Input,
) {
  const initialPageParam: PageParam = { pageIndex: 0 };
  return infiniteQueryOptions({
    queryKey: procedure.key({ type: 'infinite', input }),
    initialPageParam,
    async queryFn(context): Promise<LoadedPage<Item>> {
      const { client, queryKey } = context;
      const { pageIndex, cursor } = context.pageParam;
      const state = client.getQueryState<InfiniteData<LoadedPage<Item>>>(queryKey);
      const loadedPage = state?.data?.pages[pageIndex];
      if (!state?.data || !loadedPage || isNearViewport(hashKey(queryKey), state.data.pages, pageIndex)) {
        return procedure.call({ ...input, cursor }, { signal: context.signal });
      }
      return { staleSince: state.dataUpdatedAt, ...loadedPage };
    },
    getNextPageParam: ({ nextCursor }, pages) =>
      nextCursor === null ? null : { pageIndex: pages.length, cursor: nextCursor },
  });
}
