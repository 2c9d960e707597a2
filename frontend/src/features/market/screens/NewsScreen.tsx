import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { NewsRow } from '@/features/market/components/NewsRow';
import { useListNewsPagesInfiniteQuery } from '@/features/market/newsApi';
import { PagedList } from '@/features/shared/PagedList';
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

  return (
    <PagedList
      emptyState={
        <EmptyState
          action={{ label: 'Check again', onPress: () => void result.refetch() }}
          icon="news"
          message="Headlines appear here as they come in."
          title="No news yet"
          tone="muted"
        />
      }
      renderRow={(item) => <NewsRow isAssetShown={isAssetShown} item={item} />}
      result={result}
    />
  );
}
