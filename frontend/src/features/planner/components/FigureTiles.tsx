import { MetricGrid } from '@/components/ui/MetricGrid';
import type { Figures } from '@/features/planner/tradeTerms';
import { formatMoney, formatNumber, getSignTone, NO_VALUE } from '@/utils/numbers';

type FigureTilesProps = { currency: string; figures: Figures | null };

/** Rounds down, so that 1.99 never reads as meeting a limit of 2, and shows a second decimal only if needed. */
function formatRewardRisk(rewardRisk: number): string {
  const hundredths = Math.floor(Number((rewardRisk * 100).toFixed(6)));
  return formatNumber(hundredths / 100, { decimals: hundredths % 10 === 0 ? 1 : 2 });
}

export function FigureTiles({ currency, figures }: FigureTilesProps) {
  return (
    <MetricGrid
      metrics={[
        { label: 'Risk/reward', value: figures ? formatRewardRisk(figures.rewardRisk) : NO_VALUE },
        {
          color: figures ? 'danger' : 'text',
          label: 'Total risk',
          value: figures ? formatMoney(figures.totalRisk, currency) : NO_VALUE,
        },
        {
          color: figures ? getSignTone(figures.possibleProfit) : 'text',
          label: 'Possible profit',
          value: figures ? formatMoney(figures.possibleProfit, currency) : NO_VALUE,
        },
      ]}
    />
  );
}
