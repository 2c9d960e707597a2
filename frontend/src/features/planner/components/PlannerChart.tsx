import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { CandleChart } from '@/components/charts/CandleChart';
import { getPriceRange, type CandleLayout } from '@/components/charts/candleLayout';
import { IconButton } from '@/components/ui/IconButton';
import { getTint } from '@/constants/theme';
import { formatAxisTime } from '@/features/market/barTimes';
import {
  DraggableLines,
  HANDLE_AREA_FRACTION,
  type LineDrag,
} from '@/features/planner/components/DraggableLines';
import { PRICE_NAMES, PRICE_STYLES, type Prices } from '@/features/planner/tradeTerms';
import { useChartWindow } from '@/features/planner/useChartWindow';
import { useAccount } from '@/hooks/useAccount';
import type { CandleSeries, PriceLevel } from '@/services/api/generated';
import { formatPrice } from '@/utils/numbers';

export const CHART_HEIGHT = 250;

// Leaves room to drag the outermost lines further out.
const RANGE_PADDING_FRACTION = 0.08;

export type LineProps = {
  drag: LineDrag | null;
  onDrag: (drag: LineDrag) => void;
  onDrop: (drag: LineDrag) => void;
  /** Null while a price field holds no number. */
  prices: Prices | null;
};

type PlannerChartProps = LineProps & { levels: readonly PriceLevel[]; series: CandleSeries };

export function PlannerChart({ drag, levels, onDrag, onDrop, prices, series }: PlannerChartProps) {
  const { timezone } = useAccount();
  const { createGesture, end, isAtNewest, showNewest, start } = useChartWindow(series.items.length);
  const { displaySymbol, pricePrecision } = series.asset;
  const candles = series.items.slice(start, end);
  const lines = prices
    ? PRICE_NAMES.map((name) => ({ ...PRICE_STYLES[name], isSolid: true, name, price: Number(prices[name]) }))
    : [];
  const [low, high] = getPriceRange(
    candles,
    lines.map(({ price }) => price),
  );
  const padding = Math.max((high - low) * RANGE_PADDING_FRACTION, 10 ** -pricePrecision);
  const visibleLevels = levels.filter(({ price }) => price >= low - padding && price <= high + padding);
  const lineSummary = lines.map(({ label, price }) => ` ${label} ${formatPrice(price, pricePrecision)}.`);

  return (
    <View>
      <CandleChart
        candles={candles}
        formatTime={(candle) => formatAxisTime(candle, series.timeframe, timezone)}
        height={CHART_HEIGHT}
        lines={lines.filter(({ name }) => name !== drag?.name)}
        priceDecimals={pricePrecision}
        priceRange={[low - padding, high + padding]}
        summary={`${displaySymbol}, ${candles.length} candles of ${series.timeframe}.${lineSummary.join('')}`}
        trailingSlotCount={Math.round((candles.length * HANDLE_AREA_FRACTION) / (1 - HANDLE_AREA_FRACTION))}
      >
        {(layout) => (
          <>
            <GestureDetector gesture={createGesture(layout.slotWidth)}>
              <View collapsable={false} style={StyleSheet.absoluteFill}>
                <LevelLines layout={layout} levels={visibleLevels} />
              </View>
            </GestureDetector>
            {prices && (
              <DraggableLines
                drag={drag}
                layout={layout}
                onDrag={onDrag}
                onDrop={onDrop}
                priceDecimals={pricePrecision}
                prices={{
                  entry: Number(prices.entry),
                  stop: Number(prices.stop),
                  target: Number(prices.target),
                }}
                snapPrices={visibleLevels.map(({ price }) => price)}
              />
            )}
          </>
        )}
      </CandleChart>
      {!isAtNewest && (
        <View style={styles.newestButton}>
          <IconButton icon="arrowRight" label="Show the newest candles" onPress={showNewest} />
        </View>
      )}
    </View>
  );
}

type LevelLinesProps = { layout: CandleLayout; levels: readonly PriceLevel[] };

function LevelLines({ layout, levels }: LevelLinesProps) {
  return (
    <Svg height={layout.plotHeight} width={layout.plotWidth}>
      {levels.map(({ price }) => (
        <Line
          key={price}
          stroke={getTint('muted', 0.7)}
          strokeDasharray="3 4"
          testID="level"
          x1={0}
          x2={layout.plotWidth}
          y1={layout.priceScale(price)}
          y2={layout.priceScale(price)}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  newestButton: { left: 0, position: 'absolute', top: 0 },
});
