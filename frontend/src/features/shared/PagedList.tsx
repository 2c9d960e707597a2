import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Colors, Spacing } from '@/constants/theme';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery, type QueryResult } from '@/hooks/useCachedQuery';

type PagedListProps<Item> = {
  emptyState: ReactElement;
  renderRow: (item: Item) => ReactNode;
  /** The result of an infinite query's hook. */
  result: QueryResult<{ pages: { items: Item[] }[] }> & {
    fetchNextPage: () => unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
  };
};

/** A cached list that loads its next page on scrolling. It fills a screen that does not scroll itself. */
export function PagedList<Item extends { id: number | string }>({
  emptyState,
  renderRow,
  result,
}: PagedListProps<Item>) {
  const query = useCachedQuery(result);
  const items = query.data?.pages.flatMap((page) => page.items);

  return (
    <QueryView query={{ ...query, data: items }} skeleton={<SkeletonRows rowCount={7} />}>
      {(data) =>
        data.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            contentContainerStyle={styles.list}
            data={data}
            keyExtractor={({ id }) => String(id)}
            ListFooterComponent={
              result.isFetchingNextPage ? (
                <ActivityIndicator color={Colors.muted} style={styles.spinner} />
              ) : null
            }
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => void (result.hasNextPage && result.fetchNextPage())}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            renderItem={({ index, item }) => (
              <ListCardItem isFirst={index === 0} isLast={index === data.length - 1}>
                {renderRow(item)}
              </ListCardItem>
            )}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: Spacing.lg },
  spinner: { padding: Spacing.lg },
});
