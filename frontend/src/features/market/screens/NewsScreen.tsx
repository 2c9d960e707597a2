import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Colors, Spacing } from '@/constants/theme';
import { NewsRow } from '@/features/market/components/NewsRow';
import { useListNewsPagesInfiniteQuery } from '@/features/market/newsApi';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetWatchlistQuery } from '@/services/api/generated';

const SCOPES = [
  { label: 'All markets', value: 'all' },
  { label: 'My watchlist', value: 'watchlist' },
] as const;

export function NewsScreen() {
  const { symbol } = useLocalSearchParams<{ symbol?: string }>();
  const [scope, setScope] = useState<(typeof SCOPES)[number]['value']>('all');

  return (
    <Screen isScrollable={false} title={symbol ? `${symbol} news` : 'News'}>
      {!symbol && <SegmentedControl label="News about" onChange={setScope} options={SCOPES} value={scope} />}
      {scope === 'all' ? <NewsList isAssetShown={Boolean(symbol)} symbols={symbol} /> : <WatchlistNews />}
    </Screen>
  );
}

function WatchlistNews() {
  const watchlist = useCachedQuery(useGetWatchlistQuery());

  return (
    <QueryView query={watchlist} skeleton={<SkeletonRows rowCount={8} />}>
      {({ items }) =>
        items.length > 0 ? (
          <NewsList symbols={items.map(({ asset }) => asset.symbol).join()} />
        ) : (
          <EmptyState
            action={{ label: 'Find an asset', onPress: () => router.push('/search') }}
            icon="star"
            message="Watch an asset, and its headlines are gathered here."
            title="Your watchlist is empty"
          />
        )
      }
    </QueryView>
  );
}

function NewsList({ isAssetShown, symbols }: { isAssetShown?: boolean; symbols?: string }) {
  const result = useListNewsPagesInfiniteQuery({ symbols });
  const news = useCachedQuery(result);
  const items = news.data?.pages.flatMap((page) => page.items);

  return (
    <QueryView query={{ ...news, data: items }} skeleton={<SkeletonRows rowCount={8} />}>
      {(data) => (
        <FlashList
          contentContainerStyle={styles.list}
          data={data}
          keyExtractor={(item) => item.id}
          ListEmptyComponent={
            <EmptyState
              action={{ label: 'Check again', onPress: () => void news.refetch() }}
              icon="news"
              message="Headlines appear here as they come in."
              title="No news yet"
              tone="muted"
            />
          }
          ListFooterComponent={
            result.isFetchingNextPage ? (
              <ActivityIndicator color={Colors.muted} style={styles.spinner} />
            ) : null
          }
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => void (result.hasNextPage && result.fetchNextPage())}
          refreshControl={<PullToRefresh onRefresh={news.refetch} />}
          renderItem={({ index, item }) => (
            <ListCardItem isFirst={index === 0} isLast={index === data.length - 1}>
              <NewsRow isAssetShown={isAssetShown} item={item} />
            </ListCardItem>
          )}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: Spacing.lg },
  spinner: { padding: Spacing.lg },
});
