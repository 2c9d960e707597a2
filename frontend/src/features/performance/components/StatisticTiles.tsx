import { MetricGrid } from '@/components/ui/MetricGrid';
import { formatAmount, formatProfitFactor, formatShare } from '@/features/performance/format';
import type { Performance } from '@/services/api/generated';
import { formatNumber, NO_VALUE } from '@/utils/numbers';

type StatisticTilesProps = { performance: Performance };

export function StatisticTiles({ performance }: StatisticTilesProps) {
  const { averageLoss, averageR, averageWin, currency, expectancy, maxDrawdown, winRate } = performance;
  const formatOptionalAmount = (value: string | null) =>
    value === null ? NO_VALUE : formatAmount(value, currency);

  return (
    <MetricGrid
      metrics={[
        { label: 'Win rate', value: formatShare(winRate) },
        { label: 'Profit factor', value: formatProfitFactor(performance) },
        { label: 'Max drawdown', value: formatAmount(maxDrawdown, currency, false) },
        { caption: 'per trade', label: 'Expectancy', value: formatOptionalAmount(expectancy) },
        {
          caption: 'per trade',
          label: 'Average R',
          value: averageR === null ? NO_VALUE : `${formatNumber(averageR, { decimals: 2, isSigned: true })}R`,
        },
        {
          caption: `loss ${formatOptionalAmount(averageLoss)}`,
          label: 'Average win',
          value: formatOptionalAmount(averageWin),
        },
      ]}
    />
  );
}
