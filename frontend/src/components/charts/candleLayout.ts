import { scaleLinear, type ScaleLinear } from 'd3-scale';

export const AXIS_TAG_HEIGHT = 18;
export const TIME_AXIS_HEIGHT = 20;

const AXIS_CHARACTER_WIDTH = 6.8;
const AXIS_PADDING = 14;
const MAX_SLOT_WIDTH = 18;
const VERTICAL_MARGIN = 12;

export type Candle = { close: number; high: number; low: number; open: number };
export type PriceRange = readonly [low: number, high: number];

export type CandleLayout = {
  /** Returns the x of the centre of the candle at `index`. */
  getX: (index: number) => number;
  plotHeight: number;
  plotWidth: number;
  /** Maps a price to its y; `invert` maps back. */
  priceScale: ScaleLinear<number, number>;
  slotWidth: number;
  width: number;
};

/** Returns the range that shows every candle and every one of `otherPrices`. */
export function getPriceRange(candles: readonly Candle[], otherPrices: readonly number[] = []): PriceRange {
  const prices = [...candles.flatMap(({ high, low }) => [high, low]), ...otherPrices];
  return [Math.min(...prices), Math.max(...prices)];
}

export function createCandleLayout(input: {
  axisLabelLength: number;
  plotHeight: number;
  priceRange: PriceRange;
  slotCount: number;
  width: number;
}): CandleLayout {
  const { axisLabelLength, plotHeight, priceRange, slotCount, width } = input;
  const plotWidth = width - axisLabelLength * AXIS_CHARACTER_WIDTH - AXIS_PADDING;
  // One empty slot separates the last candle from the price axis.
  const slotWidth = Math.min(MAX_SLOT_WIDTH, plotWidth / (slotCount + 1));
  return {
    getX: (index) => plotWidth - (slotCount - index + 0.5) * slotWidth,
    plotHeight,
    plotWidth,
    priceScale: scaleLinear(priceRange, [plotHeight - VERTICAL_MARGIN, VERTICAL_MARGIN]),
    slotWidth,
    width,
  };
}

/** Returns a y for each tag, as near to `preferredYs` as possible, so that no two tags overlap. */
export function separateTags(preferredYs: readonly number[], plotHeight: number): number[] {
  const tags = preferredYs.map((y) => ({ y }));
  const sortedTags = [...tags].sort((first, second) => first.y - second.y);
  let minY = AXIS_TAG_HEIGHT / 2;
  for (const tag of sortedTags) {
    tag.y = Math.max(tag.y, minY);
    minY = tag.y + AXIS_TAG_HEIGHT + 1;
  }
  let maxY = plotHeight - AXIS_TAG_HEIGHT / 2;
  for (const tag of sortedTags.reverse()) {
    tag.y = Math.min(tag.y, maxY);
    maxY = tag.y - AXIS_TAG_HEIGHT - 1;
  }
  return tags.map(({ y }) => y);
}
