import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { BarChart } from '@/features/market/components/BarChart';
import { FreshnessLabel } from '@/features/market/components/FreshnessLabel';
import { useMarketPolling } from '@/features/market/freshness';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListBarsQuery, type Quote, type Timeframe } from '@/services/api/generated';

const BAR_COUNT = 80;

type AssetChartProps = {
  height: number;
  /** Its price is drawn as a line, unless the bars are out of date. */
  quote?: Quote;
  symbol: string;
  timeframe: Timeframe;
};

/** The newest candles of an asset, with their own loading, empty and error states. */
export function AssetChart({ height, quote, symbol, timeframe }: AssetChartProps) {
  const bars = useCachedQuery(useListBarsQuery({ limit: BAR_COUNT, symbol, timeframe }, useMarketPolling()));

  return (
    <View style={[styles.frame, { minHeight: height }]}>
      <QueryView isCompact query={bars} skeleton={<Skeleton height={height} />}>
        {({ asOf, asset, isSimulated, isStale, items }) =>
          asOf === null ? (
            <Text align="center" color="muted">
              No {TIMEFRAME_LABELS[timeframe].toLowerCase()} prices for {asset.displaySymbol}.
            </Text>
          ) : (
            <>
              <BarChart
                asset={asset}
                candles={items}
                height={height}
                lines={quote && !isStale ? [{ price: quote.price, tone: 'accent' }] : []}
                timeframe={timeframe}
              />
              {isStale && asOf !== quote?.asOf && (
                <FreshnessLabel asOf={asOf} isSimulated={isSimulated} isStale />
              )}
            </>
          )
        }
      </QueryView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
