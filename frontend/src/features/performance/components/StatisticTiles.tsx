import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Row';
import { formatAmount, formatProfitFactor, formatShare, NO_VALUE } from '@/features/performance/format';
import type { Performance } from '@/services/api/generated';
import { formatNumber } from '@/utils/numbers';

type StatisticTilesProps = { performance: Performance };

export function StatisticTiles({ performance }: StatisticTilesProps) {
  const { averageLoss, averageR, averageWin, currency, expectancy, maxDrawdown, winRate } = performance;
  const formatOptionalAmount = (value: string | null) =>
    value === null ? NO_VALUE : formatAmount(value, currency);

  return (
    <Row isWrapping>
      <MetricTile label="Win rate" value={formatShare(winRate)} />
      <MetricTile label="Profit factor" value={formatProfitFactor(performance)} />
      <MetricTile label="Max drawdown" value={formatAmount(maxDrawdown, currency, false)} />
      <MetricTile caption="per trade" label="Expectancy" value={formatOptionalAmount(expectancy)} />
      <MetricTile
        caption="per trade"
        label="Average R"
        value={averageR === null ? NO_VALUE : `${formatNumber(averageR, { decimals: 2, isSigned: true })}R`}
      />
      <MetricTile
        caption={`loss ${formatOptionalAmount(averageLoss)}`}
        label="Average win"
        value={formatOptionalAmount(averageWin)}
      />
    </Row>
  );
}
