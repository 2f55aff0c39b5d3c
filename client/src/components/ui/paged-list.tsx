import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { isAccessError } from '../../api/api-error';
import type { PagedQuery } from '../../hooks/use-paged-query';
import { useRefreshControl } from '../../hooks/use-refresh-control';
import { Button } from './button';
import { QueryBoundary } from './query-boundary';
import { SkeletonList } from './skeleton';

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactNode;
  header?: ReactNode;
  /** Shows after the last page. */
  footer?: ReactElement;
  /** By default the key is the item's `id`. */
  getKey?: (item: Item) => string;
}

export function PagedList<Item>({
  query,
  renderItem,
  emptyState,
  header,
  footer,
  getKey,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(query.refetch);
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetching && !isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  // The button covers a failed page, and an end that was reached during a refetch.
  const nextPageControl = isFetchingNextPage ? (
    <SkeletonList rowCount={1} />
  ) : (
    <Button
      label={isFetchNextPageError ? t('common.retry') : t('common.loadMore')}
      variant="ghost"
      size="small"
      requiresNetwork
      onPress={query.fetchNextPage}
    />
  );

  return (
    <FlatList
      data={isAccessError(query.error) ? [] : query.data}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <View className="gap-3">{header}</View> : null}
      ListEmptyComponent={
        <View className="grow">
          <QueryBoundary query={query}>{() => emptyState}</QueryBoundary>
        </View>
      }
      ListFooterComponent={hasNextPage ? nextPageControl : footer}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow gap-3 px-gutter pb-24 pt-2"
    />
  );
}
