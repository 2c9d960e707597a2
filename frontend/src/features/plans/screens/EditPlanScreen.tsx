import { useLocalSearchParams } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { PlanEditor } from '@/features/plans/components/PlanEditor';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListPlansQuery } from '@/services/api/generated';
import { goBack } from '@/utils/navigation';

export function EditPlanScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // The list holds every plan whole, so each of them opens offline.
  const plans = useCachedQuery(useListPlansQuery());
  const plan = plans.data?.items.find((item) => item.id === id);

  if (plan) return <PlanEditor initialValues={plan} savedPlan={plan} />;
  return (
    <Screen title="Plan">
      <QueryView query={plans} skeleton={<SkeletonRows />}>
        {() => (
          <EmptyState
            action={{ label: 'Go back', onPress: goBack }}
            icon="plan"
            message="It may have been deleted. Trades that used it keep their results."
            title="This plan is gone"
          />
        )}
      </QueryView>
    </Screen>
  );
}
