import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Spacing } from '@/constants/theme';
import { AssetRow } from '@/features/market/components/AssetRow';
import { QuoteFigures } from '@/features/market/components/QuoteFigures';
import { useMarketPolling } from '@/features/market/freshness';
import { openAsset } from '@/features/market/navigation';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetWatchlistQuery } from '@/services/api/generated';

const COLLAPSED_ROW_COUNT = 8;

export function WatchlistSection() {
  const watchlist = useCachedQuery(useGetWatchlistQuery(undefined, useMarketPolling()));
  const [isExpanded, setIsExpanded] = useState(false);
  const edit = { label: 'Edit', onPress: () => router.push('/watchlist') };

  return (
    <>
      <SectionHeader action={watchlist.data?.items.length ? edit : undefined} title="Watchlist" />
      <QueryView isCompact query={watchlist} skeleton={<SkeletonRows rowCount={3} />}>
        {({ items }) => (
          <>
            <ListCard>
              {(isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT)).map(
                ({ asset, quote, sparkline }) => (
                  <AssetRow
                    asset={asset}
                    key={asset.symbol}
                    onPress={() => openAsset(asset.symbol)}
                    trailing={<QuoteFigures asset={asset} fetchedQuote={quote} sparkline={sparkline} />}
                  />
                ),
              )}
              {items.length > COLLAPSED_ROW_COUNT && (
                <TextButton
                  label={isExpanded ? 'Show fewer' : `Show all ${items.length}`}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )}
              {items.length === 0 && (
                <ListRow
                  leading={<IconCircle name="star" />}
                  onPress={() => router.push('/search')}
                  subtitle="Its price and chart stay here, one tap away."
                  title="Watch your first asset"
                />
              )}
            </ListCard>
            {items.some(({ quote }) => quote?.isSimulated) && (
              <Text align="right" color="muted" style={styles.footnote} variant="caption">
                Simulated data
              </Text>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { marginVertical: -Spacing.sm },
});
