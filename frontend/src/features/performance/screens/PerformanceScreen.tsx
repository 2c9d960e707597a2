import { router } from 'expo-router';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonTiles } from '@/components/ui/SkeletonTiles';
import { Dashboard } from '@/features/performance/components/Dashboard';
import { FilterSheet } from '@/features/performance/components/FilterSheet';
import { formatPeriod } from '@/features/performance/format';
import { ReviewButton } from '@/features/reviews/components/ReviewButton';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { getErrorCode } from '@/services/api/errors';
import { useGetPerformanceQuery, type Performance, type PerformanceFilter } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';
import { formatCount } from '@/utils/numbers';

const RANGES = [
  { isPro: false, label: 'Today', value: 'today' },
  { isPro: false, label: 'Week', value: 'week' },
  { isPro: true, label: 'Month', value: 'month' },
  { isPro: true, label: 'Year', value: 'year' },
  { isPro: true, label: 'All', value: 'all' },
] as const;

export function PerformanceScreen() {
  const hasFullHistory = useAccount().limits.hasFullPerformanceHistory;
  const [filter, setFilter] = useState<PerformanceFilter>({ range: hasFullHistory ? 'month' : 'week' });
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = useCachedQuery(useGetPerformanceQuery(filter));
  const { data } = query;
  const selectRange = (range: PerformanceFilter['range']) =>
    setFilter({ ...filter, from: undefined, range, to: undefined });

  function renderPerformance(performance: Performance) {
    const { currencies, currency, isSample, openRealizedPnl, outsideTradeCount, tradeCount } = performance;
    if (tradeCount === 0 && Number(openRealizedPnl) === 0) {
      return <EmptyRange onShowAll={() => selectRange('all')} outsideTradeCount={outsideTradeCount} />;
    }
    return (
      <>
        {isSample && (
          <Notice
            action={{ label: 'Add trades', onPress: () => router.navigate('/journal') }}
            message="Sample data. Your own results appear with your first trade."
            tone="warning"
          />
        )}
        {currencies.length > 1 && (
          <>
            <SegmentedControl
              label="Currency"
              onChange={(value) => setFilter({ ...filter, currency: value })}
              options={currencies.map((value) => ({ label: value, value }))}
              value={currency}
            />
            <Notice
              message="Some trades have no exchange rate, so each currency is shown on its own."
              tone="muted"
            />
          </>
        )}
        <Dashboard filter={filter} performance={performance} />
      </>
    );
  }

  return (
    <Screen
      actions={
        <>
          <IconButton
            hasDot={Boolean(filter.from ?? filter.connectionId ?? filter.isManual)}
            icon="filter"
            label="Filters"
            onPress={() => setIsFilterOpen(true)}
          />
          <ReviewButton filter={filter} performance={data} />
        </>
      }
      isTab
      onRefresh={query.refetch}
      subtitle={
        data
          ? `${formatPeriod(data)} · ${data.isSample ? 'sample' : formatCount(data.tradeCount, 'trade')}`
          : 'Your results and your discipline'
      }
      title="Performance"
    >
      <SegmentedControl
        label="Range"
        onChange={selectRange}
        options={RANGES.map(({ isPro, ...range }) => ({ ...range, isLocked: isPro && !hasFullHistory }))}
        value={filter.from ? undefined : filter.range}
      />
      {getErrorCode(query.error) === 'proRequired' ? (
        <EmptyState
          action={{ label: 'See Pro', onPress: () => openPaywall('performance') }}
          icon="lock"
          message="Free covers today and this week. Pro adds months, years and any range you choose."
          title="Your full history"
        />
      ) : (
        <QueryView
          query={query}
          skeleton={
            <>
              <SkeletonCard height={280} />
              <SkeletonTiles />
              <SkeletonTiles />
              <SkeletonCard height={200} />
            </>
          }
        >
          {renderPerformance}
        </QueryView>
      )}
      {isFilterOpen && (
        <FilterSheet
          filter={filter}
          onApply={(value) => {
            setIsFilterOpen(false);
            setFilter(value);
          }}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

function EmptyRange({ onShowAll, outsideTradeCount }: { onShowAll: () => void; outsideTradeCount: number }) {
  const hasOtherTrades = outsideTradeCount > 0;
  return (
    <EmptyState
      action={
        hasOtherTrades
          ? { label: 'Show all time', onPress: onShowAll }
          : { label: 'Open the journal', onPress: () => router.navigate('/journal') }
      }
      icon="performance"
      message={
        hasOtherTrades
          ? `You have ${formatCount(outsideTradeCount, 'closed trade')} outside this range.`
          : 'A trade counts here once it is closed.'
      }
      title="No closed trades here"
    />
  );
}
