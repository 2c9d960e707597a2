import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import {
  createCandleLayout,
  getPriceRange,
  TIME_AXIS_HEIGHT,
  type Candle,
  type CandleLayout,
  type PriceRange,
} from '@/components/charts/candleLayout';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { PriceAxis, type PriceLine } from '@/components/charts/PriceAxis';
import { Colors, type Tone } from '@/constants/theme';
import { formatPrice } from '@/utils/numbers';

const BODY_WIDTH_FRACTION = 0.68;
const MARKER_SIZE = 6;
const MIN_TIME_LABEL_SPACING = 64;

/** A triangle whose tip is at `price` on the candle at `index`. */
export type CandleMarker = { direction: 'up' | 'down'; index: number; price: number; tone: Tone };

type CandleChartProps<Bar extends Candle> = {
  candles: readonly Bar[];
  /** Views over the chart, such as draggable lines. */
  children?: (layout: CandleLayout) => ReactNode;
  /** Adds a time axis. */
  formatTime?: (candle: Bar) => string;
  height: number;
  lines?: readonly PriceLine[];
  markers?: readonly CandleMarker[];
  priceDecimals: number;
  /** Defaults to the range of the candles, lines and markers. */
  priceRange?: PriceRange;
  summary: string;
  /** Empty candle slots after the last candle. */
  trailingSlotCount?: number;
};

export function CandleChart<Bar extends Candle>({
  candles,
  children,
  formatTime,
  height,
  lines = [],
  markers = [],
  priceDecimals,
  priceRange,
  summary,
  trailingSlotCount = 0,
}: CandleChartProps<Bar>) {
  function renderChart(width: number) {
    if (candles.length === 0) return null;
    const range =
      priceRange ??
      getPriceRange(
        candles,
        [...lines, ...markers].map(({ price }) => price),
      );
    const layout = createCandleLayout({
      axisLabelLength: formatPrice(range[1], priceDecimals).length,
      plotHeight: formatTime ? height - TIME_AXIS_HEIGHT : height,
      priceRange: range,
      slotCount: candles.length + trailingSlotCount,
      width,
    });
    return (
      <>
        <Svg height={height} width={width}>
          <PriceAxis layout={layout} lines={lines} priceDecimals={priceDecimals} />
          <Path d={buildCandlePath(candles, layout, true)} fill={Colors.success} />
          <Path d={buildCandlePath(candles, layout, false)} fill={Colors.danger} />
          {markers.map((marker, index) => (
            <Path
              d={buildMarkerPath(marker, layout)}
              fill={Colors[marker.tone]}
              key={index}
              stroke={Colors.card}
            />
          ))}
          {formatTime &&
            listTimeLabels(candles, layout, formatTime).map(({ text, x }) => (
              <ChartLabel key={x} x={x} y={height - 8}>
                {text}
              </ChartLabel>
            ))}
        </Svg>
        {children?.(layout)}
      </>
    );
  }

  return (
    <ChartFrame height={height} summary={summary}>
      {renderChart}
    </ChartFrame>
  );
}

/** Returns one path for all rising or all falling candles, which is far cheaper than a view per candle. */
function buildCandlePath(candles: readonly Candle[], layout: CandleLayout, isRising: boolean): string {
  function buildRectangle(centerX: number, width: number, topPrice: number, bottomPrice: number): string {
    const top = layout.priceScale(topPrice);
    const height = Math.max(1, layout.priceScale(bottomPrice) - top);
    return `M${centerX - width / 2} ${top}h${width}v${height}h${-width}z`;
  }

  const bodyWidth = Math.max(1, layout.slotWidth * BODY_WIDTH_FRACTION);
  return candles
    .map(({ close, high, low, open }, index) => {
      if (close >= open !== isRising) return '';
      const x = layout.getX(index);
      return (
        buildRectangle(x, 1, high, low) +
        buildRectangle(x, bodyWidth, Math.max(open, close), Math.min(open, close))
      );
    })
    .join('');
}

function buildMarkerPath({ direction, index, price }: CandleMarker, layout: CandleLayout): string {
  const height = (direction === 'up' ? 1.7 : -1.7) * MARKER_SIZE;
  return `M${layout.getX(index)} ${layout.priceScale(price)}l${MARKER_SIZE} ${height}h${-2 * MARKER_SIZE}z`;
}

/** Returns evenly spaced labels, without one that repeats the label before it. */
function listTimeLabels<Bar>(
  candles: readonly Bar[],
  layout: CandleLayout,
  formatTime: (candle: Bar) => string,
): { text: string; x: number }[] {
  const step = Math.ceil(MIN_TIME_LABEL_SPACING / layout.slotWidth);
  return candles
    .map((candle, index) => ({ candle, x: layout.getX(index) }))
    .filter(({ x }, index) => (candles.length - 1 - index) % step === 0 && x >= MIN_TIME_LABEL_SPACING / 2.5)
    .map(({ candle, x }) => ({ text: formatTime(candle), x }))
    .filter(({ text }, index, labels) => text !== labels[index - 1]?.text);
}
