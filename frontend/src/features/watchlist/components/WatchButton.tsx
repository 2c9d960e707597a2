import { IconButton } from '@/components/ui/IconButton';
import { useWatchlistActions } from '@/features/watchlist/useWatchlistActions';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetWatchlistQuery, type AssetSummary } from '@/services/api/generated';

type WatchButtonProps = { asset: AssetSummary; isInRow?: boolean };

/** Adds `asset` to the watchlist, or removes it. */
export function WatchButton({ asset, isInRow }: WatchButtonProps) {
  const watchlist = useCachedQuery(useGetWatchlistQuery());
  const { addSymbol, isSaving, removeSymbol } = useWatchlistActions();
  const isOffline = useIsOffline();
  const isWatched = watchlist.data?.items.some((item) => item.asset.symbol === asset.symbol);
  const button = {
    isDisabled: isOffline || isSaving,
    label: isWatched ? `Stop watching ${asset.displaySymbol}` : `Watch ${asset.displaySymbol}`,
    onPress: () => void (isWatched ? removeSymbol : addSymbol)(asset.symbol),
  };

  if (isInRow) {
    return (
      <IconButton
        {...button}
        color={isWatched ? 'accent' : 'muted'}
        icon={isWatched ? 'checkCircle' : 'star'}
        variant="plain"
      />
    );
  }
  return (
    <IconButton
      {...button}
      color={isWatched ? 'accent' : 'text'}
      icon="star"
      variant={isWatched ? 'filled' : 'outlined'}
    />
  );
}
