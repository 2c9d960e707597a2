/** Chooses the bars that show a trade, and places its fills on them. */
import type { CandleMarker } from '@/components/charts/CandleChart';
import type { Candle, JournalTrade, Timeframe, TradeFill } from '@/services/api/generated';

const MINUTE_MS = 60_000;
const DURATIONS_MS: Record<Timeframe, number> = {
  '5m': 5 * MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '1h': 60 * MINUTE_MS,
  '1d': 24 * 60 * MINUTE_MS,
};
const MAX_INTRADAY_BAR_COUNT = 64;
const LEADING_BAR_COUNT = 28;
const TRAILING_BAR_COUNT = 10;
const MAX_BAR_COUNT = 1000;
// A fill may lie in a bar that has not closed yet, or after a weekend.
const MAX_GAP_BAR_COUNT = 5;
// Beyond this, the bars are in another currency or from the other side of a split.
const MAX_PRICE_RATIO = 1.4;

function countTradeBars(trade: JournalTrade, timeframe: Timeframe): number {
  if (trade.status === 'planned') return 0;
  const end = trade.closedAt ? Date.parse(trade.closedAt) : Date.now();
  return Math.max(0, Math.ceil((end - Date.parse(trade.openedAt)) / DURATIONS_MS[timeframe]));
}

/** Returns the timeframes that fit the trade, finest first. */
export function listChartTimeframes(trade: JournalTrade): Timeframe[] {
  if (trade.status === 'planned') return ['1h', '1d'];
  const intraday = (['5m', '15m', '1h'] as const).filter(
    (timeframe) => trade.hasTimeOfDay && countTradeBars(trade, timeframe) <= MAX_INTRADAY_BAR_COUNT,
  );
  return [...intraday, '1d'];
}

export function buildBarWindow(trade: JournalTrade, timeframe: Timeframe): { limit: number; until?: string } {
  const limit = Math.min(
    MAX_BAR_COUNT,
    countTradeBars(trade, timeframe) + LEADING_BAR_COUNT + TRAILING_BAR_COUNT,
  );
  if (!trade.closedAt) return { limit };
  return {
    limit,
    until: new Date(Date.parse(trade.closedAt) + TRAILING_BAR_COUNT * DURATIONS_MS[timeframe]).toISOString(),
  };
}

function findCandleIndex(candles: Candle[], time: string): number {
  return candles.filter((candle) => Date.parse(candle.time) <= Date.parse(time)).length - 1;
}

/** Returns whether `candles` reach the trade's entry, at a comparable price. */
export function canShowTrade(candles: Candle[], trade: JournalTrade, timeframe: Timeframe): boolean {
  if (trade.status === 'planned') return candles.length > 0;
  const candle = candles[findCandleIndex(candles, trade.openedAt)];
  if (!candle) return false;
  const priceRatio = Number(trade.entry) / candle.close;
  const gapMs = Date.parse(trade.openedAt) - Date.parse(candle.time);
  return (
    gapMs <= MAX_GAP_BAR_COUNT * DURATIONS_MS[timeframe] &&
    Math.max(priceRatio, 1 / priceRatio) <= MAX_PRICE_RATIO
  );
}

export function buildFillMarkers(candles: Candle[], trade: JournalTrade, fills: TradeFill[]): CandleMarker[] {
  return fills.map(({ executedAt, isEntry, price }) => ({
    direction: isEntry === (trade.side === 'long') ? 'up' : 'down',
    index: findCandleIndex(candles, executedAt),
    price: Number(price),
    tone: isEntry ? 'accent' : 'warning',
  }));
}
