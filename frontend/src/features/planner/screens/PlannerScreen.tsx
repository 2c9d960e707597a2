import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SkeletonTiles } from '@/components/ui/SkeletonTiles';
import { AssetSearch } from '@/features/market/components/AssetSearch';
import { PlannerForm } from '@/features/planner/components/PlannerForm';
import { findPlanIdForSide } from '@/features/planner/tradeTerms';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetPlannerInstrumentQuery, useListPlansQuery } from '@/services/api/generated';

const TITLE = 'Plan a trade';

type PlannerParams = { planId?: string; side?: string; symbol?: string };

export function PlannerScreen() {
  const { planId, side, symbol } = useLocalSearchParams<PlannerParams>();
  return symbol ? (
    <PlannerLoader key={symbol} planId={planId} side={side} symbol={symbol} />
  ) : (
    <AssetChoice />
  );
}

function AssetChoice() {
  return (
    <Screen isScrollable={false} subtitle="What do you want to trade?" title={TITLE}>
      <AssetSearch onSelect={({ symbol }) => router.setParams({ symbol })} />
    </Screen>
  );
}

function PlannerLoader({ planId, side, symbol }: PlannerParams & { symbol: string }) {
  const instrumentResult = useGetPlannerInstrumentQuery({ symbol }, { refetchOnMountOrArgChange: true });
  const instrument = useCachedQuery(instrumentResult);
  const plans = useCachedQuery(useListPlansQuery());
  // The lines start at the price, so a cached one is used only if the first request fails.
  const [hasReplied, setHasReplied] = useState(false);
  if (!hasReplied && !instrumentResult.isFetching) setHasReplied(true);

  if (hasReplied && instrument.data && plans.data) {
    const linkedPlan = plans.data.items.find(({ id }) => id === planId);
    const initialSide = side === 'long' || side === 'short' ? side : (linkedPlan?.direction ?? 'long');
    const setup = linkedPlan ?? plans.data.items.find(({ isDefault }) => isDefault);
    return (
      <PlannerForm
        initialPlanId={findPlanIdForSide(plans.data.items, setup, initialSide)}
        initialSide={initialSide}
        instrument={instrument.data}
        plans={plans.data.items}
      />
    );
  }
  const query = {
    error: instrument.error ?? plans.error,
    refetch: () => Promise.all([instrument.refetch(), plans.refetch()]),
  };
  return (
    <Screen subtitle={symbol} title={TITLE}>
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={350} />
            <SkeletonTiles />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
