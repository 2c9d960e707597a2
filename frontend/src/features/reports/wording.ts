import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { ReportPreview, ReportStage, TrendDirection } from '@/services/api/generated';
import { formatDate, formatDateTime, formatTime, isToday } from '@/utils/dates';

export const STAGE_TITLES: Record<ReportStage, string> = {
  queued: 'Starting your report',
  readingImage: 'Reading your chart',
  measuring: 'Measuring trend and levels',
  writing: 'Writing the answer',
};

type TrendStyle = { icon: IconName; label: string; tone: Tone };

const TREND_STYLES: Record<TrendDirection, TrendStyle> = {
  down: { icon: 'trendDown', label: 'Down', tone: 'danger' },
  sideways: { icon: 'trendFlat', label: 'Sideways', tone: 'warning' },
  up: { icon: 'trendUp', label: 'Up', tone: 'success' },
};

export function getTrendStyle(direction: TrendDirection | null): TrendStyle {
  return direction ? TREND_STYLES[direction] : { icon: 'subtract', label: 'No data', tone: 'muted' };
}

export function getReportTitle({ asset, status }: ReportPreview): string {
  if (status === 'done') return `${asset?.displaySymbol ?? 'Chart'} report`;
  return status === 'pending' ? 'Analysing' : 'Report';
}

/** Returns the time of a price from today, the trading day of a stale one, and otherwise both. */
export function formatQuoteTime(quote: NonNullable<ReportPreview['quote']>, timezone: string): string {
  if (quote.isStale) return formatDate(quote.day);
  return (isToday(quote.asOf, timezone) ? formatTime : formatDateTime)(quote.asOf, timezone);
}
