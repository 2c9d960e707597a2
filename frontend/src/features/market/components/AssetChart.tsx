import { StyleSheet, View } from 'react-native';

import { CandleChart } from '@/components/charts/CandleChart';
import type { PriceLine } from '@/components/charts/PriceAxis';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { CandleInspector } from '@/features/market/components/CandleInspector';
import { FreshnessLabel } from '@/features/market/components/FreshnessLabel';
import { useMarketPolling } from '@/features/market/freshness';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListBarsQuery, type Candle, type CandleSeries, type Timeframe } from '@/services/api/generated';
import { formatDate, formatDateTime, formatInstant, getLocalDate } from '@/utils/dates';
import { formatCount, formatPrice } from '@/utils/numbers';

const BAR_COUNT = 80;
const TRADING_DATE_OFFSET_MS = 6 * 3_600_000;
const AXIS_PATTERNS: Record<Timeframe, string> = {
  '5m': 'HH:mm',
  '15m': 'HH:mm',
  '1h': 'd MMM',
  '1d': 'd MMM',
};

type AssetChartProps = {
  height: number;
  /** The current price. It is drawn unless the bars are out of date. */
  lastPrice?: number;
  lines?: readonly PriceLine[];
  symbol: string;
  timeframe: Timeframe;
};

/** The newest candles of an asset, with their own loading, empty and error states. */
export function AssetChart({ symbol, timeframe, ...chart }: AssetChartProps) {
  const bars = useCachedQuery(useListBarsQuery({ limit: BAR_COUNT, symbol, timeframe }, useMarketPolling()));

  return (
    <View style={[styles.frame, { minHeight: chart.height }]}>
      <QueryView isCompact query={bars} skeleton={<Skeleton height={chart.height} />}>
        {(series) => <SeriesChart series={series} {...chart} />}
      </QueryView>
    </View>
  );
}

type SeriesChartProps = Omit<AssetChartProps, 'symbol' | 'timeframe'> & { series: CandleSeries };

function SeriesChart({ height, lastPrice, lines = [], series }: SeriesChartProps) {
  const { timezone } = useAccount();
  const { asOf, asset, isSimulated, isStale, items, timeframe } = series;
  const [first, last] = [items[0], items.at(-1)];
  if (!first || !last || !asOf) {
    return (
      <Text align="center" color="muted">
        No {TIMEFRAME_LABELS[timeframe].toLowerCase()} prices for {asset.displaySymbol}.
      </Text>
    );
  }

  const isDaily = timeframe === '1d';
  // A daily bar shows its trading date in any time zone. A forex day opens shortly before midnight UTC.
  const getDailyTime = ({ time }: Candle) => Date.parse(time) + TRADING_DATE_OFFSET_MS;
  const formatAxisTime = (candle: Candle) =>
    formatInstant(
      isDaily ? getDailyTime(candle) : candle.time,
      AXIS_PATTERNS[timeframe],
      isDaily ? 'UTC' : timezone,
    );
  const formatFullTime = (candle: Candle) =>
    isDaily ? formatDate(getLocalDate(getDailyTime(candle), 'UTC')) : formatDateTime(candle.time, timezone);
  const priceLines: PriceLine[] =
    lastPrice === undefined || isStale ? [] : [{ isSolid: true, price: lastPrice, tone: 'muted' }];
  const [firstPrice, finalPrice] = [first.open, last.close].map((price) =>
    formatPrice(price, asset.pricePrecision),
  );

  return (
    <>
      <CandleChart
        candles={items}
        formatTime={formatAxisTime}
        height={height}
        lines={[...lines, ...priceLines]}
        priceDecimals={asset.pricePrecision}
        summary={`${asset.displaySymbol}, ${TIMEFRAME_LABELS[timeframe]}: ${formatCount(items.length, 'candle')} from ${firstPrice} to ${finalPrice}`}
      >
        {(layout) => (
          <CandleInspector
            candles={items}
            formatTime={formatFullTime}
            layout={layout}
            priceDecimals={asset.pricePrecision}
          />
        )}
      </CandleChart>
      {isStale && <FreshnessLabel asOf={asOf} isSimulated={isSimulated} isStale />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
});
