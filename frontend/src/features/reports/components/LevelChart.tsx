import { LineChart } from '@/components/charts/LineChart';
import { BarChart } from '@/features/market/components/BarChart';
import { LEVEL_TONES } from '@/features/market/labels';
import type { ReportDetail, Timeframe } from '@/services/api/generated';

const LINE_CHART_HEIGHT = 140;

type LevelChartProps = { height: number; report: ReportDetail; timeframe: Timeframe | null };

/** The report's candles with its levels, or its line of closes when it has no candles. */
export function LevelChart({ height, report: { asset, charts, sparkline }, timeframe }: LevelChartProps) {
  const chart = charts.find((candidate) => candidate.timeframe === timeframe);
  if (!chart || !asset) {
    return (
      <LineChart height={LINE_CHART_HEIGHT} summary="Recent prices" tone="analysis" values={sparkline} />
    );
  }
  return (
    <BarChart
      asset={asset}
      candles={chart.candles}
      height={height}
      lines={chart.levels.map(({ kind, price }) => ({ price, tone: LEVEL_TONES[kind] }))}
      timeframe={chart.timeframe}
    />
  );
}
