import type { Candle, Timeframe } from '@/services/api/generated';
import { formatDate, formatDateTime, formatInstant, getLocalDate } from '@/utils/dates';

// A forex day opens shortly before midnight UTC, and belongs to the date that follows.
const TRADING_DATE_OFFSET_MS = 6 * 3_600_000;

/** Returns the "yyyy-MM-dd" date of the bar that opens at `time`. A daily bar has one date in every zone. */
export function getBarDate(time: string, timeframe: Timeframe, timezone: string): string {
  return timeframe === '1d'
    ? getLocalDate(Date.parse(time) + TRADING_DATE_OFFSET_MS, 'UTC')
    : getLocalDate(time, timezone);
}

export function formatAxisTime(
  { time }: Pick<Candle, 'time'>,
  timeframe: Timeframe,
  timezone: string,
): string {
  return timeframe === '5m' || timeframe === '15m'
    ? formatInstant(time, 'HH:mm', timezone)
    : formatInstant(getBarDate(time, timeframe, timezone), 'd MMM', 'UTC');
}

export function formatBarTime({ time }: Candle, timeframe: Timeframe, timezone: string): string {
  return timeframe === '1d'
    ? formatDate(getBarDate(time, timeframe, timezone))
    : formatDateTime(time, timezone);
}
