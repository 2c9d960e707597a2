import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { AccountSizePrompt } from '@/features/plans/components/AccountSizePrompt';
import { PlanCard } from '@/features/plans/components/PlanCard';
import { hasPercentLimit } from '@/features/plans/rules';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { type TradingPlan, useGetRuleCatalogQuery, useListPlansQuery } from '@/services/api/generated';

function openTemplatePicker() {
  router.push('/plans/new');
}

export function PlansScreen() {
  const plans = useCachedQuery(useListPlansQuery());
  // Cached here, so that the editor's forms also open offline.
  useCachedQuery(useGetRuleCatalogQuery());

  return (
    <Screen
      actions={<IconButton color="accent" icon="add" label="New plan" onPress={openTemplatePicker} />}
      footer={
        plans.data?.items.length ? (
          <Button icon="target" label="Plan a trade" onPress={() => router.push('/planner')} />
        ) : null
      }
      isTab
      onRefresh={plans.refetch}
      subtitle="Your rules for every trade"
      title="Plan"
    >
      <QueryView
        query={plans}
        skeleton={[0, 1, 2].map((key) => (
          <SkeletonCard height={164} key={key} />
        ))}
      >
        {({ items }) => <PlanList plans={items} />}
      </QueryView>
    </Screen>
  );
}

function PlanList({ plans }: { plans: TradingPlan[] }) {
  if (plans.length === 0) {
    return (
      <EmptyState
        action={{ label: 'Choose a template', onPress: openTemplatePicker }}
        icon="plan"
        message="Start from a template and make its rules your own. Evenkeel then checks each trade before you take it, and afterwards."
        title="No plan yet"
      />
    );
  }
  const sortedPlans = [...plans].sort((a, b) => Number(b.isDefault) - Number(a.isDefault));
  return (
    <>
      {plans.some(({ rules }) => hasPercentLimit(rules)) && <AccountSizePrompt />}
      {sortedPlans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </>
  );
}
