import { Screen } from '@/components/ui/Screen';
import { AssetSearch } from '@/features/market/components/AssetSearch';
import { openAsset } from '@/features/market/navigation';
import { WatchButton } from '@/features/watchlist/components/WatchButton';

export function SearchScreen() {
  return (
    <Screen isScrollable={false} title="Search">
      <AssetSearch
        onSelect={({ symbol }) => openAsset(symbol)}
        renderAction={(asset) => <WatchButton asset={asset} isInRow />}
      />
    </Screen>
  );
}
