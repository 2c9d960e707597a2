import { SectionHeader } from '@/components/ui/SectionHeader';
import { Breakdown } from '@/features/performance/components/Breakdown';
import { CalendarHeatmap } from '@/features/performance/components/CalendarHeatmap';
import { GroupTable } from '@/features/performance/components/GroupTable';
import { ResultCard } from '@/features/performance/components/ResultCard';
import { ScoreCard } from '@/features/performance/components/ScoreCard';
import { StatisticTiles } from '@/features/performance/components/StatisticTiles';
import { openClosedTrades, type OpenTrades } from '@/features/performance/navigation';
import type { Performance, PerformanceFilter } from '@/services/api/generated';

type DashboardProps = { filter: PerformanceFilter; performance: Performance };

export function Dashboard({ filter: { connectionId, isManual }, performance }: DashboardProps) {
  const { byBrokenRule, currency, firstDay, isSample, lastDay, scoreBreakdown, tradeCount, weeklyScores } =
    performance;
  const openTrades: OpenTrades | undefined = isSample
    ? undefined
    : (title, filters) =>
        openClosedTrades(title, { connectionId, from: firstDay, isManual, to: lastDay, ...filters });

  if (tradeCount === 0) return <ResultCard performance={performance} />;
  return (
    <>
      <ResultCard performance={performance} />
      <StatisticTiles performance={performance} />
      {firstDay !== lastDay && (
        <CalendarHeatmap key={`${firstDay} ${lastDay}`} onOpenTrades={openTrades} performance={performance} />
      )}
      {scoreBreakdown && (
        <>
          <SectionHeader title="Behind your score" />
          <ScoreCard breakdown={scoreBreakdown} weeklyScores={weeklyScores} />
        </>
      )}
      {byBrokenRule.length > 0 && (
        <>
          <SectionHeader title="Trades that broke a rule" />
          <GroupTable
            currency={currency}
            getFilters={(brokenRuleKey) => ({ brokenRuleKey })}
            groups={byBrokenRule}
            onOpenTrades={openTrades}
          />
        </>
      )}
      <Breakdown onOpenTrades={openTrades} performance={performance} />
    </>
  );
}
