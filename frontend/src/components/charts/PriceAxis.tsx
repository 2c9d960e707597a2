import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { AXIS_TAG_HEIGHT, separateTags, type CandleLayout } from '@/components/charts/candleLayout';
import { Colors, Fonts, type Tone } from '@/constants/theme';
import { formatPrice } from '@/utils/numbers';

const TICK_COUNT = 4;
const TEXT_BASELINE_OFFSET = 4;

export type PriceLine = { isSolid?: boolean; price: number; tone: Tone };

type PriceAxisProps = { layout: CandleLayout; lines: readonly PriceLine[]; priceDecimals: number };

/** The grid, the price labels and the tagged horizontal lines of a candle chart. */
export function PriceAxis({ layout, lines, priceDecimals }: PriceAxisProps) {
  const { plotHeight, plotWidth, priceScale, width } = layout;
  const tagYs = separateTags(
    lines.map(({ price }) => priceScale(price)),
    plotHeight,
  );

  function renderLabel(price: number, y: number, color: string, fontFamily: string) {
    return (
      <SvgText
        fill={color}
        fontFamily={fontFamily}
        fontSize={11}
        textAnchor="middle"
        x={(plotWidth + width) / 2}
        y={y + TEXT_BASELINE_OFFSET}
      >
        {formatPrice(price, priceDecimals)}
      </SvgText>
    );
  }

  return (
    <>
      {priceScale.ticks(TICK_COUNT).map((price) => {
        const y = priceScale(price);
        const isCovered = tagYs.some((tagY) => Math.abs(tagY - y) < AXIS_TAG_HEIGHT);
        return (
          <G key={price}>
            <Line stroke={Colors.elevated} x1={0} x2={plotWidth} y1={y} y2={y} />
            {!isCovered && renderLabel(price, y, Colors.muted, Fonts.regular)}
          </G>
        );
      })}
      {lines.map(({ isSolid, price, tone }, index) => {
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
            {renderLabel(price, tagY, Colors.background, Fonts.semibold)}
          </G>
        );
      })}
    </>
  );
}
