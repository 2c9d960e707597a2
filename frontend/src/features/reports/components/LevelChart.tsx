import { CandleChart } from '@/components/charts/CandleChart';
import { LineChart } from '@/components/charts/LineChart';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { useAccount } from '@/hooks/useAccount';
import type { ReportDetail, Timeframe } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import { formatPrice } from '@/utils/numbers';

export const LEVEL_TONES = { resistance: 'warning', support: 'accent' } as const;

type LevelChartProps = { height: number; report: ReportDetail; timeframe: Timeframe | null };

/** The report's candles with its levels, or its line of closes when it has no candles. */
export function LevelChart({ height, report: { asset, charts, sparkline }, timeframe }: LevelChartProps) {
  const { timezone } = useAccount();
  const chart = charts.find((candidate) => candidate.timeframe === timeframe);
  if (!chart || !asset)
    return <LineChart height={height * 0.6} summary="Recent prices" tone="analysis" values={sparkline} />;

  const levelTexts = chart.levels.map(
    ({ kind, price }) => `${kind} at ${formatPrice(price, asset.pricePrecision)}`,
  );
  return (
    <CandleChart
      candles={chart.candles}
      formatTime={({ time }) => formatBarTime(time, chart.timeframe, timezone)}
      height={height}
      lines={chart.levels.map(({ kind, price }) => ({ price, tone: LEVEL_TONES[kind] }))}
      priceDecimals={asset.pricePrecision}
      summary={[`${asset.displaySymbol} chart, ${TIMEFRAME_LABELS[chart.timeframe]}`, ...levelTexts].join(
        ', ',
      )}
    />
  );
}

function formatBarTime(time: string, timeframe: Timeframe, timezone: string): string {
  if (timeframe === '1d') return formatInstant(time, 'd MMM', 'UTC');
  return formatInstant(time, timeframe === '1h' ? 'd MMM' : 'EEE HH:mm', timezone);
}
