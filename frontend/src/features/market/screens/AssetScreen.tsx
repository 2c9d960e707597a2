import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { AssetPriceCard, CHART_HEIGHT } from '@/features/market/components/AssetPriceCard';
import { KeyLevelsSection } from '@/features/market/components/KeyLevelsSection';
import { NewsSection } from '@/features/market/components/NewsSection';
import { QueryView } from '@/features/shared/QueryView';
import { WatchButton } from '@/features/watchlist/components/WatchButton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { getErrorCode } from '@/services/api/errors';
import {
  api,
  useGetAssetQuery,
  useListNewsQuery,
  type AssetDetail,
  type Timeframe,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { formatDate } from '@/utils/dates';

const HEADLINE_COUNT = 3;

export function AssetScreen() {
  const { symbol } = useLocalSearchParams<{ symbol: string }>();
  const dispatch = useAppDispatch();
  const query = useCachedQuery(useGetAssetQuery({ symbol }));
  const asset = query.data;
  const params = { symbol: asset?.symbol };
  const hasPrices = asset !== undefined && asset.timeframes.length > 0;

  function refreshMarketData() {
    dispatch(api.util.invalidateTags(['market']));
    return query.refetch();
  }

  return (
    <Screen
      actions={
        asset && (
          <>
            {hasPrices && (
              <IconButton
                icon="bell"
                label="Set an alert"
                onPress={() => router.push({ params, pathname: '/alerts/new' })}
              />
            )}
            <WatchButton asset={asset} />
          </>
        )
      }
      footer={
        hasPrices && (
          <Row>
            <View style={styles.action}>
              <Button
                icon="analyse"
                label="Analyse"
                onPress={() => router.dismissTo({ params, pathname: '/analyse' })}
                variant="secondary"
              />
            </View>
            <View style={styles.action}>
              <Button label="Plan a trade" onPress={() => router.push({ params, pathname: '/planner' })} />
            </View>
          </Row>
        )
      }
      onRefresh={refreshMarketData}
      subtitle={asset?.name}
      title={asset?.displaySymbol ?? symbol}
    >
      {getErrorCode(query.error) === 'assetNotFound' ? (
        <EmptyState
          action={{ label: 'Search assets', onPress: () => router.replace('/search') }}
          icon="search"
          message="Evenkeel doesn’t cover this symbol. Search by ticker or name instead."
          title="Asset not found"
          tone="muted"
        />
      ) : (
        <QueryView
          query={query}
          skeleton={
            <>
              <Card leadTone="accent">
                <Skeleton height={55} width="60%" />
                <Skeleton height={CHART_HEIGHT} />
                <Skeleton height={44} isRound />
              </Card>
              <SkeletonRows rowCount={2} />
            </>
          }
        >
          {(data) => <AssetContent asset={data} key={data.symbol} />}
        </QueryView>
      )}
    </Screen>
  );
}

function AssetContent({ asset }: { asset: AssetDetail }) {
  const [chosenTimeframe, setChosenTimeframe] = useState<Timeframe>();
  const news = useCachedQuery(useListNewsQuery({ limit: HEADLINE_COUNT, symbols: asset.symbol }));
  const timeframe = chosenTimeframe ?? asset.timeframes.at(-1);

  return (
    <>
      {timeframe ? (
        <AssetPriceCard asset={asset} onTimeframeChange={setChosenTimeframe} timeframe={timeframe} />
      ) : (
        <Card>
          <EmptyState
            icon="candles"
            message={`There is no market data for ${asset.displaySymbol} yet. Watch it, and its price appears on Home once there is.`}
            title="No prices yet"
            tone="muted"
          />
        </Card>
      )}
      {asset.assetClass === 'stock' && (
        <ListCard>
          <ListRow
            leading={<IconCircle name="calendar" />}
            title="Next earnings"
            value={
              asset.nextEarningsDate ? formatDate(asset.nextEarningsDate, { hasWeekday: true }) : 'Not known'
            }
          />
        </ListCard>
      )}
      {timeframe && <KeyLevelsSection asset={asset} timeframe={timeframe} />}
      <NewsSection news={news} symbol={asset.symbol} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
