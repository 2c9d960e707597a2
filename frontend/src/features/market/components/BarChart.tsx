import { CandleChart, type CandleMarker } from '@/components/charts/CandleChart';
import type { PriceLine } from '@/components/charts/PriceAxis';
import { formatAxisTime, formatBarTime } from '@/features/market/barTimes';
import { CandleInspector } from '@/features/market/components/CandleInspector';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { useAccount } from '@/hooks/useAccount';
import type { AssetSummary, Candle, Timeframe } from '@/services/api/generated';
import { formatCount, formatPrice } from '@/utils/numbers';

type BarChartProps = {
  asset: AssetSummary;
  candles: readonly Candle[];
  height: number;
  lines?: readonly PriceLine[];
  markers?: readonly CandleMarker[];
  timeframe: Timeframe;
};

/** An asset's candles with a time axis. Holding a finger on it shows one candle's prices. */
export function BarChart({ asset, candles, timeframe, ...chart }: BarChartProps) {
  const { timezone } = useAccount();
  const { displaySymbol, pricePrecision } = asset;
  const [first, last] = [candles[0], candles.at(-1)];
  if (!first || !last) return null;
  const range = `from ${formatPrice(first.open, pricePrecision)} to ${formatPrice(last.close, pricePrecision)}`;

  return (
    <CandleChart
      candles={candles}
      formatTime={(candle) => formatAxisTime(candle, timeframe, timezone)}
      priceDecimals={pricePrecision}
      summary={`${displaySymbol}, ${TIMEFRAME_LABELS[timeframe]}: ${formatCount(candles.length, 'candle')} ${range}`}
      {...chart}
    >
      {(layout) => (
        <CandleInspector
          candles={candles}
          formatTime={(candle) => formatBarTime(candle, timeframe, timezone)}
          layout={layout}
          priceDecimals={pricePrecision}
        />
      )}
    </CandleChart>
  );
}
