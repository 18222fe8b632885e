import { hashKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { recordVisibleRow, refetchStaleVisiblePages, type getPagedQueryOptions } from './pagedQueryOptions';
import { selectPageItems, type ListItem } from './pageItems';

/** `data` holds all loaded items. The list that shows them must report its position to `onVisibleRowChange`. */
export function usePagedQuery<Item extends ListItem>(options: ReturnType<typeof getPagedQueryOptions<object, Item>>) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({ ...options, select: selectPageItems<Item> });
  const queryHash = hashKey(options.queryKey);

  const onVisibleRowChange = useCallback(
    (rowIndex: number) => {
      recordVisibleRow(queryHash, rowIndex);
      void refetchStaleVisiblePages(queryClient, queryHash);
    },
    [queryClient, queryHash],
  );

  useEffect(() => () => recordVisibleRow(queryHash, 0), [queryHash]);
  // The user may have scrolled to a page that the last fetch had already skipped.
  useEffect(() => void refetchStaleVisiblePages(queryClient, queryHash), [queryClient, queryHash, query.dataUpdatedAt]);

  return { ...query, onVisibleRowChange };
}
