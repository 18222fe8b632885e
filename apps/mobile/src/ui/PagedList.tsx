import { spacing } from '@bank/client/design';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { QueryView, type QueryState } from './QueryView';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PagedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  isFetching?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  onVisibleRowChange?: (rowIndex: number) => void;
}

interface PagedListProps<Item> {
  /** An infinite query, or a plain one for a list without pages. */
  query: PagedQueryState;
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the rows, inside the screen margin. */
  header?: ReactNode;
  emptyState?: ReactNode;
}

export function PagedList<Item>({ query, items, getKey, renderItem, header, emptyState }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);

  const loadNextPage = async () => {
    if (!query.hasNextPage) return;
    // During a refetch the first call only awaits it; cancelling it would leave outdated rows on screen.
    if (query.isFetching) await query.fetchNextPage?.({ cancelRefetch: false });
    await query.fetchNextPage?.({ cancelRefetch: false });
  };

  const footer = query.isFetchNextPageError ? (
    <EmptyState title={t('ui.loadFailed')} action={{ label: t('common.retry'), onPress: () => void loadNextPage() }} />
  ) : (
    <View style={styles.footer}>{query.hasNextPage && query.isFetching && <Skeleton rowCount={1} />}</View>
  );

  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first row is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onViewableItemsChanged={({ viewableItems: [firstRow] }) => {
        if (firstRow) query.onVisibleRowChange?.(firstRow.index ?? 0);
      }}
      onEndReached={() => void loadNextPage()}
      onEndReachedThreshold={1}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { paddingBottom: spacing.lg },
});
