import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { AssetPickerSheet } from '@/features/market/components/AssetPickerSheet';
import { QueryView } from '@/features/shared/QueryView';
import { SortableAssetList } from '@/features/watchlist/components/SortableAssetList';
import { useWatchlistActions } from '@/features/watchlist/useWatchlistActions';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetWatchlistQuery, type Watchlist } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

function describeSize({ items, maxItemCount }: Watchlist): string {
  return maxItemCount === null
    ? formatCount(items.length, 'asset')
    : `${items.length} of ${maxItemCount} assets`;
}

function describeLimit({ hiddenItemCount, maxItemCount }: Watchlist): string {
  const benefit =
    hiddenItemCount > 0
      ? `Pro brings back your ${formatCount(hiddenItemCount, 'hidden asset')}.`
      : 'Pro has no limit.';
  return `Free watches ${maxItemCount} assets. ${benefit}`;
}

export function WatchlistScreen() {
  const query = useCachedQuery(useGetWatchlistQuery());
  const { addSymbol, isSaving, removeSymbol, reorderSymbols } = useWatchlistActions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isOffline = useIsOffline();
  const watchlist = query.data;
  const isFull = watchlist !== undefined && watchlist.items.length === watchlist.maxItemCount;

  return (
    <Screen
      footer={
        watchlist && (
          <Button
            icon={isFull ? 'lock' : 'add'}
            isDisabled={isOffline}
            label={isFull ? 'Watch more with Pro' : 'Add an asset'}
            onPress={() => (isFull ? openPaywall('watchlist') : setIsPickerVisible(true))}
          />
        )
      }
      subtitle={watchlist && describeSize(watchlist)}
      title="Watchlist"
    >
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="star"
              message="Add the assets you trade, and Home shows their prices at a glance."
              title="Nothing watched yet"
            />
          ) : (
            <SortableAssetList
              assets={items.map(({ asset }) => asset)}
              isDisabled={isOffline}
              onReorder={reorderSymbols}
              renderAction={({ displaySymbol, symbol }) => (
                <IconButton
                  color="muted"
                  icon="delete"
                  isDisabled={isOffline || isSaving}
                  label={`Remove ${displaySymbol}`}
                  onPress={() => void removeSymbol(symbol)}
                  variant="plain"
                />
              )}
            />
          )
        }
      </QueryView>
      {isFull && <Notice icon="lock" message={describeLimit(watchlist)} />}
      <AssetPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={({ symbol }) => void addSymbol(symbol)}
        title="Add an asset"
      />
    </Screen>
  );
}
