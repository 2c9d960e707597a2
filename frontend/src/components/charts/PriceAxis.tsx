import { G, Line, Rect } from 'react-native-svg';

import { AXIS_TAG_HEIGHT, separateTags, type CandleLayout } from '@/components/charts/candleLayout';
import { ChartLabel } from '@/components/charts/ChartLabel';
import { Colors, type Tone } from '@/constants/theme';
import { formatPrice } from '@/utils/numbers';

const TICK_COUNT = 4;
const CAPTION_OFFSET = 8;

export type PriceLine = { caption?: string; isSolid?: boolean; price: number; tone: Tone };

type PriceAxisProps = { layout: CandleLayout; lines: readonly PriceLine[]; priceDecimals: number };

/** The grid, the price labels and the tagged horizontal lines of a candle chart. */
export function PriceAxis({ layout, lines, priceDecimals }: PriceAxisProps) {
  const { plotHeight, plotWidth, priceScale, width } = layout;
  const tagYs = separateTags(
    lines.map(({ price }) => priceScale(price)),
    plotHeight,
  );

  const axisX = (plotWidth + width) / 2;

  return (
    <>
      {priceScale.ticks(TICK_COUNT).map((price) => {
        const y = priceScale(price);
        const isCovered = tagYs.some((tagY) => Math.abs(tagY - y) < AXIS_TAG_HEIGHT);
        return (
          <G key={price}>
            <Line stroke={Colors.elevated} x1={0} x2={plotWidth} y1={y} y2={y} />
            {!isCovered && (
              <ChartLabel x={axisX} y={y}>
                {formatPrice(price, priceDecimals)}
              </ChartLabel>
            )}
          </G>
        );
      })}
      {lines.map(({ caption, isSolid, price, tone }, index) => {
        const y = priceScale(price);
        const tagY = tagYs[index] ?? y;
        return (
          <G key={index}>
            <Line
              stroke={Colors[tone]}
              strokeDasharray={isSolid ? undefined : '4 3'}
              x1={0}
              x2={plotWidth}
              y1={y}
              y2={y}
            />
            <Rect
              fill={Colors[tone]}
              height={AXIS_TAG_HEIGHT}
              rx={4}
              width={width - plotWidth}
              x={plotWidth}
              y={tagY - AXIS_TAG_HEIGHT / 2}
            />
            <ChartLabel color="background" font="semibold" x={axisX} y={tagY}>
              {formatPrice(price, priceDecimals)}
            </ChartLabel>
            {caption ? (
              <ChartLabel
                anchor="start"
                color={tone}
                font="semibold"
                x={0}
                y={tagY < 2 * CAPTION_OFFSET ? tagY + CAPTION_OFFSET : tagY - CAPTION_OFFSET}
              >
                {caption}
              </ChartLabel>
            ) : null}
          </G>
        );
      })}
    </>
  );
}
